"""Time spans: a task's duration ("for an hour") and its relative start ("in 20 minutes")."""

import re
from contextlib import suppress
from datetime import datetime, timedelta

from evenhour.task_limits import MINUTES_PER_DAY, MINUTES_PER_HOUR
from evenhour.voice.parser.number_words import CARDINAL, parse_number
from evenhour.voice.parser.patterns import (
    FUNCTION_WORD,
    Extraction,
    compile_pattern,
    compile_phrase,
    replace_match,
)

_IDIOM_MINUTES = {
    compile_pattern(source): minutes
    for source, minutes in (
        (r"(?:three quarters|3/4) of an hour", 45),
        (r"(?:a )?quarter(?: of an)?[ -]hour", 15),
        (r"(?:a )?half(?:[ -]an)?[ -]hour", 30),
        (r"(?:a )?couple(?: of)? hours", 120),
        (r"a few hours", 180),
        (r"(?:a few|a couple(?: of)?) minutes", 5),
        (r"(?:an )?hour and a half", 90),
    )
}
_IDIOM = "|".join(pattern.pattern for pattern in _IDIOM_MINUTES)
_MINUTE_UNIT = r"[ -]?min(?:ute)?s?"
_HOURS = (
    rf"(?P<hours>\d{{1,2}}\.\d{{1,2}}|{CARDINAL}|an?|(?<=the next )(?=hour))"
    r"(?P<leading_half>[ -]and[ -]a[ -]half| 1/2|½)?[ -]?(?:hours?|hrs?|(?<=\d)h)"
    r"(?:(?P<trailing_half> and a half)|(?P<trailing_quarter> and a quarter)"
    rf"|(?:,| and)? ?(?P<extra_minutes>{CARDINAL})(?:{_MINUTE_UNIT}|(?=[.,]|$| at )))?"
)
_MINUTES = (
    rf"(?P<one_hundred>(?:a|one) hundred (?:and )?)?(?P<minutes>\d{{1,4}}|{CARDINAL}){_MINUTE_UNIT}"
)
_SPAN = rf"(?:(?P<idiom>{_IDIOM})|{_HOURS}|{_MINUTES})"
_APPROXIMATION = r"(?:(?:about|around|roughly|approximately|like|maybe|at least|just|another) )?"

_RELATIVE_STARTS = (
    compile_phrase(rf"(?:in |for )?{_APPROXIMATION}{_SPAN} from now"),
    compile_phrase(rf"(?:in|after) {_APPROXIMATION}{_SPAN}(?:'s?)?(?: time| or so)?"),
    compile_phrase(rf"(?:(?<=reminder )|(?<=alarm ))for {_SPAN}"),
)
_IMMEDIATE_START = compile_phrase(
    r"(?:right|starting|from) now|right away|(?<!for )now(?=\.?$| for)"
)

_DURATION_PREFIX = (
    r"(?:for(?: the next)?|lasting(?: for)?|spend"
    r"|(?:(?:that|which|it|it'll) )?(?:(?:should(?:n't)?|will|won't) )?"
    r"(?:lasts?|takes?)(?: me| for)?(?: (?:more|longer) than)?"
    r"|duration(?: of| is)?)"
)
_DURATION_SUFFIX = r"(?:[ -]long| or so)?(?: of| on(?! the \d))?"
# "Ten minutes past four" is a clock time, and "ten minutes early" is a reminder offset.
_OFFSET_SUFFIX = (
    rf" (?:past|before|early|earlier|late|ago|ahead|prior|in advance|(?:to|after) {CARDINAL})\b"
)
_DURATIONS = (
    # The article of "take a 15-minute break" belongs to the title.
    compile_phrase(
        rf"(?:(?<=\ba )|(?<=\ban )){_SPAN}(?<!s)(?:[ -]long)?(?= (?!{FUNCTION_WORD} )[a-z])"
    ),
    compile_phrase(rf"{_DURATION_PREFIX} {_APPROXIMATION}{_SPAN}{_DURATION_SUFFIX}"),
    compile_phrase(rf"(?:an? )?{_APPROXIMATION}{_SPAN}(?!{_OFFSET_SUFFIX}){_DURATION_SUFFIX}"),
)
_ALL_DAY = compile_phrase(r"(?:for )?(?:all[ -]day(?: long)?|the (?:whole|entire) day)")


def extract_relative_start(text: str, reference_time: datetime) -> Extraction[datetime | None]:
    """Extract a start that is stated as an offset from `reference_time`."""
    for pattern in _RELATIVE_STARTS:
        if match := pattern.search(text):
            offset = timedelta(minutes=_parse_span_minutes(match))
            with suppress(OverflowError):
                return Extraction(reference_time + offset, replace_match(match))
    if match := _IMMEDIATE_START.search(text):
        return Extraction(reference_time, replace_match(match))
    return Extraction(None, text)


def extract_duration_minutes(text: str) -> Extraction[int | None]:
    for pattern in _DURATIONS:
        if match := pattern.search(text):
            return Extraction(_parse_span_minutes(match), replace_match(match))
    if match := _ALL_DAY.search(text):
        return Extraction(MINUTES_PER_DAY, replace_match(match))
    return Extraction(None, text)


def _parse_span_minutes(match: re.Match[str]) -> int:
    if idiom := match["idiom"]:
        return next(value for pattern, value in _IDIOM_MINUTES.items() if pattern.fullmatch(idiom))
    if match["minutes"]:
        return parse_number(match["minutes"]) + (100 if match["one_hundred"] else 0)

    hours_phrase = match["hours"] or "1"
    hours = float(hours_phrase) if "." in hours_phrase else parse_number(hours_phrase)
    if match["leading_half"] or match["trailing_half"]:
        hours += 0.5
    if match["trailing_quarter"]:
        hours += 0.25
    return round(hours * MINUTES_PER_HOUR) + parse_number(match["extra_minutes"] or "0")
