"""The parser's result type."""

import datetime
from dataclasses import dataclass

from evenhour.task_category import TaskCategory

DEFAULT_DURATION_MINUTES = 30


@dataclass(frozen=True, slots=True)
class TaskDraft:
    """A task for the user to confirm. `date` and `start_minute` are None when not spoken."""

    title: str
    category: TaskCategory
    date: datetime.date | None
    start_minute: int | None
    duration_minutes: int
