from datetime import datetime

from evenhour.voice.parser import parse_task_draft

# Wednesday, 13 January 2027, 09:10.
REFERENCE_TIME = datetime(2027, 1, 13, 9, 10)


def create_draft(transcript, reference_time=REFERENCE_TIME):
    return parse_task_draft(transcript, reference_time)


def format_start_time(draft):
    hour, minute = divmod(draft.start_minute, 60)
    return f"{hour:02}:{minute:02}"
