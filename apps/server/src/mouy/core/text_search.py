"""Substring search, newest first, in any script and under any database locale."""

from collections.abc import Sequence
from datetime import datetime
from string import ascii_lowercase, digits
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, Index, any_, select, true, tuple_
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column, raiseload

from mouy.core.database import Base, CreatedAt, UuidPrimaryKey

SIGNATURE_ALPHABET = ascii_lowercase + digits
TRIGRAM_LENGTH = 3
RECENT_ROW_COUNT = 2000


class SearchableRow(Base):
    __abstract__ = True

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)
    shop_id: Mapped[UUID]
    search_key: Mapped[str | None] = mapped_column(deferred=True)
    search_signature: Mapped[str | None] = mapped_column(deferred=True)
    created_at: Mapped[CreatedAt]

    def set_search_key(self, search_key: str) -> None:
        self.search_key = search_key
        self.search_signature = build_search_signature(search_key)


RowT = TypeVar("RowT", bound=SearchableRow)


def build_search_signature(search_key: str) -> str:
    """Map each character to an ASCII letter or digit, so that a substring maps to a substring.

    pg_trgm indexes only what the locale calls alphanumeric, which under LC_CTYPE=C excludes Khmer.
    """
    size = len(SIGNATURE_ALPHABET)
    return "".join([SIGNATURE_ALPHABET[ord(character) % size] for character in search_key])


def create_search_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search_signature",
        "shop_id",
        "search_signature",
        postgresql_using="gin",
        postgresql_ops={"search_signature": "gin_trgm_ops"},
    )


async def search_rows(
    session: AsyncSession,
    model: type[RowT],
    shop_id: UUID,
    terms: Sequence[str],
    *,
    before: tuple[datetime, UUID] | None,
    limit: int,
) -> Sequence[RowT]:
    """Return the shop's newest rows whose key contains all `terms`, without relationships.

    Common terms fill the page from the recent rows, and rare ones need the trigram index. The
    planner cannot tell them apart, and its wrong choice reads every row of the shop.
    """
    candidates = select(model.id, model.created_at, model.search_key).where(
        model.shop_id == shop_id
    )
    if before:
        candidates = candidates.where(tuple_(model.created_at, model.id) < before)
    newest_first = (model.created_at.desc(), model.id.desc())

    async def load_matches(source: FromClause) -> Sequence[RowT]:
        match_ids = (
            select(source.c.id)
            .where(*[source.c.search_key.contains(term, autoescape=True) for term in terms])
            .order_by(source.c.created_at.desc(), source.c.id.desc())
            .limit(limit)
        )
        statement = select(model).where(model.id.in_(match_ids)).order_by(*newest_first)
        return (await session.scalars(statement.options(raiseload("*")))).all()

    recent_rows = candidates.order_by(*newest_first).limit(RECENT_ROW_COUNT)
    matches = await load_matches(recent_rows.subquery())
    if len(matches) == limit:
        return matches
    indexed_rows = candidates.where(*[_match_signature(model, term) for term in terms])
    # OFFSET 0 keeps the planner from merging the subquery and scanning in time order instead.
    return await load_matches(indexed_rows.offset(0).subquery())


def _match_signature(model: type[SearchableRow], term: str) -> ColumnElement[bool]:
    signature = build_search_signature(term)
    if len(signature) >= TRIGRAM_LENGTH:
        return model.search_signature.contains(signature)
    if len(signature) == 1:
        return true()
    # Two characters make a trigram with each possible next one, and with the end of the text.
    patterns = [f"%{signature}{character}%" for character in SIGNATURE_ALPHABET]
    return model.search_signature.like(any_(array([*patterns, f"%{signature}"])))
