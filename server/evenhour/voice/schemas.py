import datetime as dt
from typing import Annotated

from fastapi import UploadFile
from pydantic import AfterValidator, Field

from evenhour.schemas import Schema
from evenhour.task_category import TaskCategory


def drop_utc_offset(value: dt.datetime) -> dt.datetime:
    return value.replace(tzinfo=None)


class VoiceUpload(Schema):
    audio: Annotated[UploadFile, Field(description="M4A or WAV, at most 30 seconds.")]
    reference_time: Annotated[
        dt.datetime,
        Field(description="Local time on the phone, as in 2030-01-07T09:30. An offset is ignored."),
        AfterValidator(drop_utc_offset),
    ]


class VoiceDraft(Schema):
    """`date` and `startMinute` are null when they were not spoken."""

    title: str
    category: TaskCategory
    date: dt.date | None
    start_minute: int | None
    duration_minutes: int
