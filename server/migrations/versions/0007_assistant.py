"""Create the chat messages."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("role", sa.Enum("user", "assistant", name="chatrole", native_enum=False, length=32), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("draft_action", postgresql.JSONB(none_as_null=True), nullable=True),
        sa.Column("offer_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("menu_item_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_chat_messages_user_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["reply_to_id"], ["chat_messages.id"], name=op.f("fk_chat_messages_reply_to_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint("reply_to_id", name=op.f("uq_chat_messages_reply_to_id")),
    )
    op.create_index(op.f("ix_chat_messages_user_id_sequence_number"), "chat_messages", ["user_id", "sequence_number"])


def downgrade() -> None:
    op.drop_table("chat_messages")
