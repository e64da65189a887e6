"""The limits of a task's fields, which shared plans and voice drafts have in common."""

MINUTES_PER_HOUR = 60
MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR
MAX_TITLE_LENGTH = 80
MIN_DURATION_MINUTES = 5
