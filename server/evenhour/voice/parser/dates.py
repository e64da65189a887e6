"""Relative and absolute dates. Weeks start on Monday; a date without a year is never past."""

import re
from calendar import SATURDAY, monthrange
from collections.abc import Callable
from contextlib import suppress
from datetime import date, timedelta

from evenhour.voice.parser.number_words import CARDINAL, ORDINAL, TWO_DIGIT_WORDS, parse_number
from evenhour.voice.parser.patterns import (
    FUNCTION_WORD,
    PLACEHOLDER,
    Extraction,
    compile_phrase,
    join_word_list,
    replace_match,
)
from evenhour.voice.parser.weekdays import WEEKDAY_NAME, WEEKDAY_NAMES

_DateResolver = Callable[[re.Match[str], date], date]

_DAYS_PER_WEEK = 7
_MONTHS_PER_YEAR = 12
_CENTURY_START_YEAR = 2000
_MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec"
_MONTH_NUMBERS = {prefix: index + 1 for index, prefix in enumerate(_MONTH_PREFIXES.split())}
_MONTH_NAME = join_word_list(
    r"""january, february, march, april, may, june, july, august, september, october, november,
    december, (?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\.?"""
)

_WEEKDAY = rf"(?P<weekday>{WEEKDAY_NAME})"
_WEEKDAY_PREFIX = rf"(?:(?:this |next )?{WEEKDAY_NAME},? )?"
_MONTH = rf"(?P<month>{_MONTH_NAME})"
_DAY = rf"(?P<day>{ORDINAL}|{CARDINAL})(?! ?(?:[ap]m|o'clock|hours?|minutes?)\b)"
_YEAR = rf"(?:,? (?:20|twenty |two thousand (?:and )?)(?P<year>\d\d|{TWO_DIGIT_WORDS}))?"
_INTERVAL = rf"(?P<count>{CARDINAL}|a) (?P<unit>day|week|fortnight|month)s?"
# "On the 3rd at noon" is a date, and "on the 3rd floor" is not.
_DAY_BOUNDARY = rf"(?=$|[.,!?]| (?:{PLACEHOLDER}|\d|{FUNCTION_WORD}\b))"
_MORE_WEEKDAYS = rf"(?:(?:,|,? and) {WEEKDAY_NAME}s?){{0,6}}"


def _add_months(start_date: date, month_count: int) -> date:
    year_offset, month_index = divmod(start_date.month - 1 + month_count, _MONTHS_PER_YEAR)
    year, month = start_date.year + year_offset, month_index + 1
    return date(year, month, min(start_date.day, monthrange(year, month)[1]))


def _find_weekday_from(start_date: date, weekday: int) -> date:
    return start_date + timedelta(days=(weekday - start_date.weekday()) % _DAYS_PER_WEEK)


def _parse_weekday(match: re.Match[str]) -> int:
    return WEEKDAY_NAMES.index(match["weekday"].lower())


def _resolve_iso_date(match: re.Match[str], _today: date) -> date:
    return date.fromisoformat(match["iso_date"])


def _resolve_month_and_day(match: re.Match[str], today: date) -> date:
    month, day = _MONTH_NUMBERS[match["month"][:3].lower()], parse_number(match["day"])
    if match["year"]:
        return date(_CENTURY_START_YEAR + parse_number(match["year"]), month, day)
    has_passed = (month, day) < (today.month, today.day)
    return date(today.year + 1 if has_passed else today.year, month, day)


def _resolve_day_of_month(match: re.Match[str], today: date) -> date:
    day = parse_number(match["day"])
    is_next_month = day < today.day or "next month" in match[0].lower()
    month_date = _add_months(today, 1) if is_next_month else today
    if day > monthrange(month_date.year, month_date.month)[1]:
        month_date = _add_months(month_date, 1)
    return month_date.replace(day=day)


def _resolve_interval(match: re.Match[str], today: date) -> date:
    origin = extract_date(match.groupdict().get("origin") or "", today).value or today
    count, unit = parse_number(match["count"]), match["unit"].lower()
    if unit == "month":
        return _add_months(origin, count)
    return origin + timedelta(days=count * {"day": 1, "week": 7, "fortnight": 14}[unit])


def _resolve_next_week(_match: re.Match[str], today: date) -> date:
    return today + timedelta(days=_DAYS_PER_WEEK - today.weekday())


def _resolve_weekday_of_next_week(match: re.Match[str], today: date) -> date:
    return _find_weekday_from(_resolve_next_week(match, today), _parse_weekday(match))


def _resolve_weekday_from_today(match: re.Match[str], today: date) -> date:
    return _find_weekday_from(today, _parse_weekday(match))


