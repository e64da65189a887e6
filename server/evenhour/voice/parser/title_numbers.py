"""Context that identifies a number as part of the title rather than a clock time."""

from evenhour.voice.parser.number_words import CARDINAL
from evenhour.voice.parser.patterns import FUNCTION_WORD, compile_pattern, join_word_list

_LABEL_NOUN = join_word_list(
    """chapter, page, section, part, unit, module, problem, question, verse, psalm, volume, episode,
    season, level, step, phase, grade, version, room, suite, floor, building, apartment, flat, gate,
    terminal, platform, table, court, route, highway, line, number, ticket, issue, invoice, size"""
)
# These nouns are also tasks: "lecture 11" is a label, and "lecture 11 to 1" is a time range.
_ACTIVITY_NOUN = join_word_list("lesson, lecture, exercise, sprint, track, week, day")
_LABEL_VALUE = rf"(?:\d{{1,6}}(?:\.\d{{1,3}})?|{CARDINAL})"
_COUNTED_NOUN = join_word_list(
    """people, persons?, guests?, kids, friends, dollars?, bucks, euros?, pounds?, percent, worth,
    degrees, miles?, km, k, kilomet(?:er|re)s?, met(?:er|re)s?, laps?, reps?, sets?, steps, pages?,
    chapters?, words, kg, kilos?, grams?, mg, lit(?:er|re)s?, times, days?, weeks?, months?,
    years?, hours?, minutes?, seconds?, things?, items?, thousand, million, dozen, of,
    on (?:one|1)"""
)
_STREET_NOUN = join_word_list(
    """street, st, avenue, ave, road, rd, boulevard, blvd, lane, drive, way, place, plaza, square,
    court, parkway, highway, terrace, broadway"""
)

# "Chapter 4" and "pages 10 to 12", but not the time in "leg day 6 pm".
LABELLED_NUMBER = (
    rf"(?:(?:{_LABEL_NOUN}s?|{_ACTIVITY_NOUN}s) {_LABEL_VALUE}"
    rf"(?:(?: to | and | through |-){_LABEL_VALUE})?"
    rf"|{_ACTIVITY_NOUN} {CARDINAL}(?! to | till? | until |-))"
    r"(?! ?(?:[ap]m|o'clock|thirty|fifteen)\b)"
)

_QUANTITY_SUFFIX = compile_pattern(rf" {_COUNTED_NOUN}\b")
_ADDRESS_SUFFIX = compile_pattern(
    rf"(?: (?!{FUNCTION_WORD} )[\w'-]{{1,20}}){{1,3}} {_STREET_NOUN}\b| broadway\b"
)
# "Five Guys" and "128 El Cerrito", but not "at 5 Sam arrives" or "at Five I leave".
_NUMBER_IN_PROPER_NAME = compile_pattern(r"(?-i:(?:[A-Z][a-z]+|[1-9]\d{2,3}) [A-Z][a-z])")


def starts_with_proper_name(text_from_number: str) -> bool:
    return _NUMBER_IN_PROPER_NAME.match(text_from_number) is not None


def starts_with_counted_noun(following_text: str) -> bool:
    return _QUANTITY_SUFFIX.match(following_text) is not None


def starts_with_street_name(following_text: str) -> bool:
    return _ADDRESS_SUFFIX.match(following_text) is not None
