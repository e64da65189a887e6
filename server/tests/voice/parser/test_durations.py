import pytest

from tests.voice.parser.factories import create_draft, format_start_time


@pytest.mark.parametrize(
    ("transcript", "expected_minutes"),
    [
        ("Study for 45 minutes", 45),
        ("Study for twenty-five mins", 25),
        ("Study for a hundred and twenty minutes", 120),
        ("Study for an hour", 60),
        ("Study for the next hour", 60),
        ("Study for an hour and a half", 90),
        ("Study for two and a half hours", 150),
        ("Study for 2.5 hours", 150),
        ("Study for 1 hour 15 minutes", 75),
        ("Study for a quarter of an hour", 15),
        ("Study for a couple of hours", 120),
        ("Take a 15-minute break", 15),
        ("Study at 5:30 45 minutes", 45),
        ("Conference all day", 1440),
    ],
)
def test_parses_a_spoken_duration(transcript, expected_minutes):
    assert create_draft(transcript).duration_minutes == expected_minutes


@pytest.mark.parametrize(
    ("transcript", "expected_minutes"),
    [
        ("Breathe for 2 minutes", 5),
        ("Fast for 36 hours", 1440),
    ],
)
def test_clamps_a_duration_to_the_valid_range(transcript, expected_minutes):
    assert create_draft(transcript).duration_minutes == expected_minutes


@pytest.mark.parametrize(
    "transcript",
    [
        "Study at 4",
        "Study in 20 minutes",
        "Study at ten minutes past four",
        "Read pages 10 to 12",
    ],
)
def test_defaults_to_30_minutes(transcript):
    assert create_draft(transcript).duration_minutes == 30


def test_shortens_the_default_duration_to_end_at_midnight():
    assert create_draft("Lock up at 11:45 pm").duration_minutes == 15


@pytest.mark.parametrize(
    ("transcript", "expected_time", "expected_minutes"),
    [
        ("Study from 9 to 11:30", "09:00", 150),
        ("Study 7-8pm", "19:00", 60),
        ("Study 2:30-3:15", "14:30", 45),
        ("Study from 11 to 1 pm", "11:00", 120),
        ("Study between two and four", "14:00", 120),
        ("Study from nine till five", "09:00", 480),
        ("Study from five to six", "17:00", 60),
        ("Lecture 11 to 1", "11:00", 120),
        ("Shift from 10 pm to 6 am", "22:00", 480),
        ("At 2 study until half past 4", "14:00", 150),
        ("Study from now until 11", "09:10", 110),
    ],
)
def test_parses_a_time_range(transcript, expected_time, expected_minutes):
    draft = create_draft(transcript)

    assert (format_start_time(draft), draft.duration_minutes) == (expected_time, expected_minutes)