def _resolve_weekday_after_today(match: re.Match[str], today: date) -> date:
    return _find_weekday_from(today + timedelta(days=1), _parse_weekday(match))


def _resolve_this_weekend(_match: re.Match[str], today: date) -> date:
    return today if today.weekday() >= SATURDAY else _find_weekday_from(today, SATURDAY)


def _resolve_next_weekend(match: re.Match[str], today: date) -> date:
    return _find_weekday_from(_resolve_next_week(match, today), SATURDAY)


def _resolve_next_month(_match: re.Match[str], today: date) -> date:
    return _add_months(today.replace(day=1), 1)


def _resolve_end_of_month(match: re.Match[str], today: date) -> date:
    return _resolve_next_month(match, today) - timedelta(days=1)


def _create_offset_resolver(day_count: int) -> _DateResolver:
    return lambda _match, today: today + timedelta(days=day_count)


# The first rule that matches applies, so specific phrases precede vague ones.
_RULE_SOURCES: tuple[tuple[str, _DateResolver], ...] = (
    (r"(?P<iso_date>\d{4}-\d\d-\d\d)", _resolve_iso_date),
    (
        rf"{_WEEKDAY_PREFIX}(?:the )?{_DAY}(?:(?<=st|nd|rd|th)| of) {_MONTH}{_YEAR}",
        _resolve_month_and_day,
    ),
    (rf"{_WEEKDAY_PREFIX}{_MONTH} (?:the )?{_DAY}{_YEAR}", _resolve_month_and_day),
    (rf"(?<!at ){_WEEKDAY_PREFIX}(?:the )?{_DAY} {_MONTH}{_YEAR}", _resolve_month_and_day),
    (rf"(?:the )?(?P<day>{ORDINAL}) (?:of )?(?:this|next|the|every) month", _resolve_day_of_month),
    (
        rf"(?:{_WEEKDAY_PREFIX}the|{WEEKDAY_NAME}|on) (?P<day>{ORDINAL}){_DAY_BOUNDARY}",
        _resolve_day_of_month,
    ),
    (rf"{_INTERVAL} (?:from|on) (?P<origin>now|today|tomorrow|{WEEKDAY_NAME})", _resolve_interval),
    (rf"(?:in|after) {_INTERVAL}(?:'s?)?(?: time)?", _resolve_interval),
    (r"(?:the )?day after tomorrow", _create_offset_resolver(2)),
    (r"tomorrow", _create_offset_resolver(1)),
    (r"(?:later )?today", _create_offset_resolver(0)),
    (rf"(?<!plan )(?:the )?next (?:week,? (?:on )?)?{_WEEKDAY}", _resolve_weekday_of_next_week),
    (rf"{_WEEKDAY},? (?:of )?next week", _resolve_weekday_of_next_week),
    (rf"this (?:week )?{_WEEKDAY}", _resolve_weekday_from_today),
    (rf"(?:every|each) (?:other )?{_WEEKDAY}{_MORE_WEEKDAYS}", _resolve_weekday_from_today),
    (rf"(?:on|for) {_WEEKDAY}s{_MORE_WEEKDAYS}", _resolve_weekday_from_today),
    (rf"{_WEEKDAY} (?:of )?this week", _resolve_weekday_from_today),
    (rf"(?<!last )(?:(?:this |the )?(?:up)?coming )?{_WEEKDAY}", _resolve_weekday_after_today),
    (r"(?:this|(?:at|on|over) the) weekend", _resolve_this_weekend),
    (r"next weekend", _resolve_next_weekend),
    (r"(?<!plan )next week", _resolve_next_week),
    (r"(?<!plan )next month", _resolve_next_month),
    (r"(?:at )?(?:the )?(?:end|last day) of (?:the|this) month", _resolve_end_of_month),
)
_RULES = tuple(
    (compile_phrase(rf"(?:(?:on|for|by|first thing(?: on)?|sometime) )?{source}"), resolver)
    for source, resolver in _RULE_SOURCES
)
_PERIOD_OF_TODAY = compile_phrase(r"tonight|this (?:morning|afternoon|evening)")


def extract_date(text: str, today: date) -> Extraction[date | None]:
    """Extract a date relative to `today`. A nonexistent date (30 February) stays in `text`."""
    if _PERIOD_OF_TODAY.search(text):
        # The phrase stays in the text, where it disambiguates the hour.
        return Extraction(today, text)
    for pattern, resolve_date in _RULES:
        if match := pattern.search(text):
            with suppress(ValueError, OverflowError):
                return Extraction(resolve_date(match, today), replace_match(match))
    return Extraction(None, text)
