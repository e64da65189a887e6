from typing import Annotated
from uuid import UUID

from pydantic import Field

from evenhour.codes import TypedCode
from evenhour.profiles.schemas import PublicProfile
from evenhour.schemas import Schema, SingleLine


class Group(Schema):
    """`members` is in joining order, so the owner is first."""

    id: UUID
    name: str
    join_code: str
    owner_id: UUID
    members: list[PublicProfile]

    @property
    def member_ids(self) -> list[UUID]:
        return [member.user_id for member in self.members]


class GroupCreation(Schema):
    name: Annotated[str, Field(min_length=3, max_length=40), SingleLine]


class GroupJoinRequest(Schema):
    code: TypedCode
