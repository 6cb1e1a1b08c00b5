"""Development defaults, so that no `.env` is needed. An empty service URL selects that service's stand-in."""

import secrets
from pathlib import Path
from typing import Self

from pydantic import Field, SecretStr, model_validator
from sqlalchemy import make_url

from pjata.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"


def load_jwt_secret() -> SecretStr:
    """Return this checkout's random secret. The dev API listens on the local network, so it must not be fixed."""
    path = DATA_DIRECTORY / "jwt-secret"
    if not path.exists():
        DATA_DIRECTORY.mkdir(exist_ok=True)
        path.write_text(secrets.token_urlsafe(32))
    return SecretStr(path.read_text())


class DevSettings(Settings):
    database_url: str = "postgresql:///pjata_dev"
    jwt_secret: SecretStr = Field(default_factory=load_jwt_secret)
    smtp_url: str = ""
    broker_url: str = ""
    geocoder_url: str = ""
    push_gateway_url: str = ""
    media_directory: Path = DATA_DIRECTORY / "media"

    api_host: str = "0.0.0.0"
    api_port: int = 8000
    force_stand_ins: bool = False
    clock_offset_seconds: float = 0
    sample_photo_directory: Path | None = None
    preview_basemap_file: Path | None = None

    @model_validator(mode="after")
    def clear_service_urls(self) -> Self:
        """Keep the browser tests away from the real services in a developer's environment or `.env`."""
        if self.force_stand_ins:
            self.smtp_url = self.broker_url = self.geocoder_url = self.push_gateway_url = ""
            self.llm_base_url = self.llm_model = self.llm_vision_model = None
        return self

    @model_validator(mode="after")
    def set_default_broker(self) -> Self:
        if not self.broker_url:
            url = make_url(self.database_url).set(drivername="sqla+postgresql+psycopg")
            self.broker_url = url.render_as_string(hide_password=False)
        return self
