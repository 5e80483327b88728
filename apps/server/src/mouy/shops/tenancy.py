from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.errors import NotFoundError


class ShopRow(Protocol):
    @property
    def shop_id(self) -> UUID: ...


RowT = TypeVar("RowT", bound=ShopRow)


async def get_shop_row(
    session: AsyncSession, model: type[RowT], shop_id: UUID, row_id: UUID
) -> RowT:
    """Raise the same NotFoundError for another shop's row as for a missing one."""
    row = await session.get(model, row_id)
    if row is None or row.shop_id != shop_id:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist")
    return row
