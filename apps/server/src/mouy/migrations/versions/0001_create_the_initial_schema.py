"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_table(
        "pending_deletions",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("shop_id", name=op.f("pk_pending_deletions")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempts_left", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "shops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.Enum("USD", "KHR", native_enum=False, length=64), nullable=False),
        sa.Column("language", sa.Enum("en", "km", native_enum=False, length=64), nullable=False),
        sa.Column("exchange_rate", sa.Numeric(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_shops_owner_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shops")),
        sa.UniqueConstraint("owner_user_id", name=op.f("uq_shops_owner_user_id")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "ai_settings",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column(
            "tone",
            sa.Enum("friendly", "formal", "brief", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column(
            "reply_language",
            sa.Enum("auto", "km", "en", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("automatic_drafts", sa.Boolean(), nullable=False),
        sa.Column("automatic_draft_count", sa.Integer(), nullable=False),
        sa.Column("automatic_draft_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_ai_settings_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("shop_id", name=op.f("pk_ai_settings")),
    )
    op.create_table(
        "channels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type", sa.Enum("messenger", "telegram", native_enum=False, length=64), nullable=False
        ),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("username", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("connected", "error", "disconnected", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column(
            "last_error",
            sa.Enum(
                "token_revoked",
                "permission_missing",
                "webhook_replaced",
                "subscription_dropped",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("restriction_reason", sa.Text(), nullable=True),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("encrypted_token", sa.Text(), nullable=True),
        sa.Column("webhook_secret_hash", sa.Text(), nullable=True),
        sa.Column("meta_user_id", sa.Text(), nullable=True),
        sa.Column("health_check_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("history_import_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("history_cursor", sa.Text(), nullable=True),
        sa.Column("history_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_channels_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channels")),
        sa.UniqueConstraint(
            "external_id", "type", "shop_id", name=op.f("uq_channels_external_id_type_shop_id")
        ),
    )
    op.create_index(
        op.f("ix_channels_health_check_due_at"), "channels", ["health_check_due_at"], unique=False
    )
    op.create_index(
        op.f("ix_channels_history_import_due_at"),
        "channels",
        ["history_import_due_at"],
        unique=False,
    )
    op.create_index(op.f("ix_channels_meta_user_id"), "channels", ["meta_user_id"], unique=False)
    op.create_index(op.f("ix_channels_shop_id"), "channels", ["shop_id"], unique=False)
    op.create_index(
        "uq_channels_active_external_id",
        "channels",
        ["external_id", "type"],
        unique=True,
        postgresql_where=sa.text("status <> 'disconnected'"),
    )
    op.create_table(
        "delivery_zones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("fee", sa.Numeric(), nullable=False),
        sa.Column("usual_time", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_delivery_zones_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_delivery_zones")),
    )
    op.create_index(op.f("ix_delivery_zones_shop_id"), "delivery_zones", ["shop_id"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_line", sa.Text(), nullable=False),
        sa.Column("response_body", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["shops.id"],
            name=op.f("fk_idempotency_records_shop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("shop_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_expires_at"),
        "idempotency_records",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "khqr_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("currency", sa.Enum("USD", "KHR", native_enum=False, length=64), nullable=False),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_khqr_codes_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_khqr_codes")),
        sa.UniqueConstraint("shop_id", "currency", name=op.f("uq_khqr_codes_shop_id_currency")),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("image", "voice", "video", "file", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("byte_size", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("retain_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_media_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_shop_id"), "media", ["shop_id"], unique=False)
    op.create_table(
        "page_authorizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("state_hash", sa.Text(), nullable=True),
        sa.Column("link_token_hash", sa.Text(), nullable=True),
        sa.Column("meta_user_id", sa.Text(), nullable=True),
        sa.Column("encrypted_grant", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["shops.id"],
            name=op.f("fk_page_authorizations_shop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_page_authorizations")),
        sa.UniqueConstraint("link_token_hash", name=op.f("uq_page_authorizations_link_token_hash")),
        sa.UniqueConstraint("state_hash", name=op.f("uq_page_authorizations_state_hash")),
    )
    op.create_index(
        op.f("ix_page_authorizations_shop_id"), "page_authorizations", ["shop_id"], unique=False
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_key", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column(
            "discount_type",
            sa.Enum("none", "percent", "fixed", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("discount_value", sa.Numeric(), nullable=False),
        sa.Column("stock", sa.BigInteger(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_products_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        op.f("ix_products_shop_id_created_at_id"),
        "products",
        ["shop_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_products_shop_id_updated_at"), "products", ["shop_id", "updated_at"], unique=False
    )
    op.create_table(
        "alert_pairing_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by_chat_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channels.id"],
            name=op.f("fk_alert_pairing_codes_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["shops.id"],
            name=op.f("fk_alert_pairing_codes_shop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_alert_pairing_codes")),
    )
    op.create_index(
        op.f("ix_alert_pairing_codes_channel_id"),
        "alert_pairing_codes",
        ["channel_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_alert_pairing_codes_shop_id"), "alert_pairing_codes", ["shop_id"], unique=False
    )
    op.create_table(
        "alert_recipients",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("chat_id", sa.Text(), nullable=False),
        sa.Column("account_name", sa.Text(), nullable=False),
        sa.Column("reported_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_alert_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_rejected", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channels.id"],
            name=op.f("fk_alert_recipients_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_alert_recipients_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("shop_id", name=op.f("pk_alert_recipients")),
    )
    op.create_index(
        op.f("ix_alert_recipients_channel_id"), "alert_recipients", ["channel_id"], unique=False
    )
    op.create_table(
        "combination_stocks",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("option_labels", postgresql.ARRAY(sa.Text(), as_tuple=True), nullable=False),
        sa.Column("stock", sa.BigInteger(), nullable=False),
        sa.Column(
            "aliases", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_combination_stocks_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("product_id", "option_labels", name=op.f("pk_combination_stocks")),
    )
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("external_user_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "name_source",
            sa.Enum("placeholder", "provider", "seller", native_enum=False, length=64),
            server_default="provider",
            nullable=False,
        ),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("avatar_media_id", sa.Uuid(), nullable=True),
        sa.Column("profile_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("profile_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("search_key", sa.Text(), nullable=True),
        sa.Column("search_signature", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["avatar_media_id"],
            ["media.id"],
            name=op.f("fk_customers_avatar_media_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channels.id"],
            name=op.f("fk_customers_channel_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
        sa.UniqueConstraint(
            "channel_id", "external_user_id", name=op.f("uq_customers_channel_id_external_user_id")
        ),
    )
    op.create_index(
        op.f("ix_customers_avatar_media_id"), "customers", ["avatar_media_id"], unique=False
    )
    op.create_index(
        op.f("ix_customers_profile_due_at"),
        "customers",
        ["profile_due_at"],
        unique=False,
        postgresql_where=sa.text("profile_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_customers_search_signature",
        "customers",
        ["shop_id", "search_signature"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_signature": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_customers_shop_id_created_at_id"),
        "customers",
        ["shop_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "product_photos",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_product_photos_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_product_photos_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("product_id", "position", name=op.f("pk_product_photos")),
    )
    op.create_index(
        op.f("ix_product_photos_media_id"), "product_photos", ["media_id"], unique=False
    )
    op.create_table(
        "saved_replies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "kind", sa.Enum("text", "image", "voice", native_enum=False, length=64), nullable=False
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_saved_replies_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_saved_replies_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_replies")),
    )
    op.create_index(op.f("ix_saved_replies_media_id"), "saved_replies", ["media_id"], unique=False)
    op.create_index(op.f("ix_saved_replies_shop_id"), "saved_replies", ["shop_id"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel_type",
            sa.Enum("messenger", "telegram", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("external_user_id", sa.Text(), nullable=False),
        sa.Column("last_message_id", sa.Uuid(), nullable=True),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "last_message_kind",
            sa.Enum(
                "text",
                "image",
                "voice",
                "video",
                "file",
                "location",
                "contact",
                "link",
                "unsupported",
                native_enum=False,
                length=64,
            ),
            server_default="text",
            nullable=False,
        ),
        sa.Column(
            "last_message_direction",
            sa.Enum("in", "out", native_enum=False, length=64),
            server_default="in",
            nullable=False,
        ),
        sa.Column(
            "is_last_message_failed", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("last_snippet", sa.Text(), server_default="", nullable=False),
        sa.Column("last_inbound_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("window_closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unread_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("needs_reply", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_blocked", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["channel_id"],
            ["channels.id"],
            name=op.f("fk_conversations_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customers.id"],
            name=op.f("fk_conversations_customer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_conversations_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "channel_id",
            "external_user_id",
            name=op.f("uq_conversations_channel_id_external_user_id"),
        ),
        sa.UniqueConstraint("customer_id", name=op.f("uq_conversations_customer_id")),
    )
    op.create_index(
        "ix_conversations_channel_type",
        "conversations",
        ["shop_id", "channel_type", "last_message_at", "id"],
        unique=False,
        postgresql_where=None,
    )
    op.create_index(
        "ix_conversations_inbox",
        "conversations",
        ["shop_id", "last_message_at", "id"],
        unique=False,
        postgresql_where=None,
    )
    op.create_index(
        op.f("ix_conversations_last_received_at"),
        "conversations",
        ["last_received_at"],
        unique=False,
    )
    op.create_index(
        "ix_conversations_needs_reply",
        "conversations",
        ["shop_id", "last_message_at", "id"],
        unique=False,
        postgresql_where=sa.text("needs_reply"),
    )
    op.create_index(
        op.f("ix_conversations_shop_id_updated_at_id"),
        "conversations",
        ["shop_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_conversations_unread",
        "conversations",
        ["shop_id", "last_message_at", "id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source", sa.Enum("chat", "walk_in", native_enum=False, length=64), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "confirmed", "paid", "cancelled", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("delivery_zone_name", sa.Text(), nullable=False),
        sa.Column("delivery_fee", sa.Numeric(), nullable=False),
        sa.Column("total", sa.Numeric(), nullable=False),
        sa.Column("exchange_rate", sa.Numeric(), nullable=True),
        sa.Column(
            "payment_method",
            sa.Enum("cash", "bank_transfer", "cash_on_delivery", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("recipient_phone", sa.Text(), nullable=False),
        sa.Column("recipient_address", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'paid') = (paid_at IS NOT NULL)", name=op.f("ck_orders_paid_at")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customers.id"],
            name=op.f("fk_orders_customer_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_orders_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("shop_id", "number", name=op.f("uq_orders_shop_id_number")),
    )
    op.create_index(
        op.f("ix_orders_customer_id_number"), "orders", ["customer_id", "number"], unique=False
    )
    op.create_index(
        op.f("ix_orders_shop_id_created_at"),
        "orders",
        ["shop_id", "created_at"],
        unique=False,
        postgresql_include=["status"],
    )
    op.create_index(
        op.f("ix_orders_shop_id_paid_at"),
        "orders",
        ["shop_id", "paid_at"],
        unique=False,
        postgresql_include=["total", "id"],
    )
    op.create_index(
        op.f("ix_orders_shop_id_status_number"),
        "orders",
        ["shop_id", "status", "number"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("direction", sa.Enum("in", "out", native_enum=False, length=64), nullable=False),
        sa.Column(
            "status",
            sa.Enum("sending", "sent", "failed", "received", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "app_not_approved",
                "channel_error",
                "customer_blocked",
                "customer_not_found",
                "media_rejected",
                "media_too_large",
                "outcome_unknown",
                "page_restricted",
                "provider_unavailable",
                "rate_limited",
                "rejected",
                "thread_controlled",
                "voice_forbidden",
                "window_closed",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("attachment_index", sa.Integer(), server_default="0", nullable=False),
        sa.Column("from_draft_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "image",
                "voice",
                "video",
                "file",
                "location",
                "contact",
                "link",
                "unsupported",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column(
            "location", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "contact", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "link", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column(
            "media_status",
            sa.Enum("pending", "ready", "too_large", "unavailable", native_enum=False, length=64),
            nullable=True,
        ),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("edit_version", sa.BigInteger(), nullable=True),
        sa.Column("is_edited", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("send_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("claim_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_media_sent", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("download_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("download_reference", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("search_key", sa.Text(), nullable=True),
        sa.Column("search_signature", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_messages_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reply_to_id"],
            ["messages.id"],
            name=op.f("fk_messages_reply_to_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id",
            "external_id",
            "attachment_index",
            "direction",
            name="uq_messages_external_id",
        ),
    )
    op.create_index(
        op.f("ix_messages_conversation_id_created_at_sequence"),
        "messages",
        ["conversation_id", "created_at", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_conversation_id_updated_at"),
        "messages",
        ["conversation_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_download_due_at"),
        "messages",
        ["download_due_at"],
        unique=False,
        postgresql_where=sa.text("download_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_media_id"),
        "messages",
        ["media_id"],
        unique=False,
        postgresql_where=sa.text("media_id IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_outbox",
        "messages",
        ["conversation_id"],
        unique=False,
        postgresql_where=sa.text("send_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_reply_to_id"),
        "messages",
        ["reply_to_id"],
        unique=False,
        postgresql_where=sa.text("reply_to_id IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_search_signature",
        "messages",
        ["shop_id", "search_signature"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_signature": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_messages_shop_id_created_at_id"),
        "messages",
        ["shop_id", "created_at", "id"],
        unique=False,
        postgresql_include=["direction", "conversation_id"],
    )
    op.create_table(
        "order_lines",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("option_labels", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("unit_price", sa.Numeric(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_order_lines_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("order_id", "position", name=op.f("pk_order_lines")),
    )
    op.create_index(op.f("ix_order_lines_product_id"), "order_lines", ["product_id"], unique=False)
    op.create_table(
        "drafts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("for_message_id", sa.Uuid(), nullable=True),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "generating",
                "proposed",
                "sent",
                "edited_sent",
                "rejected",
                "failed",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("unverified_amounts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("needs_product", sa.Boolean(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_drafts_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["for_message_id"],
            ["messages.id"],
            name=op.f("fk_drafts_for_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_drafts_product_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_drafts_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drafts")),
    )
    op.create_index(
        op.f("ix_drafts_conversation_id_created_at"),
        "drafts",
        ["conversation_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_drafts_for_message_id"), "drafts", ["for_message_id"], unique=False)
    op.create_index(
        "ix_drafts_generating",
        "drafts",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'generating'"),
    )
    op.create_index(op.f("ix_drafts_product_id"), "drafts", ["product_id"], unique=False)
    op.create_index(op.f("ix_drafts_shop_id"), "drafts", ["shop_id"], unique=False)
    op.create_index(
        "uq_drafts_current",
        "drafts",
        ["conversation_id"],
        unique=True,
        postgresql_where=sa.text("is_current"),
    )
