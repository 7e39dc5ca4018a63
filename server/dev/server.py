"""The development API on PostgreSQL and Redis: `python -m dev.server`. It restarts on an edit."""

import uvicorn
from starlette.types import ASGIApp

from dev.app import create_dev_app
from dev.serving import SERVER_OPTIONS, parse_address_arguments
from kitcall.connections import create_context
from kitcall.core.settings import Settings, load_settings


def create_app_from_environment() -> ASGIApp:
    return create_dev_app(create_context(load_settings(Settings)))


def main() -> None:
    host, port = parse_address_arguments(__doc__)
    uvicorn.run(
        "dev.server:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        reload=True,
        reload_dirs=["kitcall", "dev"],
        **SERVER_OPTIONS,
    )


if __name__ == "__main__":
    main()
