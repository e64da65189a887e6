"""Creates rows directly, so that a test sends only the request that it is about."""

from dataclasses import dataclass, replace
from datetime import date
from functools import partialmethod
from uuid import UUID, uuid4

import httpx
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dev.credentials import store_sign_in_code
from dev.recordings import build_wav
from evenhour.auth.tokens import TokenClaims, compute_token_expiry, encode_token
from evenhour.codes import CODE_ALPHABET, generate_code
from evenhour.leaderboard.weeks import get_current_week_start
from evenhour.models import (
    AuthSession,
    FocusGroup,
    FocusTotal,
    Membership,
    Partnership,
    SharedPlan,
    User,
)
from evenhour.partners.models import PartnershipStatus

WEEK_START = get_current_week_start()


@dataclass(frozen=True)
class SignedInUser:
    client: httpx.Client
    id: UUID
    email: str
    partner_code: str
    token: str

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    delete = partialmethod(request, "DELETE")

    def with_client(self, client):
        return replace(self, client=client)

    def upload_total(self, minutes, week_start=WEEK_START):
        body = {"weekStart": str(week_start), "minutes": minutes}
        return self.put("/focus-total/weekly", json=body)

    def get_ranking(self, group=None, week_start=WEEK_START):
        """Return (name, minutes, rank) for `group`, or for the user's partners."""
        query = {"weekStart": str(week_start)} | ({"groupId": str(group.id)} if group else {})
        entries = self.get("/leaderboard/weekly", params=query).json()["entries"]
        return [(entry["displayName"], entry["minutes"], entry["rank"]) for entry in entries]


class Factory:
    def __init__(self, client, engine, settings):
        self._client = client
        self._engine = engine
        self._settings = settings

    def insert_row(self, row):
        with Session(self._engine, expire_on_commit=False) as session:
            session.add(row)
            session.commit()
        return row

    def execute(self, statement):
        with self._engine.begin() as connection:
            connection.execute(statement)

    def list_values(self, column):
        with self._engine.connect() as connection:
            return connection.scalars(select(column)).all()

    def count_rows(self, model):
        with self._engine.connect() as connection:
            return connection.scalar(select(func.count()).select_from(model))

    def create_user(self, name="Member", *, is_sharing=True, minutes=None):
        row = User(
            email=f"{uuid4().hex}@example.com",
            display_name=name,
            share_focus_totals=is_sharing,
            partner_code=generate_code(CODE_ALPHABET),
        )
        user = self.create_session(self.insert_row(row))
        if minutes is not None:
            self.create_total(user, minutes)
        return user

    def create_users(self, user_count):
        return [self.create_user(minutes=index) for index in range(user_count)]

    def create_session(self, user, expires_at=None):
        row = AuthSession(user_id=user.id, expires_at=expires_at or compute_token_expiry())
        claims = TokenClaims(user.id, self.insert_row(row).id, row.expires_at)
        token = encode_token(claims, self._settings.secret_key)
        return SignedInUser(self._client, user.id, user.email, user.partner_code, token)

    def create_sign_in_code(self, email):
        return store_sign_in_code(self._settings, email)

    def create_total(self, user, minutes, week_start=WEEK_START):
        self.insert_row(FocusTotal(user_id=user.id, week_start=week_start, minutes=minutes))

    def create_group(self, *members, name="Thesis club", join_code=None):
        """The first of `members` is the owner."""
        join_code = join_code or generate_code(CODE_ALPHABET)
        group = self.insert_row(FocusGroup(name=name, join_code=join_code))
        for member in members:
            self.add_member(group, member)
        return group

    def add_member(self, group, user):
        self.insert_row(Membership(group_id=group.id, user_id=user.id))

    def create_partnership(self, inviter, invitee, status="active"):
        return self.insert_row(
            Partnership(
                inviter_id=inviter.id, invitee_id=invitee.id, status=PartnershipStatus(status)
            )
        )

    def create_plan(self, partnership, **columns):
        """Create a plan from the inviter to the invitee."""
        return self.insert_row(
            SharedPlan(
                id=uuid4(),
                partnership_id=partnership.id,
                owner_id=partnership.inviter_id,
                recipient_id=partnership.invitee_id,
                date=date(2030, 1, 7),
                tasks=[build_task()],
                **columns,
            )
        )


def build_task(**fields):
    return {
        "title": "Write",
        "category": "WORK",
        "startMinute": 540,
        "durationMinutes": 90,
    } | fields


def build_plan(recipient, **fields):
    plan = {"id": str(uuid4()), "recipientId": str(recipient.id), "date": "2030-01-07"}
    return plan | {"tasks": [build_task()]} | fields


def request_code(user):
    return user.post("/auth/request-code", json={"email": user.email})


def verify_code(user):
    return user.post("/auth/verify", json={"email": user.email, "code": "000000"})


def post_recording(client, audio=None, reference_time="2030-01-07T08:00:00"):
    files = {"audio": ("recording", build_wav() if audio is None else audio)}
    return client.post("/voice/parse", files=files, data={"referenceTime": reference_time})


def get_error(response):
    return response.status_code, response.json()["code"]
