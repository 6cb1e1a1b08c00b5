"""Routes through which the app's dev entry and the browser tests read the stand-ins."""

from fastapi import APIRouter, Response
from fastapi.responses import FileResponse, JSONResponse

from dev.settings import DevSettings
from dev.stand_ins.mailer import ConsoleMailer
from dev.stand_ins.push_gateway import RecordedPush, RecordingPushGateway
from pjata.auth.dependencies import ClientIp
from pjata.core.dependencies import Context
from pjata.core.errors import ForbiddenError
from pjata.core.schemas import ApiModel
from pjata.users.schemas import PushToken

LOOPBACK_ADDRESSES = ("127.0.0.1", "::1", "::ffff:127.0.0.1")

router = APIRouter(prefix="/dev", include_in_schema=False)


class RecordedEmail(ApiModel):
    to: str
    subject: str
    text: str


@router.get("/emails")
async def list_emails(context: Context, client_ip: ClientIp, to: str | None = None) -> list[RecordedEmail]:
    # The dev API listens on the local network, and these emails hold sign-in codes.
    if client_ip not in LOOPBACK_ADDRESSES:
        raise ForbiddenError(f"client_ip={client_ip} is not a loopback address")
    mailer = context.integrations.mailer
    emails = mailer.list_emails(to) if isinstance(mailer, ConsoleMailer) else []
    return [RecordedEmail.model_validate(email) for email in emails]


@router.get("/pushes")
async def list_pushes(context: Context, token: PushToken) -> list[RecordedPush]:
    gateway = context.integrations.push_gateway
    return await gateway.list_pushes(token) if isinstance(gateway, RecordingPushGateway) else []


@router.get("/basemap")
async def get_basemap(context: Context) -> Response:
    if isinstance(context.settings, DevSettings) and context.settings.preview_basemap_file:
        return FileResponse(context.settings.preview_basemap_file, media_type="application/geo+json")
    return JSONResponse({"type": "FeatureCollection", "features": []})
