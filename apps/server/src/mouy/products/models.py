from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from mouy.core.database import Base, CreatedAt, UpdatedAt, UuidPrimaryKey
from mouy.core.search_key import build_search_key
from mouy.products.options import ProductOption
from mouy.shops.models import ShopId

DiscountType = Literal["none", "percent", "fixed"]
ProductId = Annotated[UUID, mapped_column(ForeignKey("products.id", ondelete="CASCADE"))]

OPTIONS_ADAPTER = TypeAdapter(list[ProductOption])


class ProductPhoto(Base):
    __tablename__ = "product_photos"

    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    # Position 0 is the cover.
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), index=True)


class CombinationStock(Base):
    """The stock of one combination of option values. A combination without a row is untracked."""

    __tablename__ = "combination_stocks"

    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    option_labels: Mapped[tuple[str, ...]] = mapped_column(
        ARRAY(Text, as_tuple=True), primary_key=True
    )
    stock: Mapped[int] = mapped_column(BigInteger)
    # Earlier values of `option_labels`, which the lines of open orders can still have.
    aliases: Mapped[list[list[str]]] = mapped_column(JSONB, server_default="[]")


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (
        Index(None, "shop_id", "created_at", "id"),
        Index(None, "shop_id", "updated_at"),
    )

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId]
    name: Mapped[str]
    search_key: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    price: Mapped[Decimal]
    discount_type: Mapped[DiscountType] = mapped_column(default="none")
    discount_value: Mapped[Decimal] = mapped_column(default=Decimal(0))
    stock: Mapped[int | None] = mapped_column(BigInteger)
    active: Mapped[bool] = mapped_column(default=True)
    options_json: Mapped[object] = mapped_column("options", JSONB, default=list)
    created_at: Mapped[CreatedAt]
    # Also advances when only a photo or a combination's stock changes.
    updated_at: Mapped[UpdatedAt]
    # The row outlives deletion, so that a sale queued on a phone can still reference it.
    deleted_at: Mapped[datetime | None]

    photos: Mapped[list[ProductPhoto]] = relationship(
        cascade="all, delete-orphan", lazy="selectin", order_by=ProductPhoto.position
    )
    combination_stocks: Mapped[list[CombinationStock]] = relationship(
        cascade="all, delete-orphan", lazy="selectin", order_by=CombinationStock.option_labels
    )

    @property
    def options(self) -> list[ProductOption]:
        return OPTIONS_ADAPTER.validate_python(self.options_json)

    @options.setter
    def options(self, options: list[ProductOption]) -> None:
        self.options_json = OPTIONS_ADAPTER.dump_python(options, mode="json")

    @validates("name")
    def update_search_key(self, _attribute: str, name: str) -> str:
        self.search_key = build_search_key(name)
        return name
