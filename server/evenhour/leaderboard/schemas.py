from datetime import date
from typing import Annotated

from pydantic import AfterValidator, Field

from evenhour.leaderboard.weeks import get_week_start
from evenhour.profiles.schemas import PublicProfile
from evenhour.schemas import Schema

MINUTES_PER_WEEK = 7 * 24 * 60

WeekStart = Annotated[
    date,
    Field(description="A date in the user's local ISO week; it is moved back to the Monday."),
    AfterValidator(get_week_start),
]


class WeeklyFocusTotal(Schema):
    week_start: WeekStart
    minutes: Annotated[int, Field(ge=0, le=MINUTES_PER_WEEK, strict=True)]


class LeaderboardEntry(PublicProfile):
    """`minutes` and `rank` are null for a user who does not share totals."""

    minutes: int | None
    rank: int | None


class Leaderboard(Schema):
    """`entries` is ordered by rank, then name. Ties share a rank: 1, 1, 3."""

    week_start: date
    entries: list[LeaderboardEntry]
