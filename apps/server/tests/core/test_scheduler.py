from celery.beat import ScheduleEntry

from mouy.core.job_queue import create_celery
from mouy.scheduler import build_schedule


def test_hourly_job_is_due_when_the_scheduler_starts(settings):
    options = build_schedule()["auth.delete_expired_credentials"]

    is_due, _ = ScheduleEntry(app=create_celery(settings), **options).is_due()

    assert is_due
