"""Unfinished work, counted in PostgreSQL because Redis can lose a job."""

from dataclasses import dataclass

from sqlalchemy import func, select

from mouy.conversations.models import Message
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.transaction import begin_transaction
from mouy.drafts.models import Draft

# Each condition matches a partial index.
BACKLOG_QUERIES = {
    "sends": select(func.count(), func.min(Message.send_due_at)).where(
        Message.send_due_at.is_not(None)
    ),
    "downloads": select(func.count(), func.min(Message.download_due_at)).where(
        Message.download_due_at.is_not(None)
    ),
    "drafts": select(func.count(), func.min(Draft.created_at)).where(Draft.status == "generating"),
}


@dataclass(frozen=True)
class Backlog:
    kind: str
    row_count: int
    # How long ago the oldest row became due.
    delay_seconds: float


async def measure_backlogs(context: AppContext) -> list[Backlog]:
    now = get_current_time()
    backlogs = []
    async with begin_transaction(context) as session:
        for kind, query in BACKLOG_QUERIES.items():
            row_count, oldest_due_at = (await session.execute(query)).one()
            delay = now - (oldest_due_at or now)
            backlogs.append(Backlog(kind, row_count, max(0, delay.total_seconds())))
    return backlogs
