"""Writes openapi.json: `python -m evenhour.openapi`."""

import json
from pathlib import Path
from typing import Any

from fastapi import FastAPI
from pydantic import TypeAdapter

from evenhour.app import include_routers
from evenhour.auth.dependencies import RENEWED_TOKEN_HEADER
from evenhour.events.schemas import AuthenticateMessage, ServerEvent

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
DESCRIPTION = (
    f"Any authenticated response may carry a replacement token in `{RENEWED_TOKEN_HEADER}`. "
    "The WebSocket at `/events` takes one `AuthenticateMessage`, then sends `ServerEvent`s."
)


def build_websocket_schemas() -> dict[str, Any]:
    """OpenAPI cannot describe a WebSocket, so its messages are listed as components only."""
    schemas: dict[str, Any] = {}
    adapters: dict[str, TypeAdapter[Any]] = {
        "AuthenticateMessage": TypeAdapter(AuthenticateMessage),
        "ServerEvent": TypeAdapter(ServerEvent),
    }
    for name, adapter in adapters.items():
        schema = adapter.json_schema(
            mode="serialization", ref_template="#/components/schemas/{model}"
        )
        schemas |= schema.pop("$defs", {})
        schemas[name] = schema
    return schemas


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Evenhour API", version="1", description=DESCRIPTION)
    include_routers(app)
    document = app.openapi()
    document["components"]["schemas"] |= build_websocket_schemas()
    return document


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
