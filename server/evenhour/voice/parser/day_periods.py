"""Context words that select the 12-hour window of an hour spoken without am or pm."""

from evenhour.task_limits import MINUTES_PER_HOUR
from evenhour.voice.parser.patterns import (
    PLACEHOLDER,
    compile_pattern,
    compile_phrase,
    join_alternatives,
    join_word_list,
)

_DEFAULT_WINDOW_START_HOUR = 7
_PERIOD_WINDOW_START_HOURS = {
    "morning": 0,
    "afternoon": 12,
    "evening": 13,
    "night": 17,
    "tonight": 17,
}
_ACTIVITY_WINDOW_START_HOURS = {
    "breakfast, wake(?: me)? up, get up, alarm, sunrise, before (?:work|school)": 3,
    "dinner, supper, drinks, party, movies?, cinema, concert, pub, netflix, sunset": 12,
    "after (?:work|school)": 12,
    "bed, bedtime, sleep, lights out, wind down": 17,
}
_CONTEXT_WINDOW_START_HOURS = {
    compile_phrase(f"(?<!good ){join_word_list(word_list)}"): start_hour
    for word_list, start_hour in (_PERIOD_WINDOW_START_HOURS | _ACTIVITY_WINDOW_START_HOURS).items()
}

DAY_PERIOD = join_alternatives(_PERIOD_WINDOW_START_HOURS)

# Only an adverbial period is extracted: "morning run" and "movie night" are titles.
_ADVERBIAL_PERIOD = compile_pattern(
    rf"(?:\b(?:first thing |early |late |later )?(?:in the|for the|at|this|every|each) "
    rf"(?:early |late )?|(?<={PLACEHOLDER} )(?:early |late )?|\b(?:later )?(?=tonight))"
    rf"(?P<period>{DAY_PERIOD})\b(?!')"
)


def get_period_window_start(period: str) -> int:
    """Return the first minute of the 12-hour window of `period`, a match of `DAY_PERIOD`."""
    return _PERIOD_WINDOW_START_HOURS[period.lower()] * MINUTES_PER_HOUR


def infer_window_start(text: str) -> int:
    """Return the first minute of the 12-hour window that `text` implies.

    An adverbial period decides; otherwise the earliest context word does.
    """
    if match := _ADVERBIAL_PERIOD.search(text):
        return get_period_window_start(match["period"])
    indexed_start_hours = [
        (match.start(), start_hour)
        for pattern, start_hour in _CONTEXT_WINDOW_START_HOURS.items()
        if (match := pattern.search(text))
    ]
    _, start_hour = min(indexed_start_hours, default=(0, _DEFAULT_WINDOW_START_HOUR))
    return start_hour * MINUTES_PER_HOUR


def remove_day_periods(text: str) -> str:
    return _ADVERBIAL_PERIOD.sub(PLACEHOLDER, text)
