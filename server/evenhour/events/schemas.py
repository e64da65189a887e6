"""WebSocket messages. An event tells the app what to fetch again; HTTP stays the source of data."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from evenhour.schemas import Schema


class AuthenticateMessage(Schema):
    """The first and only message that the client sends."""

    type: Literal["authenticate"]
    token: Annotated[str, Field(max_length=1024)]


class ReadyEvent(Schema):
    """Sent after authentication and whenever events may have been missed: fetch everything."""

    type: Literal["ready"] = "ready"


class ChangeEvent(Schema):
    """A resource changed. A change to groups or partners also changes their leaderboards."""

    type: Literal["leaderboard_changed", "groups_changed", "partners_changed", "plans_changed"]


class PartnerInvitedEvent(Schema):
    type: Literal["partner_invited"] = "partner_invited"
    partnership_id: UUID
    display_name: str


class PlanReceivedEvent(Schema):
    type: Literal["plan_received"] = "plan_received"
    plan_id: UUID
    display_name: str


ServerEvent = Annotated[
    ReadyEvent | ChangeEvent | PartnerInvitedEvent | PlanReceivedEvent, Field(discriminator="type")
]

LEADERBOARD_CHANGED = ChangeEvent(type="leaderboard_changed")
GROUPS_CHANGED = ChangeEvent(type="groups_changed")
PARTNERS_CHANGED = ChangeEvent(type="partners_changed")
PLANS_CHANGED = ChangeEvent(type="plans_changed")
