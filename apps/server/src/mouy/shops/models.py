from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from mouy.core.database import Base, CreatedAt, UuidPrimaryKey
from mouy.core.money import Currency

Language = Literal["en", "km"]
ShopId = Annotated[UUID, mapped_column(ForeignKey("shops.id", ondelete="CASCADE"))]


class Shop(Base):
    __tablename__ = "shops"

    id: Mapped[UuidPrimaryKey]
    owner_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), unique=True
    )
    name: Mapped[str]
    currency: Mapped[Currency]
    language: Mapped[Language]
    # Riel per dollar. For display only: amounts are stored and summed in `currency`.
    exchange_rate: Mapped[Decimal | None]
    created_at: Mapped[CreatedAt]


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    shop_id: Mapped[ShopId] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_line: Mapped[str]
    response_body: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
