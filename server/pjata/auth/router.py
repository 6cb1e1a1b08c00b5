from fastapi import APIRouter

from pjata.auth import service
from pjata.auth.codes import send_code
from pjata.auth.dependencies import ClientIp
from pjata.auth.models import CodePurpose
from pjata.auth.schemas import CodeCreate, RefreshRequest, SignOutRequest, TokensCreate, TokensRead
from pjata.core.dependencies import Context, Now, Session

router = APIRouter(tags=["auth"])


@router.post("/auth/codes", status_code=204)
async def send_sign_in_code(body: CodeCreate, context: Context, session: Session, client_ip: ClientIp) -> None:
    await send_code(context, session, body.email, body.language, CodePurpose.SIGN_IN, client_ip)


@router.post("/auth/tokens", status_code=201)
async def create_tokens(body: TokensCreate, context: Context, session: Session, now: Now) -> TokensRead:
    return await service.create_tokens(session, context.settings, body, now)


@router.post("/auth/refresh")
async def refresh_tokens(body: RefreshRequest, context: Context, session: Session, now: Now) -> TokensRead:
    return await service.refresh_tokens(session, context.settings, body.refresh_token, now)


@router.post("/auth/sign-out", status_code=204)
async def revoke_tokens(body: SignOutRequest, context: Context, session: Session, now: Now) -> None:
    await service.revoke_tokens(session, context.settings, body, now)
