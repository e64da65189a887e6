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
        ("Let's do a code review at 3", "Code review"),
        ("Could you book me in for a swim at 8?", "Swim"),
        ("Go ahead and add a haircut at 4", "Haircut"),
        ("I'd also like to make a note to pay the gas bill", "Pay the gas bill"),
        ("The event is choir rehearsal at 6", "Choir rehearsal"),
        ("Yoga at 7, can you add that?", "Yoga"),
    ],
)
def test_strips_command_phrases(transcript, expected_title):
    assert create_draft(transcript).title == expected_title


@pytest.mark.parametrize(
    ("transcript", "expected_title"),
    [
        ("Right, um, breakfast with Dad at 9", "Breakfast with Dad"),
        ("I need to call the bank. Let's say 2 p.m.", "Call the bank"),
        ("Journaling at 9 p.m. That's all.", "Journaling"),
        ("That's great, can you add a run at 6?", "Run"),
        ("Let me think. Groceries at 5, I guess.", "Groceries"),
        ("I think I'll iron my shirts, maybe at 5, if possible.", "Iron my shirts"),
        ("Basically, I have to iron at 5, you know, for an hour, yeah?", "Iron"),
        ("Haircut at 3. Shouldn't take more than 15 minutes.", "Haircut"),
        ("Can we do lunch with Ana at 1?", "Lunch with Ana"),
        ("Haircut. Make the time 3:30.", "Haircut"),
    ],
)
def test_strips_conversational_remarks(transcript, expected_title):
    assert create_draft(transcript).title == expected_title


@pytest.mark.parametrize(
    "transcript",
    [
        "Create a task called Tax Return for Sunday",
        "It's at 5. Use Tax Return as the title.",
        "The name of the task is Tax Return and the time is 5.",
        "Give it the title Tax Return and schedule it for 5.",
        "Add a task at 5 and name is Tax Return",
        "Call it Tax Return for the title, at 5.",
    ],
)
def test_prefers_a_stated_title(transcript):
    assert create_draft(transcript).title == "Tax Return"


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
        ("Let's do the dishes at 5", "Do the dishes"),
        ("Say goodbye to Ana at 5", "Say goodbye to Ana"),
        ("Design the title page at 5", "Design the title page"),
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
