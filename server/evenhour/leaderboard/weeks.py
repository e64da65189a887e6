"""ISO weeks, identified by their Monday."""

from datetime import UTC, date, datetime, timedelta

RETAINED_PAST_WEEK_COUNT = 8


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


def get_current_week_start() -> date:
    return get_week_start(datetime.now(UTC).date())


def get_oldest_retained_week_start() -> date:
    return get_current_week_start() - timedelta(weeks=RETAINED_PAST_WEEK_COUNT)


def get_latest_accepted_week_start() -> date:
    """East of UTC, the next week begins while it is still Sunday in UTC."""
    return get_current_week_start() + timedelta(weeks=1)
