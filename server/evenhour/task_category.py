from enum import StrEnum


class TaskCategory(StrEnum):
    FOCUS = "FOCUS"
    WORK = "WORK"
    GENERAL = "GENERAL"
    NON_FOCUS = "NON_FOCUS"
