"""Removal of the spelling differences between transcription services."""

import unicodedata

from evenhour.voice.parser.patterns import compile_pattern
from evenhour.voice.parser.weekdays import expand_weekday_abbreviations

# 30 seconds of fast speech is about 700 characters. A longer transcript comes from a
# transcription model that repeats itself, so the excess carries no information.
MAX_TRANSCRIPT_LENGTH = 2000

_CONTROL_AND_SURROGATE_CATEGORIES = frozenset({"Cc", "Cs"})
_SUBSTITUTIONS = tuple(
    (compile_pattern(source), replacement)
    for source, replacement in (
        ("[\u2018\u2019]", "'"),
        ("[\u201c\u201d]", '"'),
        ("[\u2010-\u2013]", "-"),
        ("\u2014|\u2026|\\.{3}", ", "),
        # Non-speech annotations, such as "[BLANK_AUDIO]" and "(silence)".
        (r"\[[^\[\]]{0,40}\]|\((?:silence|music|noise|inaudible|\w{1,20}(?:ing|s))\)|♪", " "),
        # The comma after "right" or "now" stays, because it marks the word as an interjection.
        (r"(?:(?<!\bright)(?<!\bnow), )?\b(?:u+m+|u+h+|erm|hm+)\b(?!-),?", " "),
        (r"(?u:\s)+", " "),
        # The final period of "p.m." also ends the sentence when a capitalized word follows.
        (r"(?<![a-z])([ap])\. ?m\.(?= (?-i:[A-Z]))(?! \w{3,6}day)", r"\1m."),
        (r"(?<![a-z])([ap])\. ?m\b\.?", r"\1m"),
        (r"(?<=\d )([ap]) m\b", r"\1m"),
        (r"""(?<![a-z])o['" ]{0,2}clock\b""", "o'clock"),
        (r"(?<=\d:\d\d):00\b", ""),
    )
)


def normalize_transcript(transcript: str) -> str:
    """Return the first `MAX_TRANSCRIPT_LENGTH` characters in the spelling the patterns expect."""
    text = "".join(
        " " if unicodedata.category(character) in _CONTROL_AND_SURROGATE_CATEGORIES else character
        for character in transcript[:MAX_TRANSCRIPT_LENGTH]
    )
    for pattern, replacement in _SUBSTITUTIONS:
        text = pattern.sub(replacement, text)
    return expand_weekday_abbreviations(text.strip())
