"""The production and development entry points."""

import signal
import subprocess
import sys

import httpx
import pytest
from pydantic import ValidationError

from dev.databases import add_database_suffix
from dev.environment import (
    LOOPBACK_HOST,
    SERVER_DIRECTORY,
    build_process_environment,
    build_settings,
)
from dev.processes import find_free_port, run_module, wait_for_port
from tests.support.servers import wait_until


def run_python(*arguments, variables):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_process_environment(variables),
        capture_output=True,
        text=True,
        timeout=60,
    )


def test_refuses_to_start_without_a_secret(variables):
    result = run_python("-m", "evenhour.asgi", variables=variables | {"SECRET_KEY": ""})

    assert result.returncode == 1
    assert "secret_key\n  Field required" in result.stderr


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"SECRET_KEY": "short"}, "secret_key"),
        ({"TRANSCRIPTION_MODEL": "base"}, "must be set together"),
    ],
)
def test_rejects_invalid_settings(variables, overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        build_settings(variables | overrides)


def test_production_entries_import_no_development_code(variables):
    script = "import sys, evenhour.asgi, evenhour.worker; print('dev' in sys.modules)"

    assert run_python("-c", script, variables=variables).stdout == "False\n"


@pytest.mark.parametrize("path", ["/dev/mail?to=ada@example.com", "/docs", "/openapi.json"])
def test_production_has_no_development_routes(client, path):
    assert client.get(path).status_code == 404


def test_production_does_not_enable_cors(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8082"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.fixture
def dev_variables(variables, empty_storage):
    return {
        "DATABASE_URL": add_database_suffix(variables["DATABASE_URL"], "dev_entry"),
        "REDIS_URL": variables["REDIS_URL"],
        "API_PORT": str(find_free_port()),
    }


@pytest.mark.parametrize(
    ("name", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_dev_entry_names_the_variable_of_an_unreachable_service(dev_variables, name, scheme):
    closed_url = f"{scheme}://{LOOPBACK_HOST}:{find_free_port()}/0"

    result = run_python("-m", "dev", variables=dev_variables | {name: closed_url})

    [line] = result.stderr.splitlines()
    assert (result.returncode, f"set {name}" in line) == (1, True)


def test_dev_entry_signs_in_a_sample_member_and_stops_on_sigterm(dev_variables):
    port, email = int(dev_variables["API_PORT"]), "noor@example.com"
    with (
        run_module("dev", "--reset", variables=dev_variables) as process,
        httpx.Client(base_url=f"http://{LOOPBACK_HOST}:{port}", timeout=30) as client,
    ):
        wait_for_port(port, process)
        client.post("/auth/request-code", json={"email": email})
        wait_until(lambda: client.get("/dev/mail", params={"to": email}).is_success)
        code = client.get("/dev/mail", params={"to": email}).json()["code"]
        result = client.post("/auth/verify", json={"email": email, "code": code}).json()
        process.send_signal(signal.SIGTERM)

        assert (result["profile"]["displayName"], process.wait(30)) == ("Noor", 0)
