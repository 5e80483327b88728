import asyncio
import contextvars
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass, field
from typing import Generic, TypeVar

ItemT = TypeVar("ItemT")

# Enough batches to use the processor while others wait for PostgreSQL.
MAX_CONCURRENT_BATCHES = 3
MAX_BATCH_SIZE = 50


@dataclass
class Submission(Generic[ItemT]):
    item: ItemT
    finished: asyncio.Event = field(default_factory=asyncio.Event)
    error: Exception | None = None


class Batcher(Generic[ItemT]):
    """Passes the items that arrive while `process` is busy to its next call, as one batch.

    No item waits for a batch to fill. `process` must have no effect when it raises.
    """

    def __init__(self, process: Callable[[Sequence[ItemT]], Awaitable[None]]) -> None:
        self._process = process
        self._waiting: list[Submission[ItemT]] = []
        self._tasks: list[asyncio.Task[None]] = []

    async def submit_item(self, item: ItemT) -> None:
        """Return once `item` is processed, or raise the error that it causes on its own."""
        submission = Submission(item)
        self._waiting.append(submission)
        self._tasks = [task for task in self._tasks if not task.done()]
        if len(self._tasks) < MAX_CONCURRENT_BATCHES:
            # An empty context keeps this request's id out of the other items' log records.
            task = asyncio.create_task(self._process_waiting(), context=contextvars.Context())
            self._tasks.append(task)
        await submission.finished.wait()
        if submission.error:
            raise submission.error

    async def _process_waiting(self) -> None:
        while self._waiting:
            batch, self._waiting = self._waiting[:MAX_BATCH_SIZE], self._waiting[MAX_BATCH_SIZE:]
            await self._process_batch(batch)

    async def _process_batch(self, batch: Sequence[Submission[ItemT]]) -> None:
        try:
            await self._process([submission.item for submission in batch])
        except Exception as error:
            if len(batch) == 1:
                batch[0].error = error
            else:
                await asyncio.gather(*[self._process_batch([submission]) for submission in batch])
        for submission in batch:
            submission.finished.set()
