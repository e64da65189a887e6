import pytest

from tests.voice.parser.factories import create_draft


@pytest.mark.parametrize(
    ("transcript", "expected_category"),
    [
        ("Study Spanish", "FOCUS"),
        ("Client meetings", "WORK"),
        ("Watch a movie", "NON_FOCUS"),
        ("Water the plants", "GENERAL"),
        ("Submit expenses", "WORK"),
        ("Karaoke with Jo", "NON_FOCUS"),
        ("Soccer practice", "GENERAL"),
    ],
)
def test_infers_the_category_from_keywords(transcript, expected_category):
    assert create_draft(transcript).category == expected_category


@pytest.mark.parametrize(
    ("transcript", "expected_category"),
    [
        ("Deep work on the report", "FOCUS"),
        ("Meeting about the research", "WORK"),
        ("Buy a game", "GENERAL"),
    ],
)
def test_prefers_the_earliest_keyword(transcript, expected_category):
    assert create_draft(transcript).category == expected_category


@pytest.mark.parametrize(
    ("transcript", "expected_category"),
    [
        ("Read emails", "WORK"),
        ("Write a shopping list", "GENERAL"),
        ("Work on my thesis", "FOCUS"),
        ("Work on the logo", "WORK"),
    ],
)
def test_prefers_the_object_to_a_generic_verb(transcript, expected_category):
    assert create_draft(transcript).category == expected_category


@pytest.mark.parametrize(
    ("transcript", "expected_category"),
    [
        ("Code review", "WORK"),
        ("Work out", "GENERAL"),
    ],
)
def test_prefers_the_longest_keyword_at_one_index(transcript, expected_category):
    assert create_draft(transcript).category == expected_category


@pytest.mark.parametrize(
    ("transcript", "expected_category"),
    [
        ("Read the news as a non-focus task", "NON_FOCUS"),
        ("Add a work task, water the plants", "WORK"),
        ("Client proposal, category focus", "FOCUS"),
    ],
)
def test_prefers_a_stated_category(transcript, expected_category):
    assert create_draft(transcript).category == expected_category


def test_strips_a_stated_category_from_the_title():
    assert create_draft("Add a work task, water the plants").title == "Water the plants"
