from datetime import datetime
from typing import Literal
from uuid import UUID

from evenhour.codes import TypedCode
from evenhour.partners.models import PartnershipStatus
from evenhour.profiles.schemas import PublicProfile
from evenhour.schemas import Schema


class Partnership(Schema):
    """A partnership from the caller's side. The caller can accept an `incoming` pending one."""

    id: UUID
    status: PartnershipStatus
    direction: Literal["incoming", "outgoing"]
    partner: PublicProfile
    created_at: datetime


class PartnerInvitation(Schema):
    code: TypedCode
