"""Signs and verifies JSON Web Tokens. The audience claim stops one kind of token from serving as another."""

from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

import jwt
from pydantic import AwareDatetime, BaseModel

from pjata.core.errors import UnauthenticatedError
from pjata.core.settings import Settings

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


class TokenAudience(StrEnum):
    ACCESS = auto()
    REFRESH = auto()


class TokenClaims(BaseModel):
    sub: str
    aud: TokenAudience
    exp: AwareDatetime
    jti: UUID | None = None


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, claims: TokenClaims) -> str:
    payload = {**claims.model_dump(mode="json", exclude_none=True), "exp": claims.exp}
    return jwt.encode(payload, load_signing_key(settings), ALGORITHM)


def decode_token(settings: Settings, token: str, audience: TokenAudience, now: datetime) -> TokenClaims:
    try:
        # PyJWT would compare `exp` with the system time instead of the injected clock.
        payload = jwt.decode(
            token, load_signing_key(settings), [ALGORITHM], audience=audience, options={"verify_exp": False}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"Invalid {audience} token") from error
    claims = TokenClaims.model_validate(payload)
    if claims.exp <= now:
        raise UnauthenticatedError(f"Expired {audience} token")
    return claims


def create_access_token(settings: Settings, auth_id: str, now: datetime) -> str:
    return encode_token(settings, TokenClaims(sub=auth_id, aud=TokenAudience.ACCESS, exp=now + ACCESS_TOKEN_LIFETIME))
