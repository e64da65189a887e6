"""The HTTP client, against a loopback server that follows the OpenAI transcription protocol."""

import asyncio
from dataclasses import dataclass, field

import pytest
from fastapi import FastAPI, Request, Response

from dev.environment import LOOPBACK_HOST, build_settings
from dev.processes import find_free_port
from evenhour.errors import ApiError
from evenhour.voice.audio import Recording
from evenhour.voice.transcription import HttpTranscriber, create_transcriber
from tests.support.servers import run_app

RECORDING = Recording(b"audio bytes", "audio/mp4")


@dataclass
class TranscriptionServer:
    url: str = ""
    status: int = 200
    body: str = '{"text": "Gym at six"}'
    requests: list = field(default_factory=list)


@pytest.fixture
def server():
    server = TranscriptionServer()
    app = FastAPI()

    @app.post("/v1/audio/transcriptions")
    async def transcribe_audio(request: Request):
        async with request.form() as form:
            file = (form["file"].filename, await form["file"].read())
            authorization = request.headers.get("Authorization")
            server.requests.append({**form, "file": file, "authorization": authorization})
        return Response(server.body, server.status)

    @app.post("/unresponsive/audio/transcriptions")
    async def wait_for_disconnect(request: Request):
        await request.body()
        await request.receive()

    with run_app(app) as server.url:
        yield server


def transcribe_recording(base_url, **options):
    return asyncio.run(HttpTranscriber(base_url, "base", None, **options).transcribe(RECORDING))


def test_returns_the_transcript(server):
    assert transcribe_recording(f"{server.url}/v1") == "Gym at six"


def test_sends_the_recording_with_the_configured_model_and_key(server, variables):
    transcription_variables = {
        "TRANSCRIPTION_BASE_URL": f"{server.url}/v1/",
        "TRANSCRIPTION_MODEL": "base",
        "TRANSCRIPTION_API_KEY": "key",
    }
    transcriber = create_transcriber(build_settings(variables | transcription_variables))

    asyncio.run(transcriber.transcribe(RECORDING))

    assert server.requests == [
        {
            "model": "base",
            "response_format": "json",
            "file": ("recording.m4a", b"audio bytes"),
            "authorization": "Bearer key",
        }
    ]


@pytest.mark.parametrize("status", [400, 401, 413, 429, 500])
def test_reports_an_error_status(server, status):
    server.status = status

    with pytest.raises(ApiError, match=f"Transcription failed: status {status}"):
        transcribe_recording(f"{server.url}/v1")


def test_does_not_log_a_malformed_reply(server, caplog):
    server.body = '{"transcript": "Gym at six"}'

    with pytest.raises(ApiError, match="ValidationError"):
        transcribe_recording(f"{server.url}/v1")

    assert "Gym" not in caplog.text


def test_reports_a_timeout(server):
    with pytest.raises(ApiError, match="Timeout"):
        transcribe_recording(f"{server.url}/unresponsive", timeout_seconds=0.3)


def test_reports_a_refused_connection():
    with pytest.raises(ApiError, match="ConnectError"):
        transcribe_recording(f"http://{LOOPBACK_HOST}:{find_free_port()}")
