"""Selection of the start time among the numbers of a transcript."""

import re

from evenhour.voice.parser.clock_times import CLOCK_TIME, ClockTime, Confidence, parse_clock_time
from evenhour.voice.parser.day_periods import DAY_PERIOD, get_period_window_start
from evenhour.voice.parser.patterns import (
    PLACEHOLDER,
    Extraction,
    compile_pattern,
    compile_phrase,
    replace_match,
)
from evenhour.voice.parser.title_numbers import (
    LABELLED_NUMBER,
    starts_with_counted_noun,
    starts_with_proper_name,
    starts_with_street_name,
)

_PREPOSITION = (
    r"(?:(?:at|for|by|from) )?(?:around|about|approximately|exactly|like)"
    r"|at|@|by|from|for|after|before|starting|time(?: is|:)?"
)
# The first two alternatives consume numbers that cannot be a start time.
_CANDIDATE = compile_phrase(
    rf"{LABELLED_NUMBER}|(?:until|till?|(?:end|finish)(?:s|es|ing)? at) {CLOCK_TIME}"
    rf"|(?:(?:(?:in|at|for|on|of|is) (?:the )?|^|(?<=[.,:{PLACEHOLDER}] ))"
    rf"(?P<period>{DAY_PERIOD}),? )?"
    rf"(?:(?P<preposition>{_PREPOSITION}) )?(?P<time>{CLOCK_TIME})"
)
_TIME_PREPOSITION = compile_pattern(r"at\b|@|.*around|starting|time")
_PREPOSITIONAL_VERB_PREFIX = compile_pattern(r"\b(?:look|looking|aim|priced) $")
_PARTY_SIZE_PREFIX = compile_pattern(
    r"\b(?:table|reservation|booking|tickets?|seats?|room|cook"
    r"|(?<!schedule )(?:breakfast|lunch|dinner)) $"
)
_TEMPORAL_PREFIX = compile_pattern(rf"(?:^|(?:{PLACEHOLDER}|\b{DAY_PERIOD}),? )$")
_CLAUSE_END = compile_pattern(
    rf"$|[.,!?]| (?:{PLACEHOLDER}|(?:please|with|to|and|for|until|till?|in the)\b)"
)
# "Tomorrow 9 dentist", but not the quantities in "tomorrow 10 lunges" and "tomorrow one load".
_HOUR_BEFORE_TITLE = compile_pattern(
    rf"(?:(?<={PLACEHOLDER} )|(?<={PLACEHOLDER}, ))(?!one )\w+ (?![\w-]*[^\Wisu]s\b)[a-z]"
)
_PLACEHOLDER_AND_PERIOD = compile_pattern(rf" {PLACEHOLDER} {DAY_PERIOD}\b")


def extract_start_minute(text: str, window_start: int) -> Extraction[int | None]:
    """Extract the most probable start. An ambiguous hour resolves from `window_start`."""
    candidates = [
        (match, clock_time)
        for match in _CANDIDATE.finditer(text)
        if (clock_time := parse_clock_time(match["time"] or ""))
        and _is_clock_time_in_context(match, clock_time)
    ]
    if not candidates:
        return Extraction(None, text)

    match, clock_time = max(candidates, key=lambda candidate: _rank_candidate(*candidate))
    if match["period"]:
        window_start = get_period_window_start(match["period"])
    return Extraction(clock_time.resolve_minute(window_start), replace_match(match))


def _rank_candidate(match: re.Match[str], clock_time: ClockTime) -> tuple[bool, bool, int]:
    """Prefer "at 7" to "the 6:15 train", and "at 7 pm" to "at 7"."""
    has_preposition = bool(match["period"]) or _has_time_preposition(match)
    is_conclusive = clock_time.confidence is Confidence.HIGH
    return (
        has_preposition and is_conclusive,
        has_preposition or is_conclusive,
        clock_time.confidence,
    )


def _has_time_preposition(match: re.Match[str]) -> bool:
    return _TIME_PREPOSITION.match(match["preposition"] or "") is not None


def _is_clock_time_in_context(match: re.Match[str], clock_time: ClockTime) -> bool:
    if clock_time.confidence is Confidence.HIGH or ":" in match["time"]:
        return True
    following_text = match.string[match.end() :]
    if starts_with_counted_noun(following_text) or starts_with_street_name(following_text):
        return False
    return clock_time.confidence is Confidence.MEDIUM or _is_bare_number_an_hour(match)


def _is_bare_number_an_hour(match: re.Match[str]) -> bool:
    preceding_text, following_text = match.string[: match.start()], match.string[match.end() :]
    if match["period"] or _PLACEHOLDER_AND_PERIOD.match(following_text):
        return True
    if _has_time_preposition(match):
        is_name = starts_with_proper_name(match.string[match.start("time") :])
        return not is_name and not _PREPOSITIONAL_VERB_PREFIX.search(preceding_text)
    if not _CLAUSE_END.match(following_text):
        return _HOUR_BEFORE_TITLE.match(match.string, match.start("time")) is not None
    if (match["preposition"] or "").lower() == "for":
        return not _PARTY_SIZE_PREFIX.search(preceding_text)
    return bool(match["preposition"] or _TEMPORAL_PREFIX.search(preceding_text))
