from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from mouy.core.database import Base, UuidPrimaryKey
from mouy.core.money import Currency
from mouy.shops.models import ShopId


class KhqrCode(Base):
    """The static code of one of the seller's bank accounts, exactly as the bank issued it."""

    __tablename__ = "khqr_codes"
    __table_args__ = (UniqueConstraint("shop_id", "currency"),)

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[ShopId]
    currency: Mapped[Currency]
    payload: Mapped[str]
