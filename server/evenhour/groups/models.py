from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from evenhour.database import Base


class FocusGroup(Base):
    """The owner is not stored: it is the member who joined first."""

    __tablename__ = "focus_groups"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    join_code: Mapped[str] = mapped_column(unique=True)


class Membership(Base):
    __tablename__ = "memberships"

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("focus_groups.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # now() is the transaction's start time, which can precede the wait for the group's lock.
    joined_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
