"""Create media files, restaurants, menus and offers."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from pjata.geo.cube import Cube

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "media_files",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("is_private", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_files_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media_files")),
    )
    op.create_index(op.f("ix_media_files_owner_id"), "media_files", ["owner_id"], unique=False)
    op.create_table(
        "restaurants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("category_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("cover_key", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("draft", "live", "suspended", name="restaurantstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("open_minutes", postgresql.INT4MULTIRANGE(), server_default="{}", nullable=False),
        sa.Column("unit_vector", Cube(), sa.Computed("build_unit_vector(lat, lng)", persisted=True), nullable=False),
        sa.Column("search_text", sa.Text(), sa.Computed("normalize_search_text(name)", persisted=True), nullable=False),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name=op.f("ck_restaurants_coordinate_range")
        ),
        sa.ForeignKeyConstraint(
            ["cover_key"], ["media_files.key"], name=op.f("fk_restaurants_cover_key"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_restaurants_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_restaurants")),
    )
    op.create_index(op.f("ix_restaurants_cover_key"), "restaurants", ["cover_key"], unique=False)
    op.create_index(op.f("ix_restaurants_owner_id"), "restaurants", ["owner_id"], unique=False)
    op.create_index(
        "ix_restaurants_search_text",
        "restaurants",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_index(
        op.f("ix_restaurants_unit_vector"),
        "restaurants",
        ["unit_vector"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_table(
        "menu_sections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_menu_sections_restaurant_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_sections")),
        sa.UniqueConstraint("id", "name", name=op.f("uq_menu_sections_id_name")),
    )
    op.create_index(op.f("ix_menu_sections_restaurant_id"), "menu_sections", ["restaurant_id"], unique=False)
    op.create_table(
        "menu_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=False),
        sa.Column("section_name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("price_lek", sa.Integer(), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("manual", "scan", "assistant", name="menuitemsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status", sa.Enum("draft", "published", name="menuitemstatus", native_enum=False, length=32), nullable=False
        ),
        sa.Column("translated_auto", sa.Boolean(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text((name ->> 'sq') || ' ' || (name ->> 'en')) || chr(10)"
                " || normalize_search_text((section_name ->> 'sq') || ' ' || (section_name ->> 'en'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint("price_lek > 0", name=op.f("ck_menu_items_price_positive")),
        sa.ForeignKeyConstraint(
            ["photo_key"], ["media_files.key"], name=op.f("fk_menu_items_photo_key"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_menu_items_restaurant_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["section_id", "section_name"],
            ["menu_sections.id", "menu_sections.name"],
            name=op.f("fk_menu_items_section_id_section_name"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_items")),
    )
    op.create_index(op.f("ix_menu_items_photo_key"), "menu_items", ["photo_key"], unique=False)
    op.create_index(op.f("ix_menu_items_restaurant_id"), "menu_items", ["restaurant_id"], unique=False)
    op.create_index(
        "ix_menu_items_search_text",
        "menu_items",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("status = 'published'"),
    )
    op.create_index(op.f("ix_menu_items_section_id"), "menu_items", ["section_id"], unique=False)
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("menu_item_id", sa.Uuid(), nullable=True),
        sa.Column("section_name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column(
            "type", sa.Enum("daily", "last_minute", name="offertype", native_enum=False, length=32), nullable=False
        ),
        sa.Column("original_price_lek", sa.Integer(), nullable=True),
        sa.Column("offer_price_lek", sa.Integer(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=True),
        sa.Column("initial_quantity", sa.Integer(), nullable=True),
        sa.Column("is_daily_dish", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "scheduled", "active", "expired", "withdrawn", name="offerstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "created_via",
            sa.Enum("editor", "assistant", name="offersource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "local_date",
            sa.Date(),
            sa.Computed("(starts_at AT TIME ZONE 'Europe/Tirane')::date", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text((title ->> 'sq') || ' ' || (title ->> 'en')) || chr(10)"
                " || normalize_search_text((section_name ->> 'sq') || ' ' || (section_name ->> 'en'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_offers_ends_after_start")),
        sa.CheckConstraint("offer_price_lek > 0", name=op.f("ck_offers_offer_price_positive")),
        sa.CheckConstraint(
            "original_price_lek > offer_price_lek", name=op.f("ck_offers_original_price_above_offer_price")
        ),
        sa.CheckConstraint("quantity >= 0", name=op.f("ck_offers_quantity_not_negative")),
        sa.ForeignKeyConstraint(
            ["menu_item_id"], ["menu_items.id"], name=op.f("fk_offers_menu_item_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["photo_key"], ["media_files.key"], name=op.f("fk_offers_photo_key"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_offers_restaurant_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(
        "ix_offers_due_to_end", "offers", ["ends_at"], unique=False, postgresql_where=sa.text("status = 'active'")
    )
    op.create_index(
        "ix_offers_due_to_start",
        "offers",
        ["starts_at"],
        unique=False,
        postgresql_where=sa.text("status = 'scheduled'"),
    )
    op.create_index(op.f("ix_offers_menu_item_id"), "offers", ["menu_item_id"], unique=False)
    op.create_index(op.f("ix_offers_photo_key"), "offers", ["photo_key"], unique=False)
    op.create_index(
        "ix_offers_published",
        "offers",
        ["restaurant_id"],
        unique=False,
        postgresql_where=sa.text("status IN ('scheduled', 'active')"),
    )
    op.create_index(op.f("ix_offers_restaurant_id_ends_at"), "offers", ["restaurant_id", "ends_at"], unique=False)
    op.create_index(
        "ix_offers_search_text",
        "offers",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("status IN ('scheduled', 'active')"),
    )
    op.create_index(
        "ix_offers_unnotified",
        "offers",
        ["starts_at"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND notified_at IS NULL"),
    )
    op.create_index(
        "uq_offers_daily_dish",
        "offers",
        ["restaurant_id", "local_date"],
        unique=True,
        postgresql_where=sa.text("is_daily_dish AND status IN ('scheduled', 'active')"),
    )
    op.create_table(
        "offer_sales",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_offer_sales_offer_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offer_sales")),
    )
    op.create_index(op.f("ix_offer_sales_offer_id"), "offer_sales", ["offer_id"], unique=False)


def downgrade() -> None:
    for table_name in ("offer_sales", "offers", "menu_items", "menu_sections", "restaurants", "media_files"):
        op.drop_table(table_name)
