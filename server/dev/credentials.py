from evenhour.auth.sign_in_codes import create_sign_in_code
from evenhour.jobs import run_with_session
from evenhour.settings import Settings


def store_sign_in_code(settings: Settings, email: str) -> str:
    """Create a valid code for `email` without the worker or mail."""
    return run_with_session(
        settings, lambda session: create_sign_in_code(session, settings.secret_key, email)
    )
