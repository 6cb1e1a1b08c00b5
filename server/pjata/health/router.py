from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from pjata.core.dependencies import Session
from pjata.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: Session) -> HealthRead:
    """Respond with 503 while the database is unavailable."""
    await session.execute(select(1))
    return HealthRead(status="ok")
