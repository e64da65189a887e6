"""Tries every route as each kind of user who must not reach the owner's data."""

import pytest

from tests.support.factory import get_error
from tests.support.scenario import AUTHENTICATED_OPERATION_IDS, OPERATIONS, Scenario

OUTSIDER_ROLES = ["stranger", "pending partner", "ended partner", "former member"]

ERROR_BY_RESTRICTED_OPERATION_ID = {
    "getWeeklyLeaderboard": "group_not_found",
    "leaveGroup": "group_not_found",
    "removeGroupMember": "group_not_found",
    "replaceJoinCode": "group_not_found",
    "acceptPartnership": "partnership_not_found",
    "endPartnership": "partnership_not_found",
    "sendSharedPlan": "partnership_not_found",
    "removeSharedPlan": "plan_not_found",
}
SELF_SERVICE_OPERATION_IDS = [
    operation_id
    for operation_id in AUTHENTICATED_OPERATION_IDS
    if operation_id not in ERROR_BY_RESTRICTED_OPERATION_ID
]


@pytest.fixture
def scenario(factory):
    return Scenario(factory)


@pytest.fixture(params=OUTSIDER_ROLES)
def outsider(request, factory, scenario):
    outsider = factory.create_user("Outsider")
    match request.param:
        case "pending partner":
            factory.create_partnership(outsider, scenario.owner, "pending")
        case "ended partner":
            partnership = factory.create_partnership(scenario.owner, outsider)
            factory.create_plan(partnership)
            scenario.owner.delete(f"/partners/{partnership.id}")
        case "former member":
            outsider.post("/groups/join", json={"code": scenario.group.join_code})
            outsider.delete(f"/groups/{scenario.group.id}/membership")
    return outsider


def test_only_sign_in_voice_and_health_are_public():
    assert set(OPERATIONS) - set(AUTHENTICATED_OPERATION_IDS) == {
        "requestSignInCode",
        "verifySignInCode",
        "parseVoiceTask",
        "checkHealth",
    }


@pytest.mark.parametrize("operation_id", AUTHENTICATED_OPERATION_IDS)
def test_anonymous_user_is_rejected(client, scenario, operation_id):
    assert get_error(scenario.send_request(client, operation_id)) == (401, "unauthenticated")


@pytest.mark.parametrize("operation_id", AUTHENTICATED_OPERATION_IDS)
def test_revoked_token_is_rejected(scenario, operation_id):
    scenario.owner.post("/auth/sign-out")

    response = scenario.send_request(scenario.owner, operation_id)

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("operation_id", AUTHENTICATED_OPERATION_IDS)
def test_owner_is_allowed_and_sees_no_other_address(scenario, operation_id):
    response = scenario.send_request(scenario.owner, operation_id)

    assert response.is_success
    assert "@" not in response.text.replace(scenario.owner.email, "")


@pytest.mark.parametrize(("operation_id", "code"), ERROR_BY_RESTRICTED_OPERATION_ID.items())
def test_outsider_is_refused(scenario, outsider, operation_id, code):
    assert get_error(scenario.send_request(outsider, operation_id)) == (404, code)


@pytest.mark.parametrize("operation_id", SELF_SERVICE_OPERATION_IDS)
def test_outsider_sees_nothing_of_the_owners_data(scenario, outsider, operation_id):
    private_values = [
        scenario.owner.email,
        scenario.owner.partner_code,
        scenario.group.join_code,
        str(scenario.partnership.id),
        '"tasks"',
    ]

    response = scenario.send_request(outsider, operation_id)

    assert response.is_success
    assert [value for value in private_values if value in response.text] == []


def test_outsiders_partner_leaderboard_omits_the_owner(outsider):
    assert outsider.get_ranking() == [("Outsider", 0, 1)]


@pytest.mark.parametrize("operation_id", ["removeGroupMember", "replaceJoinCode"])
def test_member_cannot_manage_the_group(scenario, operation_id):
    response = scenario.send_request(scenario.member, operation_id)

    assert get_error(response) == (403, "not_group_owner")
