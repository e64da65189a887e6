"""The category: stated by name ("as a focus task"), or inferred from keywords of the title."""

import re

from evenhour.task_category import TaskCategory
from evenhour.voice.parser.patterns import Extraction, compile_phrase, join_word_list, replace_match

# The GENERAL entry lists errands whose words would otherwise match another category.
_KEYWORDS = {
    TaskCategory.GENERAL: """work(?:ing)? out, (?:yard|garden|house|blood|after|before) work,
        doctor, dentist, vet, buy, pay, pick up, drop off, clean, vacuum, cook, pack, return,
        shopping, post office, parent[ -]teacher, my watch, gym, yoga, pilates, spin, dance, choir,
        driving, swim(?:ming)?, (?:soccer|football|basketball|baseball|hockey|tennis) practice""",
    TaskCategory.FOCUS: """focus(?:ed)?, deep work, concentrate, pomodoro, study(?:ing)?, revise,
        revision, homework, assignment, problem set, essay, thesis, dissertation, exam, midterm,
        quiz, research, code, coding, programming, leetcode, learn(?:ing)?, duolingo, practi[cs]e,
        meditate, meditation, journal(?:l?ing)?, flashcard, lecture, seminar, tutorial, lesson,
        class, course, coursework, chapter, novel, manuscript, blog""",
    TaskCategory.WORK: """work(?:ing)?(?! on ), meeting, stand[ -]?up, sync, one[ -]on[ -]one,
        1[ -]on[ -]1, 1:1, client, customer, supplier, vendor, stakeholder, investor, boss, manager,
        colleague, co-?worker, team, office, interview, hiring, onboarding, presentation, slide,
        pitch, report, spreadsheet, proposal, contract, project, roadmap, backlog, deadline, sprint,
        kick-?off, launch, retro(?:spective)?, quarterly, demo, conference, webinar, workshop,
        e-?mail, inbox, slack, zoom, jira, invoice, expense, timesheet, payroll, shift, code review,
        design review, performance review, pull request, deploy, bug, budget review, sales,
        recruiter, marketing, all[ -]hand""",
    TaskCategory.NON_FOCUS: """non[ -]?focus, break, relax, rest(?! of), nap, chill, unwind,
        free time, downtime, tv, television, netflix, youtube, anime, podcast, movie, film, cinema,
        theat(?:er|re), comedy, watch, game, gaming, xbox, playstation, play, bowling, karaoke,
        party, date night, barbecue, bbq, picnic, drinks, beer, happy hour, pub, concert, hang out,
        music, poker, social media, instagram, tiktok, facebook, twitter, reddit,
        browse, scroll(?:ing)?""",
}
# These verbs decide only when the title has no keyword: "read emails" is WORK.
_GENERIC_VERBS = {
    TaskCategory.FOCUS: "read(?:ing)?, write, writing, draft, edit",
    TaskCategory.WORK: "work(?:ing)? on",
}
_KEYWORD_PATTERNS, _GENERIC_VERB_PATTERNS = (
    {category: compile_phrase(f"{join_word_list(words)}s?") for category, words in table.items()}
    for table in (_KEYWORDS, _GENERIC_VERBS)
)
_CATEGORY_NAME = r"(?P<name>non[ -]?focus|focus|work|general)"
_STATED_CATEGORIES = (
    compile_phrase(rf"(?:as an?|(?:add|create|make|schedule) an?|new) {_CATEGORY_NAME} task"),
    compile_phrase(rf"(?:(?:in|under) )?(?:the )?{_CATEGORY_NAME} category"),
    compile_phrase(rf"(?:(?:in|under|with) )?(?:the )?category(?: is|:)? {_CATEGORY_NAME}"),
    compile_phrase(rf"(?:mark|tag|file) (?:it )?(?:as|under) {_CATEGORY_NAME}"),
)


def extract_stated_category(text: str) -> Extraction[TaskCategory | None]:
    for pattern in _STATED_CATEGORIES:
        if match := pattern.search(text):
            name = match["name"].upper()
            category = TaskCategory.NON_FOCUS if name.startswith("NON") else TaskCategory(name)
            return Extraction(category, replace_match(match))
    return Extraction(None, text)


def classify_title(title: str) -> TaskCategory:
    return (
        _find_first_category(title, _KEYWORD_PATTERNS)
        or _find_first_category(title, _GENERIC_VERB_PATTERNS)
        or TaskCategory.GENERAL
    )


def _find_first_category(
    title: str, patterns: dict[TaskCategory, re.Pattern[str]]
) -> TaskCategory | None:
    """Return the category whose pattern matches first in `title`, and longest at a tie."""
    match_ranks = {
        category: (match.start(), -match.end())
        for category, pattern in patterns.items()
        if (match := pattern.search(title))
    }
    return min(match_ranks, key=match_ranks.__getitem__, default=None)
