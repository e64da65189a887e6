from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StrictBool

from evenhour.profiles.models import User
from evenhour.schemas import Schema, SingleLine

DisplayName = Annotated[str, Field(min_length=1, max_length=40), SingleLine]


class Profile(Schema):
    """A user as seen by that user. `displayName` is null until it is first set."""

    user_id: UUID
    email: str
    display_name: str | None
    share_focus_totals: bool
    partner_code: str

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(
            user_id=user.id,
            email=user.email,
            display_name=user.display_name,
            share_focus_totals=user.share_focus_totals,
            partner_code=user.partner_code,
        )


class PublicProfile(Schema):
    """A user as seen by other users."""

    user_id: UUID
    display_name: str

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(user_id=user.id, display_name=user.public_name)


class ProfileUpdate(Schema):
    """An omitted or null field keeps its value."""

    display_name: DisplayName | None = None
    share_focus_totals: StrictBool | None = None
