"""Rule-based conversion of an English transcript to a task draft."""

from evenhour.voice.parser.draft import TaskDraft
from evenhour.voice.parser.pipeline import parse_task_draft

__all__ = ["TaskDraft", "parse_task_draft"]
