from fastapi import APIRouter

from pjata.auth.dependencies import CurrentUser
from pjata.core.dependencies import Now, Session
from pjata.users import service
from pjata.users.deletion import request_account_deletion
from pjata.users.schemas import UserRead, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_user(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.patch("/me")
async def update_user(changes: UserUpdate, user: CurrentUser, session: Session, now: Now) -> UserRead:
    return UserRead.model_validate(await service.update_user(session, user, changes, now))


@router.delete("/me", status_code=204)
async def delete_user(user: CurrentUser, session: Session, now: Now) -> None:
    await request_account_deletion(session, user, now)
