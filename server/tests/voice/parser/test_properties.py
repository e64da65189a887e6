from datetime import date, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from evenhour.voice.parser.normalization import MAX_TRANSCRIPT_LENGTH
from tests.voice.parser.factories import create_draft

PROPERTY_SETTINGS = settings(derandomize=True, max_examples=200, deadline=None, database=None)
GRAMMAR_WORDS = """
    at from to until between and for in on the a an of next this half quarter past hour hours
    minutes days months now am p.m. o'clock noon midnight morning tonight tomorrow Friday May
    February 31st first oh one five twelve twenty thirty hundred 0 7 12 24 99 730 2400 7:30 7.30
    2027-13-40 - , . no remind me add called chapter my calendar \u017fix f\u0131ve \x00
"""

transcripts = st.text() | st.lists(st.sampled_from(GRAMMAR_WORDS.split())).map(" ".join)
titles = st.sampled_from(["Water the plants", "Read chapter 4", "Meeting in room 12", "Run 5k"])


@PROPERTY_SETTINGS
@given(transcripts, st.datetimes())
def test_every_transcript_yields_fields_within_their_limits(transcript, reference_time):
    draft = create_draft(transcript, reference_time)

    assert len(draft.title) <= 80
    assert draft.start_minute is None or 0 <= draft.start_minute <= 1439
    assert 5 <= draft.duration_minutes <= 1440


@PROPERTY_SETTINGS
@given(transcripts)
def test_title_has_no_placeholder_or_surrounding_whitespace(transcript):
    title = create_draft(transcript).title

    assert title == title.replace("\x00", "").strip()


@PROPERTY_SETTINGS
@given(titles, st.times(), st.sampled_from(["%I:%M %p", "%I.%M%p", "%H%M hours"]))
def test_formatted_time_round_trips(title, start_time, time_format):
    draft = create_draft(f"{title} at {start_time.strftime(time_format)}")

    assert (draft.title, draft.start_minute) == (title, start_time.hour * 60 + start_time.minute)


@PROPERTY_SETTINGS
@given(titles, st.integers(5, 1440))
def test_formatted_duration_round_trips(title, duration_minutes):
    draft = create_draft(f"{title} for {duration_minutes} minutes")

    assert (draft.title, draft.duration_minutes) == (title, duration_minutes)


@PROPERTY_SETTINGS
@given(titles, st.dates(date(2027, 1, 13), date(2028, 1, 12)))
def test_formatted_date_round_trips(title, task_date):
    draft = create_draft(f"{title} on {task_date:%A, %B} {task_date.day}")

    assert (draft.title, draft.date) == (title, task_date)


@pytest.mark.parametrize("transcript", ["Swim tomorrow", "Swim in two hours"])
def test_returns_no_date_beyond_the_supported_range(transcript):
    assert create_draft(transcript, datetime.max).date is None


def test_ignores_text_beyond_the_length_limit():
    draft = create_draft("Swim".ljust(MAX_TRANSCRIPT_LENGTH) + "at 5 pm")

    assert (draft.title, draft.start_minute) == ("Swim", None)
