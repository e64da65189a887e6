"""Self-corrections, such as "at 3, no wait, make it 4" and "on Monday, sorry, Tuesday"."""

from evenhour.voice.parser.clock_times import CLOCK_TIME
from evenhour.voice.parser.patterns import compile_phrase, join_word_list
from evenhour.voice.parser.weekdays import WEEKDAY_NAME

_CORRECTION_WORD = join_word_list("no, wait, sorry, actually, i mean, or rather, make (?:it|that)")
_CORRECTION = rf"(?:[,.]? {_CORRECTION_WORD}){{1,4}}[,.]? (?:at |on )?"
# "At 9, make it 15 minutes" states a duration.
_NOT_A_DURATION = r"(?!(?: five| and a half)?[ -](?:min(?:ute)?|hour|hr)s?\b)"
_CORRECTED_PHRASES = tuple(
    compile_phrase(rf"{phrase}{_CORRECTION}(?P<replacement>{phrase}){_NOT_A_DURATION}")
    for phrase in (CLOCK_TIME, rf"(?:(?:this |next )?{WEEKDAY_NAME}|today|tomorrow)")
)


def apply_corrections(text: str) -> str:
    """Replace each corrected time or day in `text` with its correction."""
    for pattern in _CORRECTED_PHRASES:
        text = pattern.sub(r"\g<replacement>", text)
    return text
