from typing import Annotated

from fastapi import APIRouter, Query

from pjata.auth.dependencies import CurrentUser
from pjata.core.dependencies import Now, Session
from pjata.follows import service
from pjata.follows.schemas import FollowingRead, FollowRead, FollowTarget
from pjata.geo.schemas import OriginQuery

router = APIRouter(tags=["follows"])


@router.get("/follows")
async def list_follows(params: OriginQuery, user: CurrentUser, session: Session, now: Now) -> FollowingRead:
    return await service.list_follows(session, user, params.get_origin(), now)


@router.post("/follows", status_code=201)
async def create_follow(target: FollowTarget, user: CurrentUser, session: Session, now: Now) -> FollowRead:
    return FollowRead.model_validate(await service.create_follow(session, user, target, now))


@router.delete("/follows", status_code=204)
async def delete_follow(target: Annotated[FollowTarget, Query()], user: CurrentUser, session: Session) -> None:
    await service.delete_follow(session, user, target)
