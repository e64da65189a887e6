from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Enum, ForeignKey, Index, Select, case, func, select, text
from sqlalchemy.orm import Mapped, mapped_column

from evenhour.database import Base


class PartnershipStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    ENDED = auto()


OPEN_STATUSES = (PartnershipStatus.PENDING, PartnershipStatus.ACTIVE)


class Partnership(Base):
    """The inviter entered the invitee's partner code; the invitee accepts."""

    __tablename__ = "partnerships"
    __table_args__ = (
        Index(
            "uq_partnerships_open_pair",
            text("LEAST(inviter_id, invitee_id)"),
            text("GREATEST(inviter_id, invitee_id)"),
            unique=True,
            postgresql_where=text("status <> 'ENDED'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    invitee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    status: Mapped[PartnershipStatus] = mapped_column(Enum(PartnershipStatus, native_enum=False))
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


UserId = UUID | ColumnElement[UUID]


def involves_user(user_id: UserId) -> ColumnElement[bool]:
    return (Partnership.inviter_id == user_id) | (Partnership.invitee_id == user_id)


def build_partner_id_column(user_id: UserId) -> ColumnElement[UUID]:
    """The side of a partnership that is not `user_id`."""
    return case(
        (Partnership.inviter_id == user_id, Partnership.invitee_id), else_=Partnership.inviter_id
    )


def select_partner_ids(user_id: UserId, *statuses: PartnershipStatus) -> Select[UUID]:
    return select(build_partner_id_column(user_id)).where(
        involves_user(user_id), Partnership.status.in_(statuses)
    )
