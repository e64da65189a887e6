"""Phrases that state an end time: "from 2 to 4", "9-11 am" and "until noon"."""

import re
from dataclasses import dataclass

from evenhour.task_limits import MINUTES_PER_DAY
from evenhour.voice.parser.clock_times import (
    CLOCK_TIME,
    MINUTES_PER_HALF_DAY,
    ClockTime,
    parse_clock_time,
)
from evenhour.voice.parser.patterns import (
    Extraction,
    compile_pattern,
    compile_phrase,
    replace_match,
)
from evenhour.voice.parser.title_numbers import LABELLED_NUMBER, starts_with_counted_noun

# A hyphen before a word does not separate two times: "two-fifteen", "7-Eleven".
_DASH = r" ?- ?(?=\d|noon|midnight)"
# The first alternative consumes ranges of pages or chapters.
_RANGE = compile_phrase(
    rf"{LABELLED_NUMBER}"
    r"|(?:(?P<preposition>from|at|for|(?P<between>between)) (?:about |around )?)?"
    rf"(?P<start>{CLOCK_TIME})(?: (?:to|until|'?till?|through|(?(between)and|thru)) |{_DASH})"
    rf"(?:about |around )?(?P<end>{CLOCK_TIME})"
)
_END_TIME = compile_phrase(
    rf"(?:until|till?|(?:end|finish)(?:s|es|ing)? at) (?:about |around )?(?P<end>{CLOCK_TIME})"
)
# "Ten to six" is 5:50, whereas "ten to eleven" and "10 to 6" are ranges unless "at" precedes.
_MINUTES_TO_HOUR = compile_pattern(
    r"(?:(?:at|for|from) )?(?:2[05]|twenty(?:[ -]five)?) to (?!2[1-4])"
    r"|at (?:five|ten) to |at 5 to (?![67])|at 10 to (?!1[12]|noon)"
    r"|(?:for )?(?:five to (?!six|seven|eight)|ten to (?!eleven|twelve|noon))"
)
_PHONE_NUMBER = compile_pattern(r"[1-9]\d\d-\d{4}")


@dataclass(frozen=True, slots=True)
class TimeRange:
    start_minute: int
    duration_minutes: int


def extract_time_range(text: str, window_start: int) -> Extraction[TimeRange | None]:
    """Extract a start and an end. If both are ambiguous, resolve the start from `window_start`."""
    for match in _RANGE.finditer(text):
        start, end = parse_clock_time(match["start"] or ""), parse_clock_time(match["end"] or "")
        if start is None or end is None or not _is_time_range_in_context(match):
            continue
        start_window = window_start if end.is_ambiguous else end.minute - MINUTES_PER_HALF_DAY
        start_minute = start.resolve_minute(start_window)
        time_range = TimeRange(start_minute, _count_minutes_until(end, start_minute))
        return Extraction(time_range, replace_match(match))
    return Extraction(None, text)


def extract_minutes_until_end(text: str, start_minute: int) -> Extraction[int | None]:
    """Extract an end time that is separate from its start, as minutes after `start_minute`."""
    match = _END_TIME.search(text)
    if match and (end := parse_clock_time(match["end"])):
        return Extraction(_count_minutes_until(end, start_minute), replace_match(match))
    return Extraction(None, text)


def _is_time_range_in_context(match: re.Match[str]) -> bool:
    following_text = match.string[match.end() :]
    is_single_time = parse_clock_time(match.string[match.start("start") : match.end()]) is not None
    if is_single_time and _MINUTES_TO_HOUR.match(match[0]):
        return False
    return not _PHONE_NUMBER.fullmatch(match[0]) and not starts_with_counted_noun(following_text)


def _count_minutes_until(end: ClockTime, start_minute: int) -> int:
    end_minute = end.resolve_minute(start_minute + 1)
    return (end_minute - start_minute) % MINUTES_PER_DAY or MINUTES_PER_DAY
