"""Addresses of pages in the web workspace."""

from kitcall.core.settings import Settings

WEB_PATH = "/app"


def build_page_url(settings: Settings, page: str) -> str:
    return f"{settings.public_url}{WEB_PATH}/{page}"


def build_token_url(settings: Settings, page: str, token: str) -> str:
    """Put `token` in the fragment, which reaches no server log or Referer header."""
    return f"{build_page_url(settings, page)}#token={token}"
