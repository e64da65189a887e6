"""Cardinal numbers below 100 and ordinal numbers below 40, as digits or words.

Numbers are matched in their original spelling, because converting them first would also
change titles such as "one on one" and "first aid".
"""

import re

from evenhour.voice.parser.patterns import join_alternatives


def _assign_values(word_list: str, first_value: int, step: int = 1) -> dict[str, int]:
    return {word: first_value + index * step for index, word in enumerate(word_list.split())}


_UNITS = _assign_values("one two three four five six seven eight nine", 1)
_TEENS = _assign_values(
    "ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen", 10
)
_TENS = _assign_values("twenty thirty forty fifty sixty seventy eighty ninety", 20, step=10)
_ORDINAL_UNITS = _assign_values("first second third fourth fifth sixth seventh eighth ninth", 1)
_LARGER_ORDINALS = _assign_values(
    "tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth "
    "nineteenth twentieth",
    10,
) | {"thirtieth": 30}
_ZEROS = {"zero": 0, "oh": 0, "o": 0}
_ARTICLES = {"a": 1, "an": 1}
_WORD_VALUES = _ZEROS | _ARTICLES | _UNITS | _TEENS | _TENS | _ORDINAL_UNITS | _LARGER_ORDINALS

ZERO_WORD = join_alternatives(_ZEROS)
UNIT_WORD = join_alternatives(_UNITS)
TWO_DIGIT_WORDS = rf"(?:{join_alternatives(_TENS)}(?:[ -]{UNIT_WORD})?|{join_alternatives(_TEENS)})"
CARDINAL = rf"(?:\d{{1,2}}|{TWO_DIGIT_WORDS}|{UNIT_WORD})"
ORDINAL = (
    r"(?:\d{1,2}(?:st|nd|rd|th)"
    rf"|(?:(?:twenty|thirty)[ -])?{join_alternatives(_ORDINAL_UNITS)}"
    rf"|{join_alternatives(_LARGER_ORDINALS)})"
)


def parse_number(phrase: str) -> int:
    """Return the value of `phrase`: digits, number words, or the article "a" or "an"."""
    if digits := re.search(r"\d+", phrase):
        return int(digits[0])
    return sum(_WORD_VALUES[word] for word in re.split("[ -]", phrase.lower()))
