from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pjata.categories.models import Category
from pjata.categories.schemas import CategoryRead


async def list_categories(session: AsyncSession) -> list[CategoryRead]:
    categories = await session.scalars(select(Category).order_by(Category.position))
    return [CategoryRead.model_validate(category) for category in categories]
