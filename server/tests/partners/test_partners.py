import pytest

from evenhour.models import Partnership, SharedPlan
from tests.support.factory import get_error
from tests.support.servers import run_concurrently


def invite_partner(user, code):
    return user.post("/partners", json={"code": code})


def list_partners(user):
    return [
        (partnership["partner"]["displayName"], partnership["status"], partnership["direction"])
        for partnership in user.get("/partners").json()
    ]


def test_invitation_is_pending_for_both_users(user, other_user):
    invite_partner(user, other_user.partner_code)

    assert list_partners(user) == [("Ben", "pending", "outgoing")]
    assert list_partners(other_user) == [("Ada", "pending", "incoming")]


def test_accepts_a_code_in_lower_case_with_a_hyphen(user, other_user):
    code = other_user.partner_code.lower()

    assert invite_partner(user, f" {code[:3]}-{code[3:]} ").status_code == 200


def test_unknown_code_is_a_404(user):
    assert get_error(invite_partner(user, "000000")) == (404, "partner_code_not_found")


def test_rejects_the_callers_own_code(user):
    assert get_error(invite_partner(user, user.partner_code)) == (409, "own_partner_code")


def test_inviting_the_inviter_does_not_accept(factory, user, other_user):
    factory.create_partnership(other_user, user, "pending")

    invite_partner(user, other_user.partner_code)

    assert list_partners(user) == [("Ben", "pending", "incoming")]


def test_concurrent_mutual_invitations_create_one_partnership(factory, user, other_user):
    responses = run_concurrently(
        lambda: invite_partner(user, other_user.partner_code),
        lambda: invite_partner(other_user, user.partner_code),
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert factory.count_rows(Partnership) == 1


def test_invitee_accepts(factory, user, other_user):
    partnership = factory.create_partnership(user, other_user, "pending")

    other_user.post(f"/partners/{partnership.id}/accept")

    assert list_partners(user) == [("Ben", "active", "outgoing")]


def test_inviter_cannot_accept(factory, user, other_user):
    partnership = factory.create_partnership(user, other_user, "pending")

    assert get_error(user.post(f"/partners/{partnership.id}/accept")) == (403, "not_invitee")


@pytest.mark.parametrize("status", ["pending", "active"])
@pytest.mark.parametrize("side_index", [0, 1])
def test_either_side_ends_a_partnership(factory, user, other_user, status, side_index):
    partnership = factory.create_partnership(user, other_user, status)

    (user, other_user)[side_index].delete(f"/partners/{partnership.id}")

    assert (list_partners(user), list_partners(other_user)) == ([], [])


def test_ending_a_partnership_deletes_its_plans(factory, user, other_user):
    partnership = factory.create_partnership(user, other_user)
    factory.create_plan(partnership)

    user.delete(f"/partners/{partnership.id}")

    assert factory.count_rows(SharedPlan) == 0


def test_former_partners_can_pair_again(factory, user, other_user):
    factory.create_partnership(user, other_user, "ended")

    invite_partner(user, other_user.partner_code)

    assert list_partners(user) == [("Ben", "pending", "outgoing")]


def test_replaced_partner_code_stops_working(user, other_user):
    other_user.post("/profile/partner-code")

    response = invite_partner(user, other_user.partner_code)

    assert get_error(response) == (404, "partner_code_not_found")


def test_replacement_partner_code_works(user, other_user):
    code = other_user.post("/profile/partner-code").json()["partnerCode"]

    assert invite_partner(user, code).json()["partner"]["displayName"] == "Ben"


@pytest.mark.parametrize("side_index", [0, 1])
def test_rejects_a_51st_partnership_of_either_side(factory, user, other_user, side_index):
    for partner in factory.create_users(50):
        factory.create_partnership((user, other_user)[side_index], partner)

    response = invite_partner(user, other_user.partner_code)

    assert get_error(response) == (409, "partner_limit_reached")
