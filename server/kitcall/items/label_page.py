"""The public page behind a label's URL. It reads no data, so it reveals none."""

from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from kitcall.core.dependencies import ContextDep

router = APIRouter()


class PageTexts(NamedTuple):
    heading: str
    explanation: str
    incomplete_link: str
    open_app: str
    open_web: str


TEXTS_BY_LANGUAGE = {
    "en": PageTexts(
        "Gear label",
        "This label belongs to a crew's gear. Only that crew can see the details.",
        "This link is incomplete. Scan the label again.",
        "Open in the app",
        "Sign in on the web",
    ),
    "de": PageTexts(
        "Equipment-Etikett",
        "Dieses Etikett gehört zum Equipment einer Crew. Nur sie sieht die Details.",
        "Dieser Link ist unvollständig. Scanne das Etikett noch einmal.",
        "In der App öffnen",
        "Im Web anmelden",
    ),
    "es": PageTexts(
        "Etiqueta de material",
        "Esta etiqueta es del material de un equipo. Solo ese equipo ve los detalles.",
        "Este enlace está incompleto. Vuelve a escanear la etiqueta.",
        "Abrir en la app",
        "Iniciar sesión en la web",
    ),
}
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'"
    ),
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
    "X-Robots-Tag": "noindex",
}
TEMPLATES = Environment(loader=PackageLoader("kitcall.items"), autoescape=True)


@router.get("/i/{path_id}", include_in_schema=False)
async def get_label_page(
    path_id: str, context: ContextDep, accept_language: Annotated[str, Header()] = ""
) -> HTMLResponse:
    item_id = parse_id(path_id)
    preferred_language = accept_language[:2].lower()
    language = preferred_language if preferred_language in TEXTS_BY_LANGUAGE else "en"
    page = TEMPLATES.get_template("label_page.html").render(
        item_id=item_id,
        public_url=context.settings.public_url,
        language=language,
        texts=TEXTS_BY_LANGUAGE[language],
    )
    return HTMLResponse(page, status_code=200 if item_id else 404, headers=PAGE_HEADERS)


def parse_id(text: str) -> UUID | None:
    try:
        return UUID(text)
    except ValueError:
        return None
