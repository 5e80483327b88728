from datetime import UTC, datetime, timedelta, timezone

# Cambodia has no daylight saving time.
CAMBODIA_TIMEZONE = timezone(timedelta(hours=7))


def get_current_time() -> datetime:
    return datetime.now(UTC)
