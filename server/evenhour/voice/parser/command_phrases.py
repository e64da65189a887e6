"""Words that address the app rather than describe the task."""

import re

from evenhour.voice.parser.patterns import (
    PLACEHOLDER,
    compile_pattern,
    compile_phrase,
    join_word_list,
)

_ARTICLE = r"(?:(?:an?|the|this|my|some|another) )?"
_ENTRY = (
    r"(?:(?:new|calendar|recurring|repeating) ){0,2}"
    r"(?:task|event|reminder|entry|notification|alert|to-?do)"
)
_INTERJECTION = join_word_list(
    """hey, hi, hello, ok, okay, alright, all right, so, well, oh, yes, yeah, yep, sure, actually,
    please, kindly, just, also, and, then, evenhour, thanks, thank you, good morning,
    (?:great|cool|no|now|right)(?=,)"""
)
_REQUEST = join_word_list(
    """(?:can|could|would|will) (?:you|i|we), (?:i|we)(?:'d| would) like(?: you)?(?: to)?,
    (?:i|we) (?:want|need)(?: you)?(?: to)?, (?:i|we)(?:'ve)? (?:have |got |have got )to,
    (?:i|we)(?: have|'ve got| have got| got)(?= an? |$), i have, i(?:'ve)? gotta, i wanna,
    (?:i|we) (?:should|must|will), (?:i|we)'ll, (?:i'm|i am|we're|we are) (?:going to|gonna),
    (?:need|have|got|want) to, gotta, let's, let me, there(?:'s| is), it(?:'s| is| will be),
    (?:remind|notify|alert|tell) me(?: (?:to|about|of|that|for))?, remember(?: to| that)?,
    (?:don't|do not)(?: let me)? forget(?: to| about)?, make sure(?: to| i| that)?, note to self"""
)
_ENTRY_COMMAND = (
    r"(?:(?:add|create|make|set(?: up)?|schedule|put(?: in)?|start|give me|send me) )?"
    rf"{_ARTICLE}{_ENTRY}(?: for me)?(?: (?:to|for|about|of|that|as|saying)\b|(?=[:,]|$))"
    rf"|(?:add|create|make|set(?: up)?|schedule|put) {_ARTICLE}{_ENTRY}|new {_ENTRY}"
    r"|(?:block|set aside|reserve|schedule|make|find|add)(?: out| off)?(?: some)? time(?: to| for)?"
)
_SCHEDULING_VERB = (
    r"(?:(?:schedule|add|pencil in|put in|put down|slot in|set aside|block(?: out| off)?)"
    r"(?: me)?(?: for)?|(?:set(?: up)?|book|create|plan|arrange|make|put)"
    r"(?= (?:an? )?(?:[\w-]{1,20} )?(?:meeting|call|session|block)\b))"
)
_LEADING_COMMAND = compile_pattern(
    rf"(?:{_INTERJECTION}|{_ENTRY_COMMAND}|{_REQUEST}|{_SCHEDULING_VERB})(?:[ ,:]+|$)"
)
_CALENDAR_REFERENCE = compile_phrase(
    r"(?:to|on|onto|in|into) (?:(?:my|the|your|our) (?:schedule|agenda|plan|day|to-?do list|tasks)"
    r"|(?:(?:my|the|your|our) )?(?:calend[ae]r|planner|diary))"
)
# These verbs are commands in "put lunch on my calendar", but not in "put the bins out".
_PLACEMENT_VERB = compile_phrase(r"(?:put|place|mark|enter|save|set)(?: down)?")
_TRAILING_COMMAND = compile_pattern(
    r"(?:^|[ ,]+)(?:please|thanks|thank you|(?<!gift )for me|ok|okay|(?:and )?remind me)$"
)
_FILLER_WORD = compile_pattern(
    join_word_list(
        """a, an, the, this, that, that's, it, it's, its, i, me, my, you, we, is, are, be, will,
        would, should, can, and, or, but, so, at, on, in, for, to, of, from, by, as, about, around,
        up, down, time, date, event, task, reminder, calendar, start(?:s|ing)?, begin(?:s|ning)?,
        set, put, make, add, schedule, scheduled, block, mark, do, please, thanks, thank, yes, no,
        ok, okay, good, great, fine, right, correct, sounds, bye, much, very, long, sometime"""
    )
)
# Transcription models emit these sentences for silent audio.
_SILENCE_ARTIFACT = compile_pattern(r"(?:thanks|thank you)(?: so much)? for (?:watching|listening)")


def remove_calendar_references(text: str) -> str:
    """Replace "put ... on my calendar" and similar phrases with `PLACEHOLDER`."""
    reference = _CALENDAR_REFERENCE.search(text)
    if reference is None:
        return text
    preceding_text = _PLACEMENT_VERB.sub("add", text[: reference.start()], count=1)
    return f"{preceding_text}{PLACEHOLDER}{text[reference.end() :]}"


def strip_leading_commands(segment: str) -> str:
    while match := _LEADING_COMMAND.match(segment):
        segment = segment[match.end() :]
    return segment


def strip_trailing_commands(segment: str) -> str:
    return _TRAILING_COMMAND.sub("", segment)


def is_filler(segment: str) -> bool:
    """Return whether `segment` has no word that describes a task."""
    if _SILENCE_ARTIFACT.fullmatch(segment):
        return True
    return all(_FILLER_WORD.fullmatch(word) for word in re.findall(r"\w[\w']*", segment))
