"""Repeatable provider calls, queued in PostgreSQL as a due time on the row that needs them."""

import asyncio
from collections import Counter
from collections.abc import Awaitable, Callable, Sequence
from datetime import datetime, timedelta
from typing import Generic, TypeVar

from sqlalchemy import ColumnElement, Select, and_
from sqlalchemy.orm import InstrumentedAttribute, raiseload

from mouy.channels.models import Channel
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.database import Base
from mouy.core.transaction import begin_transaction

KeyT = TypeVar("KeyT")
RowT = TypeVar("RowT", bound=Base)

LEASE_DURATION = timedelta(seconds=60)
MAX_CALLS_PER_CHANNEL = 2


class DueRowQueue(Generic[RowT]):
    """The rows of `statement`, which joins each to its channel, in order of `due_at`.

    Concurrent calls in one process are limited for each channel and for each provider, so that
    one that hangs does not delay the others.
    """

    def __init__(
        self,
        statement: Select[RowT],
        due_at: InstrumentedAttribute[datetime | None],
        max_calls_per_provider: int,
    ) -> None:
        self._select_next = (
            statement.add_columns(Channel)
            .order_by(due_at)
            .limit(1)
            .with_for_update(key_share=True, skip_locked=True, of=due_at)
            .options(raiseload("*"))
        )
        self._due_at = due_at
        self._max_calls_per_provider = max_calls_per_provider
        # One entry for each call in progress.
        self._busy_channels: list[Channel] = []
        self._lease_lock = asyncio.Lock()

    async def process_rows(
        self, context: AppContext, handler: Callable[[AppContext, RowT, Channel], Awaitable[None]]
    ) -> None:
        """Call `handler`, which clears or reschedules `due_at`, until no row is available.

        Rows over a limit are left to the running calls, because waiting would occupy the worker
        threads that sends need.
        """
        while lease := await self._lease_next_row(context):
            row, channel = lease
            try:
                await handler(context, row, channel)
            finally:
                self._busy_channels.remove(channel)

    async def _lease_next_row(self, context: AppContext) -> tuple[RowT, Channel] | None:
        """Postpone the longest-due row, so that it becomes due again if this worker is killed."""
        async with self._lease_lock:
            now = get_current_time()
            statement = self._select_next.where(self._due_at <= now, self._build_limit_condition())
            async with begin_transaction(context) as session:
                lease = (await session.execute(statement)).first()
                if lease is None:
                    return None
                row, channel = lease
                setattr(row, self._due_at.key, now + LEASE_DURATION)
            self._busy_channels.append(channel)
            return row, channel

    def _build_limit_condition(self) -> ColumnElement[bool]:
        channel_counts = Counter(channel.id for channel in self._busy_channels)
        provider_counts = Counter(channel.type for channel in self._busy_channels)
        return and_(
            Channel.id.not_in(_list_keys_at_limit(channel_counts, MAX_CALLS_PER_CHANNEL)),
            Channel.type.not_in(_list_keys_at_limit(provider_counts, self._max_calls_per_provider)),
        )


def calculate_retry_time(delays: Sequence[timedelta], attempt_count: int) -> datetime | None:
    """Return when to try again after `attempt_count` attempts, or None if `delays` is used up."""
    if attempt_count > len(delays):
        return None
    return get_current_time() + delays[attempt_count - 1]


def _list_keys_at_limit(counts: Counter[KeyT], limit: int) -> list[KeyT]:
    return [key for key, count in counts.items() if count >= limit]
