from uuid import UUID

from pjata.core.schemas import ApiModel
from pjata.core.text import LocalizedText


class CategoryRead(ApiModel):
    id: UUID
    slug: str
    name: LocalizedText
