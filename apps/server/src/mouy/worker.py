import asyncio
import threading
from collections.abc import Mapping

import structlog
import uvloop
from celery import Celery

import mouy.registry  # noqa: F401
from mouy.core.context import AppContext, create_context
from mouy.core.interpreter import tune_interpreter
from mouy.core.job_queue import create_celery
from mouy.core.jobs import job_definitions, run_job
from mouy.core.settings import Settings

logger = structlog.get_logger()

# Threads only wait for the event loop, so this is the number of concurrent jobs.
CONCURRENCY = 100


def create_worker(settings: Settings) -> Celery:
    """Create a Celery app whose tasks all run on one event loop, which owns the connections."""
    celery = create_celery(settings)
    celery.conf.update(
        worker_pool="threads",
        worker_concurrency=CONCURRENCY,
        # The thread pool stalls for seconds whenever its prefetched jobs are used up.
        worker_prefetch_multiplier=16,
        worker_enable_remote_control=False,
        broker_connection_max_retries=None,
    )
    context = create_context(settings)
    loop = uvloop.new_event_loop()
    threading.Thread(target=loop.run_forever, name="jobs", daemon=True).start()

    def register_task(name: str) -> None:
        @celery.task(name=name, shared=False)
        def run_task(**arguments: object) -> None:
            asyncio.run_coroutine_threadsafe(
                _run_logged_job(context, name, arguments), loop
            ).result()

    for name in job_definitions:
        register_task(name)
    tune_interpreter()
    return celery


async def _run_logged_job(context: AppContext, name: str, arguments: Mapping[str, object]) -> None:
    structlog.contextvars.bind_contextvars(job=name)
    try:
        await run_job(context, name, arguments)
    except Exception:
        # Celery would log the exception's message, which can quote a token or a customer's text.
        logger.exception("job_failed")
