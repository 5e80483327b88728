import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, Protocol

from celery import Celery

from mouy.core.settings import Settings

QueueName = Literal["default", "drafts"]
REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class Job:
    name: str
    queue: QueueName
    arguments: dict[str, object]
    delay_seconds: float


class JobQueue(Protocol):
    async def enqueue(self, jobs: Sequence[Job]) -> None: ...


def create_celery(settings: Settings) -> Celery:
    celery = Celery("mouy", broker=settings.redis_url)
    celery.conf.update(
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        # Without these limits, publishing blocks for over 45 s on an unresponsive Redis.
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        broker_transport_options={
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
            # Lost jobs are recovered from PostgreSQL. This saves two round trips for each job.
            "ack_emulation": False,
        },
    )
    return celery


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)

    async def enqueue(self, jobs: Sequence[Job]) -> None:
        await asyncio.to_thread(self._send_jobs, jobs)

    def _send_jobs(self, jobs: Sequence[Job]) -> None:
        for job in jobs:
            self._celery.send_task(
                job.name, kwargs=job.arguments, queue=job.queue, countdown=job.delay_seconds or None
            )
