"""Encryption and authentication of the SMTP connection, with a self-signed certificate."""

import ssl
import subprocess

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from aiosmtplib import SMTPException

from dev.environment import LOOPBACK_HOST, build_settings
from dev.mail_sink import START_TIMEOUT_SECONDS, MailSink
from evenhour.auth.tasks import send_sign_in_code
from evenhour.jobs import run_with_session

EMAIL = "ada@example.com"
# The aiosmtpd option that takes the server's TLS context.
CONTEXT_OPTION_BY_SECURITY = {"tls": "ssl_context", "starttls": "tls_context"}


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A PEM file with a certificate for the loopback address and its key."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout - -out - -subj /CN=localhost"
        f" -addext subjectAltName=IP:{LOOPBACK_HOST}"
    )
    path = tmp_path_factory.mktemp("tls") / "certificate.pem"
    path.write_bytes(subprocess.run(command.split(), capture_output=True, check=True).stdout)
    return path


@pytest.fixture
def trusted_certificate(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))


@pytest.fixture
def start_tls_server(certificate_path, settings, exit_stack):
    """Start an SMTP server for one `SMTP_SECURITY` value, and return its list of mails."""

    def start(security, **options):
        mails = []
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        context.load_cert_chain(certificate_path)
        controller = Controller(
            MailSink(mails.append),
            LOOPBACK_HOST,
            settings.smtp_port,
            server_hostname="localhost",
            ready_timeout=START_TIMEOUT_SECONDS,
            **{CONTEXT_OPTION_BY_SECURITY[security]: context},
            **options,
        )
        controller.start()
        exit_stack.callback(controller.stop)
        return mails

    return start


@pytest.fixture
def send_code(variables, empty_storage):
    def send(**overrides):
        settings = build_settings(variables | overrides)
        run_with_session(settings, lambda session: send_sign_in_code(session, settings, EMAIL))

    return send


@pytest.mark.parametrize("security", ["tls", "starttls"])
def test_delivers_over_an_encrypted_connection(
    trusted_certificate, start_tls_server, send_code, security
):
    mails = start_tls_server(security)

    send_code(SMTP_SECURITY=security)

    assert [mail.to for mail in mails] == [EMAIL]


@pytest.mark.parametrize("security", ["tls", "starttls"])
def test_rejects_an_untrusted_certificate(start_tls_server, send_code, security):
    start_tls_server(security)

    with pytest.raises((SMTPException, OSError), match="CERTIFICATE_VERIFY_FAILED"):
        send_code(SMTP_SECURITY=security)


def test_does_not_fall_back_to_plain_text_when_starttls_is_missing(mailbox, send_code):
    with pytest.raises(SMTPException, match="STARTTLS"):
        send_code(SMTP_SECURITY="starttls")

    assert mailbox == []


def test_authenticates_with_the_configured_credentials(
    trusted_certificate, start_tls_server, send_code
):
    credentials = []

    def record_credentials(_server, _session, _envelope, _mechanism, login_password):
        credentials.append(tuple(login_password))
        return AuthResult(success=True)

    start_tls_server("starttls", authenticator=record_credentials)

    send_code(SMTP_SECURITY="starttls", SMTP_USERNAME="evenhour", SMTP_PASSWORD="secret")

    assert credentials == [(b"evenhour", b"secret")]
