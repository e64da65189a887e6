from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from evenhour.leaderboard.weeks import get_week_start
from tests.support.factory import WEEK_START, get_error

ONE_WEEK = timedelta(weeks=1)


def test_ties_share_a_rank_and_are_ordered_by_name(factory, user):
    totals = [("Dee", 30), ("Cy", 90), ("ben", 90)]
    members = [factory.create_user(name, minutes=minutes) for name, minutes in totals]
    group = factory.create_group(user, *members)

    assert user.get_ranking(group) == [("ben", 90, 1), ("Cy", 90, 1), ("Dee", 30, 3), ("Ada", 0, 4)]


def test_member_who_does_not_share_is_last_and_unranked(factory, other_user):
    group = factory.create_group(factory.create_user("Ada", is_sharing=False), other_user)

    assert other_user.get_ranking(group) == [("Ben", 0, 1), ("Ada", None, None)]


def test_leaving_removes_the_total_from_that_group_only(factory, user, other_user):
    left_group, kept_group = (factory.create_group(user, other_user) for _ in range(2))
    factory.create_total(user, 25)

    user.delete(f"/groups/{left_group.id}/membership")

    assert other_user.get_ranking(left_group) == [("Ben", 0, 1)]
    assert other_user.get_ranking(kept_group) == [("Ada", 25, 1), ("Ben", 0, 2)]


def test_partner_leaderboard_holds_only_active_partners(factory, user):
    factory.create_partnership(user, factory.create_user("Invited", minutes=20))
    factory.create_partnership(factory.create_user("Inviting", minutes=10), user)
    factory.create_partnership(user, factory.create_user("Pending", minutes=30), "pending")
    factory.create_partnership(user, factory.create_user("Ended", minutes=40), "ended")

    assert user.get_ranking() == [("Invited", 20, 1), ("Inviting", 10, 2), ("Ada", 0, 3)]


def test_partner_leaderboard_rejects_a_revoked_token(user):
    user.post("/auth/sign-out")

    response = user.get("/leaderboard/weekly", params={"weekStart": str(WEEK_START)})

    assert get_error(response) == (401, "unauthenticated")


def test_upload_replaces_the_weeks_total(factory, user):
    factory.create_total(user, 90)

    user.upload_total(25)

    assert user.get_ranking() == [("Ada", 25, 1)]


def test_new_week_starts_at_zero(factory, user):
    factory.create_total(user, 90, WEEK_START - ONE_WEEK)

    assert user.get_ranking() == [("Ada", 0, 1)]


def test_any_local_date_selects_its_iso_week(user):
    user.upload_total(25, WEEK_START + timedelta(days=6))

    assert user.get_ranking(week_start=WEEK_START + timedelta(days=2)) == [("Ada", 25, 1)]


def test_rejects_an_upload_while_sharing_is_off(factory):
    user = factory.create_user(is_sharing=False)

    assert get_error(user.upload_total(25)) == (409, "sharing_disabled")


@pytest.mark.parametrize("week_offset", [-8, 1])
def test_accepts_a_week_at_the_edge_of_the_range(user, week_offset):
    assert user.upload_total(25, WEEK_START + week_offset * ONE_WEEK).status_code == 204


@pytest.mark.parametrize("week_offset", [-9, 2])
def test_rejects_a_week_outside_the_range(user, week_offset):
    response = user.upload_total(25, WEEK_START + week_offset * ONE_WEEK)

    assert get_error(response) == (422, "week_out_of_range")


@pytest.mark.parametrize("minutes", [-1, 10081, 2.5, True, "25"])
def test_rejects_invalid_minutes(user, minutes):
    assert get_error(user.upload_total(minutes)) == (422, "validation_failed")


@given(st.dates())
def test_week_start_is_the_monday_of_the_iso_week(day):
    year, week, _ = day.isocalendar()

    assert get_week_start(day) == date.fromisocalendar(year, week, 1)
