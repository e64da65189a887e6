import re
from functools import partial

import pytest

from evenhour.models import FocusGroup
from tests.support.factory import get_error
from tests.support.servers import run_concurrently


def join_group(user, code):
    return user.post("/groups/join", json={"code": code})


def leave_group(user, group):
    return user.delete(f"/groups/{group.id}/membership")


def get_member_names(group_json):
    return [member["displayName"] for member in group_json["members"]]


def test_creator_is_the_owner_and_only_member(user):
    group = user.post("/groups", json={"name": " Thesis  club "}).json()

    assert (group["name"], group["ownerId"], get_member_names(group)) == (
        "Thesis club",
        str(user.id),
        ["Ada"],
    )


def test_join_code_has_six_unambiguous_characters(user):
    group = user.post("/groups", json={"name": "Thesis club"}).json()

    assert re.fullmatch("[2-9A-HJKMNP-Z]{6}", group["joinCode"])


@pytest.mark.parametrize("name", ["ab", " ab   ", "a" * 41])
def test_rejects_a_name_outside_3_to_40_characters(user, name):
    assert get_error(user.post("/groups", json={"name": name})) == (422, "validation_failed")


def test_lists_only_the_callers_groups_by_name(factory, user, other_user):
    factory.create_group(user, name="Writers")
    factory.create_group(other_user, user, name="early risers")
    factory.create_group(other_user, name="Private")

    assert [group["name"] for group in user.get("/groups").json()] == ["early risers", "Writers"]


@pytest.mark.parametrize("code", ["K7M2QX", " k7m2qx ", "k7m 2qx", "K7M-2QX"])
def test_joins_with_a_code_as_people_type_it(factory, user, other_user, code):
    factory.create_group(other_user, join_code="K7M2QX")

    assert get_member_names(join_group(user, code).json()) == ["Ben", "Ada"]


@pytest.mark.parametrize("code", ["AAAAAA", "K7M", "", "%", "\0"])
def test_invalid_join_code_is_a_404(factory, user, other_user, code):
    factory.create_group(other_user, join_code="K7M2QX")

    assert get_error(join_group(user, code)) == (404, "join_code_not_found")


def test_joining_again_changes_nothing(factory, user, other_user):
    group = factory.create_group(user, other_user)

    assert get_member_names(join_group(user, group.join_code).json()) == ["Ada", "Ben"]


def test_rejects_a_51st_member(factory, user):
    group = factory.create_group(*factory.create_users(50))

    assert get_error(join_group(user, group.join_code)) == (409, "group_full")


def test_one_of_concurrent_joins_becomes_the_50th_member(factory):
    group = factory.create_group(*factory.create_users(49))
    requests = [partial(join_group, user, group.join_code) for user in factory.create_users(4)]

    responses = run_concurrently(*requests)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_rejects_a_21st_group_and_does_not_create_it(factory, user):
    for _ in range(20):
        factory.create_group(user)

    response = user.post("/groups", json={"name": "One more"})

    assert get_error(response) == (409, "group_limit_reached")
    assert factory.count_rows(FocusGroup) == 20


def test_ownership_passes_to_the_earliest_remaining_member(factory, user, other_user):
    group = factory.create_group(user, other_user, factory.create_user())

    leave_group(user, group)

    assert other_user.get("/groups").json()[0]["ownerId"] == str(other_user.id)


def test_creator_who_rejoins_is_not_the_owner(factory, user, other_user):
    group = factory.create_group(user, other_user)
    leave_group(user, group)

    assert join_group(user, group.join_code).json()["ownerId"] == str(other_user.id)


def test_group_is_deleted_when_its_last_members_leave_concurrently(factory, user, other_user):
    group = factory.create_group(user, other_user)

    run_concurrently(lambda: leave_group(user, group), lambda: leave_group(other_user, group))

    assert factory.count_rows(FocusGroup) == 0


def test_owner_removes_a_member(factory, user, other_user):
    group = factory.create_group(user, other_user)

    user.delete(f"/groups/{group.id}/members/{other_user.id}")

    assert get_member_names(user.get("/groups").json()[0]) == ["Ada"]


def test_removing_a_non_member_is_a_404(factory, user, other_user):
    group = factory.create_group(user)

    response = user.delete(f"/groups/{group.id}/members/{other_user.id}")

    assert get_error(response) == (404, "member_not_found")


def test_replaced_join_code_stops_working(factory, user, other_user):
    group = factory.create_group(user)

    user.post(f"/groups/{group.id}/join-code")

    assert get_error(join_group(other_user, group.join_code)) == (404, "join_code_not_found")


def test_replacement_join_code_works(factory, user, other_user):
    group = factory.create_group(user)

    join_code = user.post(f"/groups/{group.id}/join-code").json()["joinCode"]

    assert join_group(other_user, join_code).json()["id"] == str(group.id)
