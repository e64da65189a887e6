"""A sample group. Sign in as one of its members, or join it with `JOIN_CODE`."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dev.databases import create_sync_engine
from evenhour.leaderboard.weeks import get_current_week_start
from evenhour.models import FocusGroup, FocusTotal, Membership, User

GROUP_NAME = "Thesis club"
JOIN_CODE = "K7M2QX"
# (email, display name, partner code, weekly minutes)
MEMBERS = (
    ("noor@example.com", "Noor", "NR2345", 225),
    ("mateo@example.com", "Mateo", "MT2345", 130),
    ("ada@example.com", "Ada", "AD2345", 95),
    ("kenji@example.com", "Kenji", "KN2345", 50),
)


def seed_sample_data(database_url: str) -> None:
    """Create the group in an empty database, and add totals for weeks that have none."""
    with Session(create_sync_engine(database_url)) as session:
        if session.scalar(select(User.id).limit(1)) is None:
            create_sample_group(session)
        add_missing_totals(session)


def create_sample_group(session: Session) -> None:
    group = FocusGroup(name=GROUP_NAME, join_code=JOIN_CODE)
    session.add(group)
    for email, name, code, _ in MEMBERS:
        user = User(email=email, display_name=name, partner_code=code, share_focus_totals=True)
        session.add(user)
        session.flush()
        session.add(Membership(group_id=group.id, user_id=user.id))
    session.flush()


def add_missing_totals(session: Session) -> None:
    minutes_by_email = {email: minutes for email, _, _, minutes in MEMBERS}
    users = session.scalars(
        select(User).where(User.email.in_(minutes_by_email), User.share_focus_totals)
    )
    for user in users.all():
        # The adjacent weeks cover a client whose local date is in another week than the UTC date.
        for week_offset in (-1, 0, 1):
            total = insert(FocusTotal).values(
                user_id=user.id,
                week_start=get_current_week_start() + timedelta(weeks=week_offset),
                minutes=minutes_by_email[user.email],
            )
            session.execute(total.on_conflict_do_nothing())
