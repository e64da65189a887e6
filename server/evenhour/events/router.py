import asyncio

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from evenhour.auth.service import check_session
from evenhour.auth.tokens import UnauthenticatedError, decode_token
from evenhour.dependencies import ResourcesDep
from evenhour.error_handlers import DATABASE_OUTAGE_ERRORS
from evenhour.events.schemas import AuthenticateMessage
from evenhour.resources import Resources

AUTHENTICATION_TIMEOUT_SECONDS = 5
CLOSE_UNAUTHENTICATED = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: ResourcesDep) -> None:
    """The token arrives in the first message, because proxies log URLs."""
    await websocket.accept()
    try:
        token = await receive_token(websocket)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_events(websocket, resources, token))
            # Later messages are ignored; receiving them detects the disconnection.
            while True:
                await receive_text(websocket)
    except* (TimeoutError, ValidationError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* WebSocketDisconnect:
        pass


async def receive_text(websocket: WebSocket) -> str:
    """Unlike `WebSocket.receive_text`, this also works after the server has sent a close frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        return AuthenticateMessage.model_validate_json(await receive_text(websocket)).token


async def send_events(websocket: WebSocket, resources: Resources, token: str) -> None:
    """Forward events, checking `token` before each so that a revoked session receives none."""
    secret_key = resources.settings.secret_key
    try:
        with resources.events.subscribe(decode_token(token, secret_key).user_id) as queue:
            while True:
                event = await queue.get()
                await check_session(resources.database, decode_token(token, secret_key))
                await websocket.send_text(event.model_dump_json(by_alias=True))
    except UnauthenticatedError:
        await websocket.close(CLOSE_UNAUTHENTICATED)
    except DATABASE_OUTAGE_ERRORS:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
