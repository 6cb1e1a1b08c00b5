"""Create the reports, the back office's sessions and its audit log."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("reporter_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("target_type", sa.String(32), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), sa.ForeignKey("restaurants.id", ondelete="CASCADE"), index=True),
        sa.Column("offer_id", sa.Uuid(), sa.ForeignKey("offers.id", ondelete="SET NULL"), index=True),
        sa.Column("offer_title", postgresql.JSONB(), nullable=False),
        sa.Column("question_text", sa.Text(), nullable=False),
        sa.Column("reply_text", sa.Text(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("(restaurant_id IS NULL) = (target_type = 'chat_message')", name="restaurant_unless_reply"),
    )
    op.create_index("ix_reports_open", "reports", ["created_at"], postgresql_where=sa.text("resolved_at IS NULL"))
    op.create_table(
        "admin_sessions",
        sa.Column("token_hash", sa.Text(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("admin_email", sa.Text(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), sa.ForeignKey("restaurants.id", ondelete="CASCADE"), index=True),
        sa.Column("previous_status", sa.String(32)),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("resolved_report_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("moderation_actions")
    op.drop_table("admin_sessions")
    op.drop_table("reports")
