"""The base class and field types of request and response bodies."""

import unicodedata

from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def normalize_line(value: object) -> object:
    """Trim `value` and collapse its whitespace; reject control characters and lone surrogates."""
    if not isinstance(value, str):
        return value
    line = " ".join(value.split())
    if any(unicodedata.category(character) in ("Cc", "Cs") for character in line):
        raise ValueError("must not contain control characters")
    return line


SingleLine = BeforeValidator(normalize_line)
