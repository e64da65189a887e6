import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from evenhour.profiles.schemas import PublicProfile
from evenhour.schemas import Schema, SingleLine
from evenhour.task_category import TaskCategory
from evenhour.task_limits import MAX_TITLE_LENGTH, MIN_DURATION_MINUTES, MINUTES_PER_DAY

MAX_TASK_COUNT = 100


class SharedTask(Schema):
    title: Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH), SingleLine]
    category: TaskCategory
    start_minute: Annotated[int, Field(ge=0, le=MINUTES_PER_DAY - 1, strict=True)]
    duration_minutes: Annotated[
        int, Field(ge=MIN_DURATION_MINUTES, le=MINUTES_PER_DAY, strict=True)
    ]

    @model_validator(mode="after")
    def check_end_minute(self) -> Self:
        if self.start_minute + self.duration_minutes > MINUTES_PER_DAY:
            raise ValueError(f"startMinute + durationMinutes exceeds {MINUTES_PER_DAY}")
        return self


class PlanSubmission(Schema):
    """The client generates `id` once for each send and reuses it for retries."""

    id: UUID
    recipient_id: UUID
    date: dt.date
    tasks: Annotated[list[SharedTask], Field(min_length=1, max_length=MAX_TASK_COUNT)]


class SharedPlan(Schema):
    id: UUID
    owner: PublicProfile
    recipient: PublicProfile
    date: dt.date
    tasks: list[SharedTask]
    created_at: dt.datetime


class SharedPlanLists(Schema):
    """Each list is newest first."""

    received: list[SharedPlan]
    sent: list[SharedPlan]
