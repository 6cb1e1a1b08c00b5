"""Configuration, read from the environment. `.env.example` documents each value."""

from pathlib import Path
from typing import Annotated

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of `Settings` that migrations need."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    smtp_url: str
    broker_url: str
    geocoder_url: str
    push_gateway_url: str

    llm_base_url: str | None = None
    llm_model: str | None = None
    llm_vision_model: str | None = None
    llm_api_key: SecretStr | None = None

    media_directory: Path = Path(".data/media")
    mail_from: str = "Pjata <no-reply@pjata.al>"
    contact_email: str = "info@pjata.al"
    admin_emails: Annotated[frozenset[str], NoDecode] = frozenset()
    ios_bundle_id: str = "al.pjata.app"
    database_pool_size: int = 10
    database_pool_timeout_seconds: float = 5
    statement_timeout_seconds: float = 10

    @field_validator("admin_emails", mode="before")
    @classmethod
    def split_emails(cls, value: object) -> object:
        return value.lower().replace(",", " ").split() if isinstance(value, str) else value


def load_settings() -> Settings:
    """Read the settings, or exit with the name of each variable that is missing or invalid."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit(f"Invalid environment. {'; '.join(problems)}") from None
