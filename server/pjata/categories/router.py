from fastapi import APIRouter

from pjata.categories import service
from pjata.categories.schemas import CategoryRead
from pjata.core.dependencies import Session

router = APIRouter(tags=["categories"])


@router.get("/categories")
async def list_categories(session: Session) -> list[CategoryRead]:
    return await service.list_categories(session)
