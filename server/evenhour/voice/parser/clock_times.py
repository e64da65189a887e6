"""The grammar of one clock time, such as "2:15 pm", "two thirty" or "quarter to six"."""

import re
from dataclasses import dataclass
from enum import IntEnum

from evenhour.task_limits import MINUTES_PER_DAY, MINUTES_PER_HOUR
from evenhour.voice.parser.day_periods import DAY_PERIOD, get_period_window_start
from evenhour.voice.parser.number_words import (
    CARDINAL,
    TWO_DIGIT_WORDS,
    UNIT_WORD,
    ZERO_WORD,
    parse_number,
)
from evenhour.voice.parser.patterns import compile_pattern

HOURS_PER_HALF_DAY = 12
MINUTES_PER_HALF_DAY = 720
_HOURS_PER_DAY = 24


class Confidence(IntEnum):
    """The evidence, from its form alone, that a phrase is a clock time."""

    LOW = 0  # "7", "730"
    MEDIUM = 1  # "7:30", "7.30", "seven thirty"
    HIGH = 2  # "7 pm", "seven o'clock", "half past seven", "7 in the evening", "noon"


@dataclass(frozen=True, slots=True)
class ClockTime:
    """`minute` is a minute of the day, or 12 hours away from it when `is_ambiguous`."""

    minute: int
    is_ambiguous: bool
    confidence: Confidence

    def resolve_minute(self, window_start: int) -> int:
        """Return the minute of the day; if ambiguous, the first at or after `window_start`."""
        if not self.is_ambiguous:
            return self.minute
        offset = (self.minute - window_start) % MINUTES_PER_HALF_DAY
        return (window_start + offset) % MINUTES_PER_DAY


_NAMED_HOURS = {"noon": 12, "midday": 12, "midnight": 0}
_FRACTION_MINUTES = {"half": 30, "quarter": 15}

_HOUR = rf"(?:(?:oh|zero) {UNIT_WORD}|{CARDINAL})"
_NAMED_HOUR = r"(?:(?:12|twelve)(?::00| o'clock)? )?(?P<named_hour>noon|midday|midnight)"
_OFFSET = (
    r"(?:(?:a )?(?P<fraction>half|quarter)"
    rf"|(?P<offset>{CARDINAL}(?= min| past)|5|10|20|25|five|ten|twenty(?:[ -]five)?)"
    r"(?: min(?:ute)?s?)?)"
    r"[ -](?:past|after|(?P<before>to|till?|before))[ -]"
    r"|(?P<short_half>half) "
)
# "7-30" is a time only when its minutes cannot be the end hour of a range, as in "7-10".
_MINUTES = (
    r"[:.h](?P<digit_minutes>[0-5]\d)"
    rf"|(?: |(?<=[a-z])-|-(?=[3-5]))(?P<spoken_minutes>[0-5]\d|{ZERO_WORD}[ -](?:{UNIT_WORD}|\d)"
    rf"|{TWO_DIGIT_WORDS})"
    r"| hundred"
)
_SUFFIXES = (
    r"(?P<military>(?:(?<=\d{4})|(?<=:\d\d)|(?<=hundred)) ?(?:hours|hrs))?"
    r"(?P<oclock> ?o'clock)?(?: ?(?P<meridiem>[ap]m))?"
    r"(?:[ -]?ish| sharp)?"
    rf"(?:,? (?:in the|at|this|(?=tonight)) ?(?P<period>{DAY_PERIOD}))?"
)
_CLOCK_TIME = compile_pattern(
    rf"(?:{_OFFSET})?"
    rf"(?:{_NAMED_HOUR}|(?P<compact>[012]?\d[0-5]\d)|(?P<hour>{_HOUR})(?:{_MINUTES})?)"
    rf"{_SUFFIXES}"
)

# The grammar without group names, so that one pattern can contain it more than once.
CLOCK_TIME = re.sub(r"\?P<\w+>", "?:", _CLOCK_TIME.pattern)


def parse_clock_time(phrase: str) -> ClockTime | None:
    """Parse `phrase`. Return None unless it matches `CLOCK_TIME` with values in range."""
    match = _CLOCK_TIME.fullmatch(phrase)
    if match is None:
        return None
    hour, minutes = _parse_hour_and_minutes(match)
    offset_minutes = _parse_offset_minutes(match)
    if hour > _HOURS_PER_DAY or max(minutes, abs(offset_minutes)) >= MINUTES_PER_HOUR:
        return None

    is_ambiguous = 1 <= hour <= HOURS_PER_HALF_DAY and not match["named_hour"]
    if is_ambiguous and match["meridiem"]:
        is_pm = match["meridiem"].lower() == "pm"
        hour = hour % HOURS_PER_HALF_DAY + (HOURS_PER_HALF_DAY if is_pm else 0)
        is_ambiguous = False

    minute = (hour * MINUTES_PER_HOUR + minutes + offset_minutes) % MINUTES_PER_DAY
    confidence = _rate_confidence(match)
    if match["period"]:
        window_start = get_period_window_start(match["period"])
        minute = ClockTime(minute, is_ambiguous, confidence).resolve_minute(window_start)
        is_ambiguous = False
    return ClockTime(minute, is_ambiguous and not _has_24_hour_notation(match), confidence)


def _parse_hour_and_minutes(match: re.Match[str]) -> tuple[int, int]:
    if match["named_hour"]:
        return _NAMED_HOURS[match["named_hour"].lower()], 0
    if match["compact"]:
        return divmod(int(match["compact"]), 100)
    minutes_phrase = match["digit_minutes"] or match["spoken_minutes"] or "0"
    return parse_number(match["hour"]), parse_number(minutes_phrase)


def _parse_offset_minutes(match: re.Match[str]) -> int:
    fraction = match["fraction"] or match["short_half"]
    minutes = (
        _FRACTION_MINUTES[fraction.lower()] if fraction else parse_number(match["offset"] or "0")
    )
    return -minutes if match["before"] else minutes


def _has_24_hour_notation(match: re.Match[str]) -> bool:
    has_leading_zero = match[0].lower().startswith(("0", "oh ", "zero "))
    return has_leading_zero or bool(match["military"])


def _rate_confidence(match: re.Match[str]) -> Confidence:
    conclusive_groups = ("meridiem", "oclock", "period", "named_hour", "fraction", "offset")
    if any(match.group(*conclusive_groups)):
        return Confidence.HIGH
    if any(match.group("digit_minutes", "spoken_minutes", "short_half", "military")):
        return Confidence.MEDIUM
    return Confidence.LOW
