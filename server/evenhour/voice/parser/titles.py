"""Construction of the title from the text that the extractors leave."""

import re
from itertools import product

from evenhour.task_limits import MAX_TITLE_LENGTH
from evenhour.voice.parser.command_phrases import (
    is_filler,
    remove_calendar_references,
    strip_leading_commands,
    strip_trailing_commands,
)
from evenhour.voice.parser.patterns import PLACEHOLDER, compile_pattern

_PUNCTUATION = " ,.;:!?-"
_SENTENCE_END = compile_pattern(
    r"(?<!\bdr)(?<!\bmr)(?<!\bms)(?<!\bmrs)(?<!\bst)(?<!\bprof)(?<!\bvs)(?<!\b[a-z])\. |[!?;] "
)
_TITLE_NOUN = r"(?:(?:event|task) )?(?:title|name|label)"
_TITLE_INTRODUCTION = (
    rf"(?:\b(?:task|event|reminder|entry|it|it's|be)|{PLACEHOLDER}(?: and)?),? "
    r"(?:called|named|labell?ed)"
    r"|\b(?:call|calling|name|title|label) (?:it|this(?: event| task)?|the (?:event|task))"
    r"(?! off\b)"
    rf"|\b(?:en)?titled|(?:\b(?:the|and) {_TITLE_NOUN}|\btitle)(?: of the (?:event|task))?"
    r"(?: is| (?:will|would|should|can) be|:)"
    rf"|\b(?:with|under|give it|put|set|make) the {_TITLE_NOUN}(?! (?:on|of|tags?|page|slide)\b)"
)
_TITLE_LABEL = rf" (?:as|for) (?:the|a|its) {_TITLE_NOUN}\b"
_EXPLICIT_TITLES = (
    compile_pattern(rf"(?:{_TITLE_INTRODUCTION})(?: as)?,? (?P<title>[^{PLACEHOLDER}]+)"),
    compile_pattern(rf"\b(?:use|put) (?P<title>[^{PLACEHOLDER}]{{1,100}}?){_TITLE_LABEL}"),
)
_TITLE_CLAUSE_END = compile_pattern(
    r",? and (?:it|it's|is|the time|the$|(?:put|set|make|start|schedule) (?:it|the))\b"
    rf"|{_TITLE_LABEL}"
)
# Words that only connect a segment to the extracted phrase after it: "the exam [is] on Friday".
_DANGLING_SUFFIX = compile_pattern(
    r"(?:,? (?:and|but|that|which))?"
    r"(?:,?(?: it| the event| the time)?"
    r" (?:is|it's|(?:will|should) be|(?:start|begin)(?:s|ning|ing)?|scheduled)"
    r"|(?<= and) (?:put|set|make|start) it)?"
    r"(?: (?:at|for|from))?$"
)
_ARTICLE_BEFORE_PLACEHOLDER = compile_pattern(rf"\ban? {PLACEHOLDER} (?=(?P<vowel>[aeiou])?)")
_LEADING_CONNECTOR = compile_pattern(r"(?:to|for|about|of|as|that|an?|the|my|some) ")


def build_title(text: str) -> str:
    """Return a capitalized title of at most `MAX_TITLE_LENGTH` code points, or ""."""
    sentences = _SENTENCE_END.split(remove_calendar_references(_join_articles(text)))
    descriptions = (_capitalize_sentence(_describe_task(sentence)) for sentence in sentences)
    explicit_title = _capitalize_sentence(_find_explicit_title(sentences))
    return _truncate_title(explicit_title or ". ".join(filter(None, descriptions)))


def _join_articles(text: str) -> str:
    """Correct the article after an extraction: "take a [two-hour] exam" becomes "take an exam"."""
    return _ARTICLE_BEFORE_PLACEHOLDER.sub(lambda match: "an " if match["vowel"] else "a ", text)


def _find_explicit_title(sentences: list[str]) -> str:
    for sentence, pattern in product(sentences, _EXPLICIT_TITLES):
        if match := pattern.search(sentence):
            title = _TITLE_CLAUSE_END.split(match["title"].rstrip())[0]
            return _trim_segment(_strip_dangling_suffix(title))
    return ""


def _describe_task(sentence: str) -> str:
    """Join the descriptive segments of `sentence`, without the command that precedes them."""
    *inner_segments, last_segment = sentence.split(PLACEHOLDER)
    description = ""
    for raw_segment in (*map(_strip_dangling_suffix, inner_segments), last_segment):
        segment = _trim_segment(raw_segment)
        if not description:
            segment = _strip_introduction(segment)
        if not is_filler(segment):
            separator = ", " if raw_segment.startswith(",") else " "
            description = f"{description}{separator}{segment}" if description else segment
    return description


def _strip_introduction(segment: str) -> str:
    """Strip alternating commands and connectors: "[remind me that] [I have] [a] class"."""
    segment = strip_leading_commands(segment)
    while connector := _LEADING_CONNECTOR.match(segment):
        segment = strip_leading_commands(segment[connector.end() :])
    return segment.lstrip(_PUNCTUATION)


def _strip_dangling_suffix(segment: str) -> str:
    return _DANGLING_SUFFIX.sub("", segment.rstrip(_PUNCTUATION))


def _trim_segment(segment: str) -> str:
    words = " ".join(segment.replace('"', "").split())
    return strip_trailing_commands(words.strip(_PUNCTUATION)).strip(_PUNCTUATION)


def _capitalize_sentence(sentence: str) -> str:
    """Uppercase the first letter, except in a mixed-case name such as "iPhone"."""
    return sentence if re.match(r"[a-z][A-Z]", sentence) else sentence[:1].upper() + sentence[1:]


def _truncate_title(title: str) -> str:
    if len(title) <= MAX_TITLE_LENGTH:
        return title
    whole_words, _, _ = title[: MAX_TITLE_LENGTH + 1].rpartition(" ")
    return (whole_words or title[:MAX_TITLE_LENGTH]).rstrip(_PUNCTUATION)
