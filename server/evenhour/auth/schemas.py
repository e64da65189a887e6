from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from evenhour.codes import TypedCode
from evenhour.profiles.schemas import Profile
from evenhour.schemas import Schema, remove_format_characters


def normalize_email(email: str) -> str:
    trimmed_email = remove_format_characters(email).strip()
    address = validate_email(trimmed_email, check_deliverability=False, allow_smtputf8=False)
    # Some mail software decodes RFC 2047 encoded words, which would change the recipient.
    if "=?" in address.local_part:
        raise ValueError("must not contain an encoded word")
    return f"{address.local_part}@{address.ascii_domain}".lower()


Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class CodeRequest(Schema):
    email: Email


class CodeVerification(Schema):
    email: Email
    code: TypedCode


class SignInResult(Schema):
    token: str
    profile: Profile
