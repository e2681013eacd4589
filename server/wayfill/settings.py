"""Settings, read from the environment."""

from typing import Literal

from pydantic import EmailStr, Field, FilePath, HttpUrl, PostgresDsn, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from wayfill.auth.schemas import EmailAddress


class SettingsError(Exception):
    """An environment variable is missing or invalid."""


class DatabaseSettings(BaseSettings):
    """The settings that every process needs: API, CLI, workers and migrations."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: PostgresDsn


class ApiSettings(DatabaseSettings):
    valhalla_url: HttpUrl
    valhalla_timeout_s: float = Field(default=10, gt=0)
    secret_key: SecretStr = Field(min_length=32)
    admin_emails: list[EmailAddress] = []
    cors_origins: list[str] = []
    requests_per_minute: int | None = Field(default=None, ge=1)
    database_pool_size: int = Field(default=10, ge=1)

    google_maps_api_key: SecretStr | None = None
    google_logo_path: FilePath | None = None
    tile_requests_per_minute: int = Field(default=600, ge=1)

    smtp_host: str = "localhost"
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: EmailStr = "no-reply@example.com"
    sign_in_requests_per_client_per_hour: int = Field(default=100, ge=1)


def load_settings[SettingsT: BaseSettings](settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment.

    Raises `SettingsError` naming each offending variable but not its value, which may be a secret.
    """
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{'_'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SettingsError(f"Fix these environment variables: {'; '.join(problems)}") from None
