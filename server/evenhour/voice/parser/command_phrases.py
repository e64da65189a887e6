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
    r"(?:(?:new|calendar|recurring|repeating|daily|weekly) ){0,2}"
    r"(?:task|event|reminder|entry|notification|alert|to-?do)(?: alert| reminder)?"
)
_CREATION_VERB = r"(?:add|create|make|set(?: up| me)?|schedule|put(?: in)?|give me|send me)"
_INTERJECTION = join_word_list(
    """hey, hi, hello, ok, okay, alright, all right, so, well, oh, yes, yeah, yep, sure, actually,
    please, kindly, probably, maybe, really, just, also, and, then, evenhour, good morning,
    basically, anyway, go ahead(?: and)?, i (?:think|guess|suppose)(?: that)?,
    let(?: me|'s) (?:think|see)(?=,|$),
    (?:that's|that is|that sounds|sounds) (?:great|good|fine|perfect)(?=,|$| and),
    (?:great|cool|perfect|awesome|no|now|right)(?=,|$),
    (?:thanks|thank you)(?: a lot| so much| very much)?(?=,|$| please)"""
)
_REQUEST = join_word_list(
    r"""(?:can|could|would|will) (?:you|i|we),
    (?:i|we)(?:'d| would)(?: also)? like(?: you)?(?: to)?,
    (?:i|we)(?: also| just| really)? (?:want|need|wish)(?: you)?(?: to)?,
    (?:i|we)(?:'ve)? (?:have |got |have got )to,
    (?:i|we)(?: have got| have|'ve got| got), i(?:'ve)? gotta, i wanna,
    (?:i|we) (?:should|must|will), (?:i|we)'ll, (?:i'm|i am|we're|we are) (?:going to|gonna),
    (?:need|have|got|want) to, gotta, let's(?: say)?,
    (?:do|have)(?= an? | some | (?:breakfast|brunch|lunch|dinner|coffee) with ),
    let me(?: know)?(?: about)?, (?:how|what) about, make a note(?: to| of| that)?,
    the (?:event|task|activity)(?: is| will be| should be|$),
    (?:i'm|i am|we're|we are)(?= \w{2,20}ing\b), there(?:'s| is),
    it(?:'s| is| will be),
    (?:remind|notify|alert|tell) me(?: (?:to|about|of|that|for))?, remember(?: to| that)?,
    (?:don't|do not)(?: let me)? forget(?: to| about)?, make sure(?: to| i| that)?, note to self"""
)
_ENTRY_COMMAND = (
    rf"(?:{_CREATION_VERB} )?"
    rf"{_ARTICLE}{_ENTRY}(?: for me)?(?: (?:to|for|about|of|that|as|saying)\b|(?=[:,]|$))"
    rf"|{_CREATION_VERB} {_ARTICLE}{_ENTRY}|new {_ENTRY}"
    r"|(?:block|set aside|reserve|schedule|make|find|add)(?: out| off| me)?(?: some| a)? time"
)
_SCHEDULING_VERB = (
    r"(?:schedule|add|(?:pencil|book|slot)(?: me)? in|put in(?= an? )"
    r"|(?:put|note|mark)(?: me)? down|set aside"
    r"|block(?: out| off|(?! party))|mark my calendar|(?:set(?: up)?|book|put(?: in)?)(?=$)"
    # These verbs are commands only before a calendar entry: "book a table" is a task.
    r"|(?:set(?: up)?|book|create|plan|arrange|organi[sz]e|make|put(?: in)?)"
    r"(?= (?:an? |the )?(?:[\w-]{1,20} )?(?:meeting|call|session|block|date|event)\b(?! room)))"
)
_LEADING_COMMAND = compile_pattern(
    rf"(?:{_INTERJECTION}|{_ENTRY_COMMAND}|{_REQUEST}|{_SCHEDULING_VERB})(?:[ ,:]+|$)"
)
# These verbs are commands in "put lunch on my calendar", but not in "put the bins out".
_PLACEMENT_VERB = r"(?:put|place|mark|enter|save|set|note)(?: down)?"
_POLITE_PREFIX = r"(?:(?:and|so|please|can you|could you) ){0,3}"
_CALENDAR_REFERENCE = compile_phrase(
    rf"(?:{_POLITE_PREFIX}(?:add|added|{_PLACEMENT_VERB})(?: it| this| that)? )?"
    r"(?:to|on|onto|in|into) (?:(?:my|the|your|our) (?:schedule|agenda|to-?do list)"
    r"|my (?:plan|day|tasks|appointments)"
    r"|(?:(?:my|the|your|our) (?:work )?)?(?:calend[ae]r|planner))"
)
_LEADING_PLACEMENT_VERB = compile_pattern(
    rf"(?:^|(?<=please )|(?<=you )|(?<=[.,{PLACEHOLDER}] )){_PLACEMENT_VERB}\b"
)
_TRAILING_COMMAND = compile_pattern(
    rf"(?:(?:^|,? ){_POLITE_PREFIX}(?:please|thanks|(?<=, )thank you|(?<=, )ok(?:ay)?"
    r"|(?:don't forget to )?(?:remind|notify) me|set (?:a )?reminder|add (?:it|this|that)"
    r"|that(?:'s| is|'ll be) (?:all|it)|i (?:think|guess|suppose)|if (?:possible|you can)"
    r"|maybe|perhaps|probably|(?:let's|(?<=, )|^) ?say|cheers|or (?:so|something)"
    r"|(?:(?<=, )|^)(?:you know|yeah|alright))){1,3}$"
)
_FILLER_WORD = compile_pattern(
    join_word_list(
        """a, an, the, this, that, that's, it, it's, its, i, me, my, you, we, is, are, be, will,
        would, should, can, and, or, but, so, at, on, in, for, to, of, from, by, as, about, around,
        up, down, time, event, task, reminder, calendar, start(?:s|ing)?, begin(?:s|ning)?,
        set, put, make, add, schedule, scheduled, happening, please, thanks, thank, yes, no,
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
    preceding_text = _LEADING_PLACEMENT_VERB.sub("add", text[: reference.start()], count=1)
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
