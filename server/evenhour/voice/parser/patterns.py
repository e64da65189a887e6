"""Regular expression utilities shared by the extractors.

Patterns run on normalized text, in which one space separates words. They contain no nested
unbounded quantifier, so matching cannot backtrack exponentially.
"""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Generic, TypeVar

ValueT = TypeVar("ValueT")

# Replaces an extracted phrase, so that later stages can use its position as context.
# Normalization removes control characters, so a transcript cannot contain it.
PLACEHOLDER = "\x00"

FUNCTION_WORD = (
    r"(?:a|the|my|i|at|on|in|to|for|from|by|of|with|and|or|then|around|between|before|after"
    r"|starting|please)"
)

# A phrase never starts or ends inside "5-a-side", "$7.30", "1,200" or "Monday's".
_PHRASE_START = r"(?<!(?u:\w))(?<![$£€#/'])(?<!\d[:.,])(?<![a-z]-)"
_PHRASE_END = r"(?!(?u:\w)|%|['-][a-z]|[:.,/]\d)"


@dataclass(frozen=True, slots=True)
class Extraction(Generic[ValueT]):
    """A parsed `value`, and the text with the value's phrase replaced by `PLACEHOLDER`."""

    value: ValueT
    remaining_text: str


def compile_pattern(source: str) -> re.Pattern[str]:
    """Compile `source` with ASCII case folding, so that a lowercased match is a valid table key."""
    return re.compile(source, re.IGNORECASE | re.ASCII)


def compile_phrase(source: str) -> re.Pattern[str]:
    """Compile `source` to match whole words only."""
    return compile_pattern(f"{_PHRASE_START}(?:{source}){_PHRASE_END}")


def join_alternatives(alternatives: Iterable[str]) -> str:
    """Return a non-capturing group that tries the longest of `alternatives` first."""
    return f"(?:{'|'.join(sorted(alternatives, key=len, reverse=True))})"


def join_word_list(word_list: str) -> str:
    """Return a non-capturing group for the entries of `word_list`, separated by ", "."""
    return join_alternatives(re.split(r",\s+", word_list))


def replace_match(match: re.Match[str]) -> str:
    """Return the searched text with `match` replaced by `PLACEHOLDER`."""
    return f"{match.string[: match.start()]}{PLACEHOLDER}{match.string[match.end() :]}"
