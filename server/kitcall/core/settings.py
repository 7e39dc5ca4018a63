from pathlib import Path
from typing import TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The settings that migrations need, read from environment variables."""

    database_url: str


class Settings(DatabaseSettings):
    """The settings of the API and the worker, read from environment variables."""

    secret_key: SecretStr = Field(min_length=32)
    redis_url: str
    # Redis channels ignore the database number, so each deployment needs its own prefix.
    redis_prefix: str = "kitcall"
    public_url: str = Field(pattern=r"^https?://.*[^/]$")
    storage_directory: Path
    smtp_url: str = "smtp://localhost:25"
    mail_from: str = "Kitcall <kitcall@localhost>"
    cors_origins: list[str] = []
    sentry_dsn: str | None = None


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()  # type: ignore[call-arg]
    except ValidationError as error:
        lines = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(lines)) from None
