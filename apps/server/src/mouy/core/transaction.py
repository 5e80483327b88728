from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from uuid import UUID

import structlog
from celery.exceptions import OperationalError as BrokerError
from pydantic_core import to_jsonable_python
from redis.exceptions import RedisError
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.context import AppContext
from mouy.core.job_queue import Job
from mouy.core.jobs import job_definitions
from mouy.core.schemas import Event

logger = structlog.get_logger()


@dataclass
class SideEffects:
    publications: list[tuple[str, str]] = field(default_factory=list)
    jobs: list[Job] = field(default_factory=list)


@asynccontextmanager
async def begin_transaction(context: AppContext) -> AsyncIterator[AsyncSession]:
    """Commit on exit, and only then publish the buffered events and enqueue the buffered jobs."""
    side_effects = SideEffects()
    session = AsyncSession(
        context.engine, expire_on_commit=False, info={"side_effects": side_effects}
    )
    async with session, session.begin():
        yield session
    await _dispatch_side_effects(context, side_effects)


def get_shop_topic(shop_id: UUID) -> str:
    return f"mouy:shop:{shop_id}"


def publish_payload(session: AsyncSession, topic: str, payload: str) -> None:
    session.info["side_effects"].publications.append((topic, payload))


def publish_event(session: AsyncSession, shop_id: UUID, event: Event) -> None:
    publish_payload(session, get_shop_topic(shop_id), event.model_dump_json())


def enqueue_job(
    session: AsyncSession, name: str, /, *, delay_seconds: float = 0, **arguments: object
) -> None:
    job = Job(name, job_definitions[name].queue, to_jsonable_python(arguments), delay_seconds)
    buffered_jobs = session.info["side_effects"].jobs
    if job not in buffered_jobs:
        buffered_jobs.append(job)


async def _dispatch_side_effects(context: AppContext, side_effects: SideEffects) -> None:
    # The data is committed, so a Redis failure must not fail the caller: clients catch up when
    # they reconnect, and periodic jobs find the rows that are still pending.
    try:
        if side_effects.publications:
            pipeline = context.redis.pipeline(transaction=False)
            for topic, payload in side_effects.publications:
                pipeline.publish(topic, payload)
            await pipeline.execute()
        if side_effects.jobs:
            await context.job_queue.enqueue(side_effects.jobs)
    except (RedisError, BrokerError):
        logger.warning("side_effects_not_dispatched", exc_info=True)
