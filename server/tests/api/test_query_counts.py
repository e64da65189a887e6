import pytest
from sqlalchemy import Engine, event

from tests.support.scenario import AUTHENTICATED_OPERATION_IDS, Scenario


def create_large_scenario(factory):
    scenario = Scenario(factory)
    users = factory.create_users(4)
    for user in users:
        for group in (scenario.group, scenario.other_group):
            factory.add_member(group, user)
        factory.create_group(scenario.owner, user)
        factory.create_plan(factory.create_partnership(scenario.owner, user))
        factory.create_plan(scenario.partnership)
    return scenario


def count_queries(scenario, operation_id):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        scenario.send_request(scenario.owner, operation_id).raise_for_status()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize("operation_id", AUTHENTICATED_OPERATION_IDS)
def test_query_count_does_not_grow_with_rows(factory, operation_id):
    small_query_count = count_queries(Scenario(factory), operation_id)

    large_query_count = count_queries(create_large_scenario(factory), operation_id)

    assert large_query_count == small_query_count > 0
