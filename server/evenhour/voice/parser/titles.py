"""Construction of the title from the text that the extractors leave."""

import re

from evenhour.voice.parser.command_phrases import (
    is_filler,
    remove_calendar_references,
    strip_leading_commands,
    strip_trailing_commands,
)
from evenhour.voice.parser.draft import MAX_TITLE_LENGTH
from evenhour.voice.parser.patterns import PLACEHOLDER, compile_pattern

_PUNCTUATION = ' ,.;:!?-"'
_SENTENCE_END = compile_pattern(
    r"(?<!\bdr)(?<!\bmr)(?<!\bms)(?<!\bmrs)(?<!\bst)(?<!\bprof)(?<!\bvs)(?<!\b[a-z])\. |[!?;] "
)
_EXPLICIT_TITLE = compile_pattern(
    r"\b(?:(?:task|event|reminder|entry|it|it's|is|be|one),? (?:called|named)|(?:en)?titled"
    r"|(?:call|name|title|label) (?:it|this(?: event| task)?|the (?:event|task))(?! off\b)"
    r"|title(?: is| will be| should be|:)|(?:with|under) the (?:title|name))"
    rf"(?: as)?,? (?P<title>[^{PLACEHOLDER}]+)"
)
_TITLE_CLAUSE_END = compile_pattern(r",? and (?:it|it's|its|the|put|set|make|start|is)\b")
# Words that only connected a segment to an extracted phrase: "the exam [is on] Friday".
_DANGLING_SUFFIX = compile_pattern(
    r"(?:,? (?:and|that|which|it|is|it's|will be|starts?|starting|begins?|scheduled|at|for|from)"
    r"(?= |$)){1,4}$"
)
_LEADING_CONNECTOR = compile_pattern(r"(?:(?:to|for|about|of|that|an?|the|my|some) )?")


def build_title(text: str) -> str:
    """Return a capitalized title of at most `MAX_TITLE_LENGTH` code points, or ""."""
    sentences = _SENTENCE_END.split(remove_calendar_references(text))
    title = _find_explicit_title(sentences) or ", ".join(
        description for sentence in sentences if (description := _describe_task(sentence))
    )
    return _truncate_title(_capitalize_title(title))


def _find_explicit_title(sentences: list[str]) -> str:
    for sentence in sentences:
        if match := _EXPLICIT_TITLE.search(sentence):
            return _trim_segment(_TITLE_CLAUSE_END.split(match["title"])[0])
    return ""


def _describe_task(sentence: str) -> str:
    """Join the descriptive segments of `sentence`, without the command that precedes them."""
    segments: list[str] = []
    for raw_segment in sentence.split(PLACEHOLDER):
        segment = raw_segment.strip(_PUNCTUATION)
        segment = _trim_segment(segment if segments else _strip_introduction(segment))
        if not is_filler(segment):
            segments.append(segment)
    return " ".join(segments)


def _strip_introduction(segment: str) -> str:
    """Strip alternating commands and connectors: "[remind me] [that] [I have] [a] class"."""
    while True:
        stripped = _LEADING_CONNECTOR.sub("", strip_leading_commands(segment), count=1)
        if stripped == segment:
            return segment
        segment = stripped


def _trim_segment(segment: str) -> str:
    segment = strip_trailing_commands(segment.strip(_PUNCTUATION))
    return _DANGLING_SUFFIX.sub("", segment).replace('"', "").strip(_PUNCTUATION)


def _capitalize_title(title: str) -> str:
    """Uppercase the first letter, except in a mixed-case name such as "iPhone"."""
    return title if re.match(r"[a-z][A-Z]", title) else title[:1].upper() + title[1:]


def _truncate_title(title: str) -> str:
    if len(title) <= MAX_TITLE_LENGTH:
        return title
    whole_words, _, _ = title[: MAX_TITLE_LENGTH + 1].rpartition(" ")
    return (whole_words or title[:MAX_TITLE_LENGTH]).rstrip(_PUNCTUATION)
