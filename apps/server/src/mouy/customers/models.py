from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from mouy.core.search_key import build_search_key
from mouy.core.text_search import SearchableRow, create_search_index
from mouy.customers.phone import list_dialled_forms
from mouy.shops.models import ShopId

NameSource = Literal["placeholder", "provider", "seller"]


class Customer(SearchableRow):
    __tablename__ = "customers"
    __table_args__ = (
        UniqueConstraint("channel_id", "external_user_id"),
        Index(None, "shop_id", "created_at", "id"),
        Index(None, "profile_due_at", postgresql_where=text("profile_due_at IS NOT NULL")),
        create_search_index("customers"),
    )

    shop_id: Mapped[ShopId]
    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))
    external_user_id: Mapped[str]
    name: Mapped[str]
    name_source: Mapped[NameSource] = mapped_column(server_default="provider")
    # In E.164.
    phone: Mapped[str | None]
    address: Mapped[str | None]
    avatar_media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    # Set while the provider's name and avatar remain to be fetched.
    profile_due_at: Mapped[datetime | None]
    profile_attempt_count: Mapped[int] = mapped_column(server_default="0")

    @validates("name", "phone")
    def _update_search_key(self, field_name: str, value: str | None) -> str | None:
        name = value if field_name == "name" else self.name
        phone = value if field_name == "phone" else self.phone
        phone_forms = list_dialled_forms(phone) if phone else []
        self.set_search_key("\n".join([build_search_key(name or ""), *phone_forms]))
        return value
