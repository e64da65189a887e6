import pytest

from evenhour.models import Base, FocusTotal
from tests.support.factory import get_error
from tests.support.servers import run_concurrently


def test_returns_the_callers_profile(user):
    assert user.get("/profile").json() == {
        "userId": str(user.id),
        "email": user.email,
        "displayName": "Ada",
        "shareFocusTotals": True,
        "partnerCode": user.partner_code,
    }


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("  Ada \n Lovelace ", "Ada Lovelace"),
        ("🙂" * 40, "🙂" * 40),
        ("👩‍💻 Łucja", "👩‍💻 Łucja"),
        ("'); DROP TABLE users; --", "'); DROP TABLE users; --"),
    ],
)
def test_stores_a_display_name_as_one_trimmed_line(user, name, expected_name):
    user.put("/profile", json={"displayName": name})

    assert user.get("/profile").json()["displayName"] == expected_name


@pytest.mark.parametrize("name", ["", "   ", "\u200b \u200e", "a" * 41, "Ada\0", 7])
def test_rejects_an_invalid_display_name(user, name):
    assert get_error(user.put("/profile", json={"displayName": name})) == (422, "validation_failed")


def test_renaming_keeps_sharing_and_totals(factory, user):
    factory.create_total(user, 25)

    user.put("/profile", json={"displayName": "Grace"})

    assert user.get_ranking() == [("Grace", 25, 1)]


def test_turning_sharing_off_deletes_only_the_callers_totals(factory, user, other_user):
    factory.create_total(user, 25)
    factory.create_total(other_user, 50)

    user.put("/profile", json={"shareFocusTotals": False})

    assert factory.list_values(FocusTotal.minutes) == [50]


def test_upload_concurrent_with_turning_sharing_off_leaves_no_total(factory, user):
    run_concurrently(
        lambda: user.put("/profile", json={"shareFocusTotals": False}),
        *[lambda: user.upload_total(25)] * 6,
    )

    assert factory.count_rows(FocusTotal) == 0


def test_user_without_a_name_is_not_shown_by_address(factory, user):
    factory.create_group(factory.create_user(None), user)

    assert user.get("/groups").json()[0]["members"][0]["displayName"] == "New member"


def test_deleting_the_account_removes_all_its_data(factory, user, other_user):
    factory.create_group(user)
    factory.create_total(user, 25)
    factory.create_plan(factory.create_partnership(user, other_user))
    factory.create_sign_in_code(user.email)

    user.delete("/profile")

    row_counts = {name: factory.count_rows(table) for name, table in Base.metadata.tables.items()}
    assert {name: count for name, count in row_counts.items() if count} == {
        "users": 1,
        "auth_sessions": 1,
    }


def test_deleting_the_account_passes_on_its_groups(factory, user, other_user):
    factory.create_group(user, other_user)

    user.delete("/profile")

    assert other_user.get("/groups").json()[0]["ownerId"] == str(other_user.id)


def test_deleting_the_account_revokes_its_token(user):
    user.delete("/profile")

    assert get_error(user.get("/profile")) == (401, "unauthenticated")


def test_partners_can_delete_their_accounts_concurrently(factory, user, other_user):
    factory.create_group(user, other_user)
    factory.create_plan(factory.create_partnership(user, other_user))

    responses = run_concurrently(
        lambda: user.delete("/profile"), lambda: other_user.delete("/profile")
    )

    assert [response.status_code for response in responses] == [204, 204]
