import pytest

from tests.voice.parser.factories import create_draft


@pytest.mark.parametrize(
    ("transcript", "expected_title"),
    [
        ("Remind me to call Mum at 6.", "Call Mum"),
        ("Remind me in an hour to stretch", "Stretch"),
        ("Schedule a meeting with Ana on Friday", "Meeting with Ana"),
        ("Can you add groceries to my calendar, please?", "Groceries"),
        ("Put piano practice on my calendar for 5", "Piano practice"),
        ("Um, so, tomorrow at like 4, I've got a haircut.", "Haircut"),
        ("Clean the kitchen at, um, 5", "Clean the kitchen"),
        ("Block two hours for writing", "Writing"),
        ("From 2 to 4 I'm working on the budget", "Working on the budget"),
        ("Create a task called Tax Return for Sunday", "Tax Return"),
    ],
)
def test_strips_command_phrases(transcript, expected_title):
    assert create_draft(transcript).title == expected_title


@pytest.mark.parametrize(
    ("transcript", "expected_title"),
    [
        ("Gym at 6 tomorrow morning for an hour", "Gym"),
        ("The exam is on Friday at 9", "Exam"),
        ("Lunch at noon with Priya", "Lunch with Priya"),
        ("Laundry, 4 o'clock, 45 minutes.", "Laundry"),
        ("Go for a 30-minute walk", "Go for a walk"),
        ("Take a two-hour exam", "Take an exam"),
        ("Dentist at 2 p.m. Bring the card.", "Dentist. Bring the card"),
    ],
)
def test_strips_time_phrases(transcript, expected_title):
    assert create_draft(transcript).title == expected_title


@pytest.mark.parametrize(
    ("transcript", "expected_title"),
    [
        ("Read chapter 4 at 8", "Read chapter 4"),
        ("Meeting in room 12 at two thirty", "Meeting in room 12"),
        ("Viewing at 42 Baker Street at 5", "Viewing at 42 Baker Street"),
        ("Do problems 5 to 10 at 4 pm", "Do problems 5 to 10"),
        ("One-on-one with Marco at ten", "One-on-one with Marco"),
        ("First aid course at nine", "First aid course"),
    ],
)
def test_retains_numbers_of_the_title(transcript, expected_title):
    assert create_draft(transcript).title == expected_title


@pytest.mark.parametrize(
    ("transcript", "expected_title"),
    [
        ("Put the bins out tonight", "Put the bins out"),
        ("Book club at 7", "Book club"),
        ("Block party on Saturday", "Block party"),
        ("Thank you notes at 4", "Thank you notes"),
        ("Movie night Saturday at 8", "Movie night"),
        ("Fix it at 5", "Fix it"),
        ("See Dr. Shah at 9", "See Dr. Shah"),
    ],
)
def test_retains_title_words_that_resemble_commands_or_times(transcript, expected_title):
    assert create_draft(transcript).title == expected_title


@pytest.mark.parametrize(
    ("transcript", "expected_title"),
    [
        ("call NASA", "Call NASA"),
        ("éclairs with Zoë", "Éclairs with Zoë"),
        ("iPhone backup", "iPhone backup"),
    ],
)
def test_capitalizes_only_the_first_letter(transcript, expected_title):
    assert create_draft(transcript).title == expected_title


@pytest.mark.parametrize(
    "transcript",
    [
        "...",
        "[BLANK_AUDIO]",
        "(silence)",
        "Um, uh.",
        "Thank you.",
        "Thanks for watching!",
        "Tomorrow at 3 for an hour.",
        "Remind me at 5, please.",
    ],
)
def test_returns_an_empty_title_without_a_task(transcript):
    assert create_draft(transcript).title == ""


def test_truncates_a_long_title_at_a_word_boundary():
    assert create_draft("paint " + "fences " * 20).title == "Paint" + " fences" * 10


def test_truncates_a_long_word_to_80_code_points():
    assert create_draft("𠮷" * 100).title == "𠮷" * 80
