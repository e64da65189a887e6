import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.environment import build_raised_rate_limits
from evenhour.openapi import OPENAPI_PATH, build_openapi_document

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def base_url(start_api):
    return str(start_api(**build_raised_rate_limits()).base_url)


def test_openapi_file_is_current():
    hint = "Run `poetry run python -m evenhour.openapi`, then `npm run generate:api`."

    assert json.loads(OPENAPI_PATH.read_text()) == build_openapi_document(), hint


@schema.parametrize()
@hypothesis_settings(
    max_examples=15,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_generated_requests_get_declared_responses(case, base_url, user):
    headers = {"Authorization": f"Bearer {user.token}"}

    case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)
