import pytest

from tests.voice.parser.factories import create_draft, format_start_time


@pytest.mark.parametrize(
    ("transcript", "expected_time"),
    [
        ("Dentist at 2:15 p.m.", "14:15"),
        ("Dentist 6pm", "18:00"),
        ("Dentist at 6 A.M.", "06:00"),
        ("Dentist 18:00", "18:00"),
        ("Dentist at 06:40", "06:40"),
        ("7.30 dentist", "07:30"),
        ("Tomorrow 9 dentist", "09:00"),
        ("Friday, 4, tennis", "16:00"),
        ("Dentist at 630 am", "06:30"),
        ("Dentist at 0930", "09:30"),
        ("Dentist at 9 15", "09:15"),
        ("Dentist at 10ish", "10:00"),
        ("Backup at 12 am", "00:00"),
        ("Lunch at 12 pm", "12:00"),
    ],
)
def test_parses_digit_notations(transcript, expected_time):
    assert format_start_time(create_draft(transcript)) == expected_time


@pytest.mark.parametrize(
    ("transcript", "expected_time"),
    [
        ("Dentist two thirty", "14:30"),
        ("Dentist at seven oh five", "07:05"),
        ("Dentist at eleven forty-five", "11:45"),
        ("Dentist seven o'clock", "07:00"),
        ("Dentist at eighteen hundred hours", "18:00"),
        ("Dentist at two-fifteen", "14:15"),
        ("Dentist at noon", "12:00"),
        ("Backup at midnight", "00:00"),
    ],
)
def test_parses_number_words(transcript, expected_time):
    assert format_start_time(create_draft(transcript)) == expected_time


@pytest.mark.parametrize(
    ("transcript", "expected_time"),
    [
        ("Dentist half past 4", "16:30"),
        ("Dentist at half six", "18:30"),
        ("Dentist at quarter to six in the evening", "17:45"),
        ("Dentist at a quarter to 12 pm", "11:45"),
        ("Dentist at ten minutes past nine", "09:10"),
        ("Dentist at twenty-five to nine", "08:35"),
        ("Ten to six, dentist", "17:50"),
    ],
)
def test_parses_offsets_from_the_hour(transcript, expected_time):
    assert format_start_time(create_draft(transcript)) == expected_time


@pytest.mark.parametrize(
    ("transcript", "expected_time"),
    [
        ("Dentist at 7", "07:00"),
        ("Dentist at 12", "12:00"),
        ("Dentist at 1", "13:00"),
        ("Dentist at 6:59", "18:59"),
    ],
)
def test_resolves_an_hour_without_context_between_0700_and_1859(transcript, expected_time):
    assert format_start_time(create_draft(transcript)) == expected_time


@pytest.mark.parametrize(
    ("transcript", "expected_time"),
    [
        ("Swim at 6 in the morning", "06:00"),
        ("Swim tomorrow morning at 6", "06:00"),
        ("Swim at 6 tomorrow morning", "06:00"),
        ("Morning swim at 6", "06:00"),
        ("Swim this evening around 8", "20:00"),
        ("Swim tonight at 9", "21:00"),
        ("Feed the baby at 2 at night", "02:00"),
    ],
)
def test_resolves_an_hour_from_a_day_period(transcript, expected_time):
    assert format_start_time(create_draft(transcript)) == expected_time


@pytest.mark.parametrize(
    ("transcript", "expected_time"),
    [
        ("Wake up at 5:30", "05:30"),
        ("Dinner at 8", "20:00"),
        ("Dinner at 8 with the morning crew", "20:00"),
        ("Go to bed at 11", "23:00"),
    ],
)
def test_resolves_an_hour_from_the_activity(transcript, expected_time):
    assert format_start_time(create_draft(transcript)) == expected_time


@pytest.mark.parametrize(
    ("transcript", "expected_time"),
    [
        ("Catch the 6:15 train, leave at 5:45 pm", "17:45"),
        ("Viewing at 42 Baker Street at 5", "17:00"),
        ("Book a table for 6 at 8 pm", "20:00"),
        ("Call 555-1234 at 2", "14:00"),
        ("Go to 7-Eleven at 9", "09:00"),
    ],
)
def test_selects_the_start_among_several_numbers(transcript, expected_time):
    assert format_start_time(create_draft(transcript)) == expected_time


@pytest.mark.parametrize(
    ("transcript", "expected_time"),
    [
        ("Call the bank at 3, no wait, make it 4", "16:00"),
        ("Call the bank at 9 am, sorry, at 10 am", "10:00"),
    ],
)
def test_uses_the_corrected_time(transcript, expected_time):
    assert format_start_time(create_draft(transcript)) == expected_time


@pytest.mark.parametrize(
    "transcript", ["Call at 9. Make it 15 minutes.", "Call at 9, actually two hours"]
)
def test_duration_does_not_correct_the_time(transcript):
    assert format_start_time(create_draft(transcript)) == "09:00"


@pytest.mark.parametrize(
    ("transcript", "expected_time"),
    [
        ("Stretch in 20 minutes", "09:30"),
        ("Stretch in half an hour", "09:40"),
        ("Stretch two hours from now", "11:10"),
        ("Set a reminder for ten minutes to stretch", "09:20"),
        ("Stretch right now", "09:10"),
    ],
)
def test_adds_a_relative_start_to_the_reference_time(transcript, expected_time):
    assert format_start_time(create_draft(transcript)) == expected_time


@pytest.mark.parametrize(
    "transcript",
    [
        "Read chapter 4",
        "Read chapter 4 tomorrow morning",
        "Meet in room 12",
        "Viewing at 12 Baker Street",
        "Dinner for four",
        "Dinner at Five Guys",
        "Look at 3 apartments",
        "Walk 2.25 miles",
        "Release version 2.10",
        "Go to 7-Eleven",
        "Pay $7.30",
        "Work until 5",
        "Pack two hours before the flight",
        "Run at 25:00",
        "Tomorrow five thousand steps",
        "Tomorrow 10 push-ups",
        "Tomorrow one load of laundry",
    ],
)
def test_returns_no_start_when_none_is_spoken(transcript):
    assert create_draft(transcript).start_minute is None
