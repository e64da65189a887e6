"""Rule-based conversion of an English transcript to a task draft."""

from evenhour.voice.parser.draft import TaskCategory, TaskDraft
from evenhour.voice.parser.pipeline import parse_task_draft

__all__ = ["TaskCategory", "TaskDraft", "parse_task_draft"]
