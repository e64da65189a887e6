"""The parser's result type and the limits of its fields."""

import datetime
from dataclasses import dataclass

from evenhour.task_category import TaskCategory

MINUTES_PER_HOUR = 60
MINUTES_PER_DAY = 1440
MAX_TITLE_LENGTH = 80
MIN_DURATION_MINUTES = 5
DEFAULT_DURATION_MINUTES = 30


@dataclass(frozen=True, slots=True)
class TaskDraft:
    """A task for the user to confirm. `date` and `start_minute` are None when not spoken."""

    title: str
    category: TaskCategory
    date: datetime.date | None
    start_minute: int | None
    duration_minutes: int
