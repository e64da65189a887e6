"""Weekday names and their abbreviations."""

import re

from evenhour.voice.parser.day_periods import DAY_PERIOD
from evenhour.voice.parser.patterns import compile_pattern, join_alternatives, join_word_list

WEEKDAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
WEEKDAY_NAME = join_alternatives(WEEKDAY_NAMES)

_NAME_BY_PREFIX = {name[:3]: name.capitalize() for name in WEEKDAY_NAMES}
_ABBREVIATION = join_word_list("mon, tues?, weds?, thu, thurs?, fri, sat, sun")
# "Sat", "Sun" and "Thu" are also words and names, so both sides must have the context of a date.
_ABBREVIATED_WEEKDAY = compile_pattern(
    r"(?P<determiner>\b(?:on|next|this|every|by|coming) )?"
    r"(?(determiner)|(?<!the )(?<!with )(?<!call )(?=(?-i:[A-Z])))"
    rf"\b(?=.(?-i:[a-z]))(?P<abbreviation>{_ABBREVIATION})(?:\.(?=,| (?-i:[a-z0-9])))?"
    rf"(?=$|[.,!?]| \d| (?:at|from|for|around|the|next|noon|{DAY_PERIOD})\b)"
)


def expand_weekday_abbreviations(text: str) -> str:
    return _ABBREVIATED_WEEKDAY.sub(_expand_abbreviation, text)


def _expand_abbreviation(match: re.Match[str]) -> str:
    return (match["determiner"] or "") + _NAME_BY_PREFIX[match["abbreviation"][:3].lower()]
