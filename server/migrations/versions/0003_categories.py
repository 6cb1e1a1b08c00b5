"""Create and fill the categories."""

from uuid import NAMESPACE_URL, uuid5

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

CATEGORIES = [
    ("pizza", "Pica", "Pizza"),
    ("traditional", "Tradicionale", "Traditional"),
    ("grill", "Zgarë", "Grill"),
    ("seafood", "Fruta deti", "Seafood"),
    ("byrek", "Byrek", "Byrek"),
    ("fast-food", "Ushqim i shpejtë", "Fast food"),
    ("pasta", "Makarona", "Pasta"),
    ("healthy", "E shëndetshme", "Healthy"),
    ("asian", "Aziatike", "Asian"),
    ("breakfast", "Mëngjes", "Breakfast"),
    ("dessert", "Ëmbëlsira", "Dessert"),
    ("cafe", "Kafe", "Café"),
]


def upgrade() -> None:
    categories = op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
        sa.UniqueConstraint("slug", name=op.f("uq_categories_slug")),
    )
    rows = [
        {
            "id": uuid5(NAMESPACE_URL, f"pjata://categories/{slug}"),
            "slug": slug,
            "name": {"sq": sq, "en": en},
            "position": index,
        }
        for index, (slug, sq, en) in enumerate(CATEGORIES)
    ]
    op.bulk_insert(categories, rows)


def downgrade() -> None:
    op.drop_table("categories")
