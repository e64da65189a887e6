"""The category: stated by name ("as a focus task"), or inferred from keywords of the title."""

from evenhour.task_category import TaskCategory
from evenhour.voice.parser.patterns import Extraction, compile_phrase, join_word_list, replace_match

# The GENERAL entry lists errands whose words would otherwise match another category.
_KEYWORDS = {
    TaskCategory.GENERAL: """work(?:ing)? out, (?:yard|garden|house|blood|after|before) work,
        doctor, dentist, vet, buy, pay, pick up, drop off, clean, cook, pack, return""",
    TaskCategory.FOCUS: """focus(?:ed)?, deep work, concentrate, pomodoro, study(?:ing)?, revise,
        revision, homework, assignment, essay, thesis, dissertation, exam, research, read(?:ing)?,
        write, writing, code, coding, programming, learn(?:ing)?, practi[cs]e, meditate, meditation,
        flashcard, lecture, chapter""",
    TaskCategory.WORK: """work(?:ing)?, meeting, stand[ -]?up, sync, one[ -]on[ -]one, 1[ -]on[ -]1,
        1:1, client, customer, boss, manager, colleague, team, office, interview, presentation,
        slide, report, proposal, project, deadline, sprint, retro(?:spective)?, demo, conference,
        webinar, workshop, e-?mail, inbox, invoice, shift, code review, design review,
        performance review, pull request, deploy, budget review, sales, marketing, all[ -]hand""",
    TaskCategory.NON_FOCUS: """non[ -]?focus, break, relax, rest, nap, chill, unwind, free time,
        tv, television, netflix, youtube, movie, film, cinema, watch, game, gaming, play, party,
        drinks, pub, concert, hang out, social media, instagram, tiktok, scroll(?:ing)?""",
}
_KEYWORD_PATTERNS = {
    category: compile_phrase(f"{join_word_list(word_list)}s?")
    for category, word_list in _KEYWORDS.items()
}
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
    """Return the category of the first keyword in `title` (the longest at a tie), or GENERAL."""
    keyword_ranks = {
        category: (match.start(), -match.end())
        for category, pattern in _KEYWORD_PATTERNS.items()
        if (match := pattern.search(title))
    }
    return min(keyword_ranks, key=keyword_ranks.__getitem__, default=TaskCategory.GENERAL)
