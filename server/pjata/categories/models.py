from sqlalchemy.orm import Mapped, mapped_column

from pjata.core.database import Entity
from pjata.core.text import LocalizedText


class Category(Entity):
    __tablename__ = "categories"

    slug: Mapped[str] = mapped_column(unique=True)
    name: Mapped[LocalizedText]
    position: Mapped[int]
