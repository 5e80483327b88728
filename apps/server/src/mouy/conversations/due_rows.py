"""Repeatable background work, queued in PostgreSQL as a due time on the row that needs it."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute, raiseload

from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.database import Base
from mouy.core.transaction import begin_transaction

RowT = TypeVar("RowT", bound=Base)

LEASE_DURATION = timedelta(seconds=60)


async def process_due_rows(
    context: AppContext,
    model: type[RowT],
    due_at: InstrumentedAttribute[datetime | None],
    semaphore: asyncio.Semaphore,
    handler: Callable[[AppContext, RowT], Awaitable[None]],
) -> None:
    """Call `handler`, which clears or reschedules `due_at`, until no row is due.

    With `semaphore` exhausted the rows are left to the running calls, because waiting would occupy
    the worker threads that sends need.
    """
    if semaphore.locked():
        return
    async with semaphore:
        while row := await _lease_next_row(context, model, due_at):
            await handler(context, row)


def calculate_retry_time(delays: Sequence[timedelta], attempt_count: int) -> datetime | None:
    """Return when to try again after `attempt_count` attempts, or None if `delays` is used up."""
    if attempt_count > len(delays):
        return None
    return get_current_time() + delays[attempt_count - 1]


async def _lease_next_row(
    context: AppContext, model: type[RowT], due_at: InstrumentedAttribute[datetime | None]
) -> RowT | None:
    """Postpone the longest-due row, so that it becomes due again if this worker is killed."""
    now = get_current_time()
    async with begin_transaction(context) as session:
        row = await session.scalar(
            select(model)
            .where(due_at <= now)
            .order_by(due_at)
            .limit(1)
            .with_for_update(key_share=True, skip_locked=True)
            .options(raiseload("*"))
        )
        if row:
            setattr(row, due_at.key, now + LEASE_DURATION)
        return row
