import asyncio
import contextvars
from collections.abc import Awaitable, Callable, Sequence
from contextlib import suppress
from typing import Generic, TypeVar

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")
Processor = Callable[[Sequence[ItemT]], Awaitable[ResultT]]

# Enough batches to use the processor while others wait for PostgreSQL.
MAX_CONCURRENT_BATCHES = 3
MAX_BATCH_SIZE = 50


class Batcher(Generic[ItemT, ResultT]):
    """Passes the items that arrive while `process` is busy to its next call, as one batch.

    No item waits for a batch to fill. If `process` raises, each item of that batch is passed to
    `retry` alone, in its submitter's task, where it neither fails nor delays the others.
    """

    def __init__(
        self, process: Processor[ItemT, ResultT], retry: Processor[ItemT, ResultT]
    ) -> None:
        self._process = process
        self._retry = retry
        self._waiting: list[tuple[ItemT, asyncio.Future[ResultT]]] = []
        self._tasks: list[asyncio.Task[None]] = []

    async def submit_item(self, item: ItemT) -> ResultT:
        """Return the result of the batch that included `item`."""
        result: asyncio.Future[ResultT] = asyncio.get_running_loop().create_future()
        self._waiting.append((item, result))
        self._tasks = [task for task in self._tasks if not task.done()]
        if len(self._tasks) < MAX_CONCURRENT_BATCHES:
            # An empty context keeps this request's id out of the other items' log records.
            task = asyncio.create_task(self._process_waiting(), context=contextvars.Context())
            self._tasks.append(task)
        with suppress(Exception):
            # Without the shield, a cancelled submitter would cancel a future that the batch sets.
            return await asyncio.shield(result)
        return await self._retry([item])

    async def _process_waiting(self) -> None:
        while self._waiting:
            batch, self._waiting = self._waiting[:MAX_BATCH_SIZE], self._waiting[MAX_BATCH_SIZE:]
            try:
                value = await self._process([item for item, _ in batch])
            except Exception as error:
                for _, result in batch:
                    result.set_exception(error)
            else:
                for _, result in batch:
                    result.set_result(value)
