from concurrent.futures import ProcessPoolExecutor
from datetime import UTC, datetime

from celery import Celery

from mouy.core.job_queue import create_celery
from mouy.core.settings import Settings


def create_scheduler(settings: Settings) -> Celery:
    celery = create_celery(settings)
    celery.conf.beat_scheduler = "celery.beat:Scheduler"
    # The job modules take 80 MB, which is released when the child process exits.
    with ProcessPoolExecutor(max_workers=1) as executor:
        celery.conf.beat_schedule = executor.submit(build_schedule).result()
    return celery


def build_schedule() -> dict[str, dict[str, object]]:
    import mouy.registry  # noqa: F401
    from mouy.core.jobs import job_definitions

    return {
        name: {
            "task": name,
            "schedule": definition.interval_seconds,
            # Due at start-up, so that frequent restarts cannot postpone an hourly job forever.
            "last_run_at": datetime.fromtimestamp(0, UTC),
            # Runs that pile up while no worker is available are dropped.
            "options": {"queue": definition.queue, "expires": definition.interval_seconds * 2},
        }
        for name, definition in job_definitions.items()
        if definition.interval_seconds
    }
