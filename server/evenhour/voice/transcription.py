"""The client of an OpenAI-compatible transcription service."""

import asyncio
import logging
from typing import Protocol

import httpx
from pydantic import BaseModel, SecretStr, ValidationError

from evenhour.errors import ApiError, ErrorCode
from evenhour.settings import Settings
from evenhour.voice.audio import Recording

logger = logging.getLogger(__name__)

# Below the app's 10-second request timeout.
DEFAULT_TIMEOUT_SECONDS = 8.0


class Transcriber(Protocol):
    async def transcribe(self, recording: Recording) -> str: ...


class TranscriptionReply(BaseModel):
    text: str


class HttpTranscriber:
    def __init__(
        self,
        base_url: str,
        model: str,
        api_key: SecretStr | None,
        timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
    ) -> None:
        self._url = f"{base_url.rstrip('/')}/audio/transcriptions"
        self._model = model
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._timeout_seconds = timeout_seconds
        # Loading the CA bundle blocks, so it is done once and not for each request.
        self._ssl_context = httpx.create_ssl_context()

    async def transcribe(self, recording: Recording) -> str:
        try:
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._post_recording(recording)
            response.raise_for_status()
            return TranscriptionReply.model_validate_json(response.content).text
        except httpx.HTTPStatusError as error:
            reason = f"status {error.response.status_code}"
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            # The message of a ValidationError quotes the reply, which may hold the transcript.
            reason = type(error).__name__
        logger.error("Transcription failed: %s", reason)
        raise ApiError(ErrorCode.TRANSCRIPTION_UNAVAILABLE, f"Transcription failed: {reason}")

    async def _post_recording(self, recording: Recording) -> httpx.Response:
        async with httpx.AsyncClient(
            verify=self._ssl_context, timeout=self._timeout_seconds
        ) as client:
            return await client.post(
                self._url,
                headers=self._headers,
                data={"model": self._model, "response_format": "json"},
                files={"file": (recording.filename, recording.content, recording.media_type)},
            )


def create_transcriber(settings: Settings) -> Transcriber | None:
    if settings.transcription_base_url is None or settings.transcription_model is None:
        return None
    return HttpTranscriber(
        str(settings.transcription_base_url),
        settings.transcription_model,
        settings.transcription_api_key,
    )
