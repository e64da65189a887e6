import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib
from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.auth.models import AuthSession, SignInCode
from evenhour.auth.sign_in_codes import CODE_LIFETIME_MINUTES, create_sign_in_code
from evenhour.settings import Settings

logger = logging.getLogger(__name__)

SEND_SIGN_IN_CODE = "send_sign_in_code"
SMTP_TIMEOUT_SECONDS = 15
FIRST_PERMANENT_SMTP_STATUS = 500


def build_sign_in_mail(sender: str, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = f"{code} is your Evenhour sign-in code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(
        f"Enter this code in Evenhour to sign in:\n\n{code}\n\n"
        f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message


async def send_sign_in_code(session: AsyncSession, settings: Settings, email: str) -> None:
    """Create and mail a code. It is created here so that it never passes through the queue."""
    code = await create_sign_in_code(session, settings.secret_key, email)
    try:
        await aiosmtplib.send(
            build_sign_in_mail(settings.mail_from, email, code),
            recipients=[email],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except aiosmtplib.SMTPRecipientsRefused as error:
        status = error.recipients[0].code
        if status < FIRST_PERMANENT_SMTP_STATUS:
            raise
        logger.warning("The SMTP server permanently refused a recipient with status %d", status)


async def delete_expired_credentials(session: AsyncSession) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.expires_at < func.now()))
    await session.execute(delete(AuthSession).where(AuthSession.expires_at < func.now()))
