import json
from base64 import b64decode

import pytest

from dev.mail_sink import MailSink, run_smtp_server
from dev.processes import WORKER_ARGUMENTS, run_module
from evenhour.auth.tasks import SEND_SIGN_IN_CODE
from evenhour.jobs import create_celery_app
from evenhour.models import SignInCode
from tests.support.servers import wait_until

EMAIL = "ada@example.com"


class RefusingSink(MailSink):
    """Answers the first recipient with `status` and accepts later ones."""

    def __init__(self, mails, status):
        super().__init__(mails.append)
        self._replies = [f"{status} Refused"]

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self._replies.pop() if self._replies else "250 OK"


@pytest.fixture
def send_code(settings, empty_storage):
    """Run the task in this process. Celery then retries without a delay."""
    return lambda email: create_celery_app(settings).tasks[SEND_SIGN_IN_CODE].apply([email])


def test_mailed_code_signs_in(client, mailbox, send_code):
    send_code(EMAIL)

    response = client.post("/auth/verify", json={"email": EMAIL, "code": mailbox[0].code})

    assert response.status_code == 200


def test_subject_shows_the_code(mailbox, send_code):
    send_code(EMAIL)

    assert mailbox[0].subject == f"{mailbox[0].code} is your Evenhour sign-in code"


def test_mail_goes_to_the_literal_address(mailbox, send_code):
    send_code("o'neil+focus@example.com")

    assert [mail.to for mail in mailbox] == ["o'neil+focus@example.com"]


@pytest.mark.parametrize(("status", "expected_mail_count"), [(451, 1), (550, 0)])
def test_retries_only_a_temporary_refusal(settings, send_code, status, expected_mail_count):
    mails = []
    with run_smtp_server(RefusingSink(mails, status), settings.smtp_port):
        send_code(EMAIL)

    assert len(mails) == expected_mail_count


def test_queue_holds_the_address_and_no_code(client, redis):
    client.post("/auth/request-code", json={"email": " Ada@Example.com"})

    arguments, keyword_arguments, _ = json.loads(
        b64decode(json.loads(redis.rpop("celery"))["body"])
    )
    assert (arguments, keyword_arguments) == ([EMAIL], {})


def test_worker_delivers_mail_after_an_smtp_outage(client, factory, settings, variables):
    mails = []
    client.post("/auth/request-code", json={"email": EMAIL})

    with run_module(*WORKER_ARGUMENTS, variables=variables):
        # A second hash shows that the first attempt failed and was retried.
        first_hashes = wait_until(lambda: factory.list_values(SignInCode.code_hash))
        wait_until(lambda: factory.list_values(SignInCode.code_hash) != first_hashes)
        with run_smtp_server(MailSink(mails.append), settings.smtp_port):
            [mail] = wait_until(lambda: mails)

    assert client.post("/auth/verify", json={"email": EMAIL, "code": mail.code}).status_code == 200
