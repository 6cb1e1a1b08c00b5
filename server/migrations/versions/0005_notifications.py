"""notifications"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "follows",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("restaurant", "category", name="followtargettype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_follows_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_follows")),
        sa.UniqueConstraint(
            "user_id", "target_type", "target_id", name=op.f("uq_follows_user_id_target_type_target_id")
        ),
    )
    op.create_index(op.f("ix_follows_target_id_user_id"), "follows", ["target_id", "user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_follows_target_id_user_id"), table_name="follows")
    op.drop_table("follows")
