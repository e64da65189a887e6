"""The order in which the extractors consume a transcript."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from evenhour.task_limits import MIN_DURATION_MINUTES, MINUTES_PER_DAY, MINUTES_PER_HOUR
from evenhour.voice.parser.categories import classify_title, extract_stated_category
from evenhour.voice.parser.corrections import apply_corrections
from evenhour.voice.parser.dates import extract_date
from evenhour.voice.parser.day_periods import infer_window_start, remove_day_periods
from evenhour.voice.parser.draft import DEFAULT_DURATION_MINUTES, TaskDraft
from evenhour.voice.parser.durations import extract_duration_minutes, extract_relative_start
from evenhour.voice.parser.normalization import normalize_transcript
from evenhour.voice.parser.patterns import Extraction, compile_phrase
from evenhour.voice.parser.start_times import extract_start_minute
from evenhour.voice.parser.time_ranges import extract_minutes_until_end, extract_time_range
from evenhour.voice.parser.titles import build_title

_NIGHT_END_MINUTE = 5 * MINUTES_PER_HOUR
_NIGHT_OF_DATE = compile_phrase(r"tonight|midnight|(?:tomorrow|[a-z]{3,6}day) night")


@dataclass(frozen=True, slots=True)
class _Timing:
    date: date | None
    start_minute: int | None
    duration_minutes: int | None


def parse_task_draft(transcript: str, reference_time: datetime) -> TaskDraft:
    """Convert an English `transcript` to a draft. Every string yields a draft.

    `reference_time` is the speaker's local time; relative times and dates resolve against it.
    """
    timing = _extract_timing(apply_corrections(normalize_transcript(transcript)), reference_time)
    stated_category = extract_stated_category(remove_day_periods(timing.remaining_text))
    title = build_title(stated_category.remaining_text)
    return TaskDraft(
        title=title,
        category=stated_category.value or classify_title(title),
        date=timing.value.date,
        start_minute=timing.value.start_minute,
        duration_minutes=_choose_duration_minutes(timing.value),
    )


def _extract_timing(text: str, reference_time: datetime) -> Extraction[_Timing]:
    """Extract phrases with a unit or a month first, so that their numbers are not read as hours."""
    spoken_date = extract_date(text, reference_time.date())
    relative_start = extract_relative_start(spoken_date.remaining_text, reference_time)
    duration = extract_duration_minutes(relative_start.remaining_text)
    window_start = infer_window_start(duration.remaining_text)

    time_range = extract_time_range(duration.remaining_text, window_start)
    if time_range.value:
        start_minute = time_range.value.start_minute
        task_date = _adjust_date_after_midnight(spoken_date.value, start_minute, text)
        timing = _Timing(task_date, start_minute, time_range.value.duration_minutes)
        return Extraction(timing, time_range.remaining_text)

    start = extract_start_minute(duration.remaining_text, window_start)
    if start.value is not None:
        start_minute = start.value
        task_date = _adjust_date_after_midnight(spoken_date.value, start_minute, text)
    elif relative_start.value:
        start_minute = relative_start.value.hour * MINUTES_PER_HOUR + relative_start.value.minute
        task_date = spoken_date.value or relative_start.value.date()
    else:
        return Extraction(_Timing(spoken_date.value, None, duration.value), start.remaining_text)

    end = extract_minutes_until_end(start.remaining_text, start_minute)
    timing = _Timing(task_date, start_minute, end.value or duration.value)
    return Extraction(timing, end.remaining_text)


def _adjust_date_after_midnight(
    spoken_date: date | None, start_minute: int, text: str
) -> date | None:
    """Return the following date for "tonight at 1" and "Friday at midnight"."""
    if spoken_date is None or spoken_date == date.max:
        return spoken_date
    is_after_midnight = start_minute < _NIGHT_END_MINUTE and _NIGHT_OF_DATE.search(text)
    return spoken_date + timedelta(days=1) if is_after_midnight else spoken_date


def _choose_duration_minutes(timing: _Timing) -> int:
    """Clamp a spoken duration to the valid range. The default duration ends by midnight."""
    minutes = timing.duration_minutes
    if minutes is None:
        minutes = min(DEFAULT_DURATION_MINUTES, MINUTES_PER_DAY - (timing.start_minute or 0))
    return max(MIN_DURATION_MINUTES, min(minutes, MINUTES_PER_DAY))
