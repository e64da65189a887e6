from datetime import date, datetime

import pytest

from tests.voice.parser.factories import create_draft


@pytest.mark.parametrize(
    ("transcript", "expected_date"),
    [
        ("Swim today", date(2027, 1, 13)),
        ("Swim this evening", date(2027, 1, 13)),
        ("Swim tomorrow", date(2027, 1, 14)),
        ("Swim the day after tomorrow", date(2027, 1, 15)),
        ("Swim in three days", date(2027, 1, 16)),
        ("Swim two weeks from now", date(2027, 1, 27)),
        ("Swim a week from Friday", date(2027, 1, 22)),
        ("Swim in a month", date(2027, 2, 13)),
        ("Swim this weekend", date(2027, 1, 16)),
        ("Swim next week", date(2027, 1, 18)),
        ("Swim at the end of the month", date(2027, 1, 31)),
    ],
)
def test_resolves_a_relative_date(transcript, expected_date):
    assert create_draft(transcript).date == expected_date


@pytest.mark.parametrize(
    ("transcript", "expected_date"),
    [
        ("Swim on Friday", date(2027, 1, 15)),
        ("Swim on Wednesday", date(2027, 1, 20)),
        ("Swim this Wednesday", date(2027, 1, 13)),
        ("Swim next Friday", date(2027, 1, 22)),
        ("Swim Tuesday next week", date(2027, 1, 19)),
        ("Swim every Monday", date(2027, 1, 18)),
        ("Swim on Monday, sorry, Tuesday", date(2027, 1, 19)),
    ],
)
def test_resolves_a_weekday(transcript, expected_date):
    assert create_draft(transcript).date == expected_date


@pytest.mark.parametrize(
    ("transcript", "expected_date"),
    [
        ("Swim Fri. 3 p.m.", date(2027, 1, 15)),
        ("Swim at 7:30 on sat.", date(2027, 1, 16)),
        ("Swim next Thurs", date(2027, 1, 21)),
        ("Tues 8am swim", date(2027, 1, 19)),
        ("Swim Sun morning", date(2027, 1, 17)),
        ("Swim Mon, Feb 1", date(2027, 2, 1)),
    ],
)
def test_resolves_an_abbreviated_weekday(transcript, expected_date):
    draft = create_draft(transcript)

    assert (draft.title, draft.date) == ("Swim", expected_date)


@pytest.mark.parametrize(
    "transcript",
    ["Work on SAT at 9", "Get some sun at 3", "Put on sun cream", "Lunch with Thu at 1"],
)
def test_ignores_a_word_that_resembles_an_abbreviated_weekday(transcript):
    assert create_draft(transcript).date is None


@pytest.mark.parametrize(
    ("transcript", "expected_date"),
    [
        ("Swim on March 3rd", date(2027, 3, 3)),
        ("Swim on the twenty-first of May", date(2027, 5, 21)),
        ("Swim on 4 February at 3", date(2027, 2, 4)),
        ("Swim on the fourth October ten thirty am", date(2027, 10, 4)),
        ("Swim on June 1, 2029", date(2029, 6, 1)),
        ("Swim on June first two thousand and twenty-nine", date(2029, 6, 1)),
        ("Swim on 2027-04-09", date(2027, 4, 9)),
        ("Swim on the 20th", date(2027, 1, 20)),
    ],
)
def test_resolves_an_absolute_date(transcript, expected_date):
    assert create_draft(transcript).date == expected_date


@pytest.mark.parametrize(
    ("transcript", "expected_date"),
    [
        ("Swim on January 2nd", date(2028, 1, 2)),
        ("Swim on the 5th", date(2027, 2, 5)),
    ],
)
def test_moves_a_past_date_to_its_next_occurrence(transcript, expected_date):
    assert create_draft(transcript).date == expected_date


@pytest.mark.parametrize(
    ("transcript", "expected_date"),
    [
        ("Submit the essay tonight at midnight", date(2027, 1, 14)),
        ("Taxi Friday night at 1", date(2027, 1, 16)),
    ],
)
def test_assigns_the_hours_after_midnight_to_the_following_date(transcript, expected_date):
    assert create_draft(transcript).date == expected_date


@pytest.mark.parametrize(
    "transcript",
    [
        "Swim at 5",
        "Meet on the 3rd floor",
        "Call May at 5",
        "Meet June 5 pm",
        "Prepare for Monday's exam",
        "Swim on February 30th",
    ],
)
def test_returns_no_date_when_none_is_spoken(transcript):
    assert create_draft(transcript).date is None


def test_skips_a_month_that_lacks_the_spoken_day():
    draft = create_draft("Pay rent on the 30th", datetime(2027, 2, 10, 9, 0))

    assert draft.date == date(2027, 3, 30)


def test_relative_start_crosses_midnight():
    draft = create_draft("Stretch in 20 minutes", datetime(2027, 12, 31, 23, 50))

    assert (draft.date, draft.start_minute) == (date(2028, 1, 1), 10)
