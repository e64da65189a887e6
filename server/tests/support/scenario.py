"""One user's data, and a valid request to it for every authenticated operation."""

from evenhour.openapi import build_openapi_document
from tests.support.factory import WEEK_START, build_plan

OPERATIONS = {
    operation["operationId"]: (method.upper(), path, "security" in operation)
    for path, path_item in build_openapi_document()["paths"].items()
    for method, operation in path_item.items()
}
AUTHENTICATED_OPERATION_IDS = [name for name, (*_, is_secured) in OPERATIONS.items() if is_secured]


class Scenario:
    """`owner` has a group with `member`, and an active partnership with a plan from `partner`."""

    def __init__(self, factory):
        self.owner = factory.create_user("Owner", minutes=100)
        self.member = factory.create_user("Member", minutes=50)
        self.partner = factory.create_user("Partner", minutes=25)
        self.group = factory.create_group(self.owner, self.member)
        self.other_group = factory.create_group(self.member, name="Other group")
        self.partnership = factory.create_partnership(self.partner, self.owner)
        self.plan = factory.create_plan(self.partnership)

    def send_request(self, caller, operation_id):
        method, path, _ = OPERATIONS[operation_id]
        url = path.format(
            groupId=self.group.id,
            userId=self.member.id,
            partnershipId=self.partnership.id,
            planId=self.plan.id,
        )
        week = {"weekStart": str(WEEK_START)}
        options = {
            "getWeeklyLeaderboard": {"params": week | {"groupId": str(self.group.id)}},
            "replaceWeeklyFocusTotal": {"json": week | {"minutes": 5}},
            "updateProfile": {"json": {"displayName": "Renamed"}},
            "createGroup": {"json": {"name": "New group"}},
            "joinGroup": {"json": {"code": self.other_group.join_code}},
            "invitePartner": {"json": {"code": self.member.partner_code}},
            "sendSharedPlan": {
                "json": build_plan(self.partner if caller is self.owner else self.owner)
            },
        }
        return caller.request(method, url, **options.get(operation_id, {}))
