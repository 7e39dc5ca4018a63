"""The public page behind a label's URL. It reads no data, so it reveals none."""

from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from kitcall.core.dependencies import ContextDep

router = APIRouter()


class PageTexts(NamedTuple):
    explanation: str
    open_app: str
    open_web: str


TEXTS_BY_LANGUAGE = {
    "en": PageTexts(
        "This label belongs to a crew's gear. Only that crew can see the details.",
        "Open in the app",
        "Sign in on the web",
    ),
    "de": PageTexts(
        "Dieses Etikett gehört zum Equipment einer Crew. Nur sie sieht die Details.",
        "In der App öffnen",
        "Im Web anmelden",
    ),
    "es": PageTexts(
        "Esta etiqueta es del material de un equipo. Solo ese equipo ve los detalles.",
        "Abrir en la app",
        "Iniciar sesión en la web",
    ),
}
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
    "X-Robots-Tag": "noindex",
}
TEMPLATES = Environment(loader=PackageLoader("kitcall.items"), autoescape=True)


@router.get("/i/{item_id}", include_in_schema=False)
async def get_label_page(
    item_id: UUID, context: ContextDep, accept_language: Annotated[str, Header()] = ""
) -> HTMLResponse:
    preferred_language = accept_language[:2].lower()
    language = preferred_language if preferred_language in TEXTS_BY_LANGUAGE else "en"
    page = TEMPLATES.get_template("label_page.html").render(
        item_id=item_id,
        public_url=context.settings.public_url,
        language=language,
        texts=TEXTS_BY_LANGUAGE[language],
    )
    return HTMLResponse(page, headers=PAGE_HEADERS)
