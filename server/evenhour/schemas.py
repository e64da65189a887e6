"""The base class and field types of request and response bodies."""

import re
import unicodedata

from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

CONTROL_OR_SURROGATE_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff]")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def remove_format_characters(text: str) -> str:
    """Remove the invisible characters that pasted text carries, such as direction marks."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def normalize_line(value: object) -> object:
    """Trim `value` and collapse its whitespace. A line of invisible characters becomes empty."""
    if not isinstance(value, str):
        return value
    line = " ".join(value.split())
    if CONTROL_OR_SURROGATE_PATTERN.search(line):
        raise ValueError("must not contain control characters")
    distinct_characters = "".join(set(line))
    return line if remove_format_characters(distinct_characters).strip() else ""


SingleLine = BeforeValidator(normalize_line)
