"""Context that identifies a number as part of the title rather than a clock time."""

from evenhour.voice.parser.number_words import CARDINAL
from evenhour.voice.parser.patterns import compile_pattern, join_word_list

_LABEL_NOUN = join_word_list(
    """chapter, page, section, part, unit, module, lesson, lecture, exercise, problem, question,
    verse, psalm, volume, episode, season, level, step, phase, sprint, week, day, grade, version,
    room, suite, floor, building, apartment, flat, gate, terminal, platform, track, table, court,
    route, highway, line, number, ticket, issue, invoice, size, python"""
)
_LABEL_VALUE = rf"(?:\d{{1,6}}(?:\.\d{{1,3}})?|{CARDINAL})"
_COUNTED_NOUN = join_word_list(
    """people, persons?, guests?, kids, friends, dollars?, bucks, euros?, pounds?, percent,
    degrees, miles?, km, k, kilomet(?:er|re)s?, met(?:er|re)s?, laps?, reps?, sets?, steps, pages?,
    chapters?, words, kg, kilos?, grams?, mg, lit(?:er|re)s?, times, days?, weeks?, months?,
    years?, minutes?, seconds?, things?, items?, of, on (?:one|1)"""
)
_STREET_NOUN = join_word_list(
    """street, st, plz, avenue, ave, road, rd, boulevard, blvd, lane, drive, way, place, plaza, square,
    court, parkway, highway, terrace, broadway"""
)
_FUNCTION_WORD = join_word_list("at, on, in, to, for, with, and, the, a, my, go, then")

# "Chapter 4" and "pages 10 to 12", but not the time in "leg day 6 pm".
LABELLED_NUMBER = (
    rf"{_LABEL_NOUN}s? {_LABEL_VALUE}(?:(?: to | and | through |-){_LABEL_VALUE})?"
    r"(?! ?(?:[ap]m|o'clock|thirty|fifteen)\b)"
)

_QUANTITY_SUFFIX = compile_pattern(rf" {_COUNTED_NOUN}\b")
_ADDRESS_SUFFIX = compile_pattern(
    rf"(?: (?!{_FUNCTION_WORD} )[\w'-]{{1,20}}){{1,3}} {_STREET_NOUN}\b| broadway\b"
)


def starts_with_counted_noun(following_text: str) -> bool:
    return _QUANTITY_SUFFIX.match(following_text) is not None


def starts_with_street_name(following_text: str) -> bool:
    return _ADDRESS_SUFFIX.match(following_text) is not None
