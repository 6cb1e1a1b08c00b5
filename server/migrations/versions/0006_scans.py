"""Create scan jobs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "scan_jobs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("restaurant_id", sa.Uuid(), sa.ForeignKey("restaurants.id", ondelete="CASCADE"), nullable=False),
        sa.Column("image_key", sa.Text(), sa.ForeignKey("media_files.key", ondelete="CASCADE"), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.Column("error", sa.String(32), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(state = 'failed') = (error IS NOT NULL)", name=op.f("ck_scan_jobs_error_when_failed")),
    )
    op.create_index(op.f("ix_scan_jobs_restaurant_id"), "scan_jobs", ["restaurant_id"])
    op.create_index(op.f("ix_scan_jobs_image_key"), "scan_jobs", ["image_key"])


def downgrade() -> None:
    op.drop_table("scan_jobs")
