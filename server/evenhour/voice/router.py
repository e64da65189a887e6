from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, File

from evenhour.dependencies import ClientIp, ResourcesDep
from evenhour.errors import ApiError, ErrorCode, declare_errors
from evenhour.voice.audio import read_recording
from evenhour.voice.parser import parse_task_draft
from evenhour.voice.schemas import VoiceDraft, VoiceUpload

router = APIRouter(prefix="/voice", tags=["voice"])


@router.post(
    "/parse",
    responses=declare_errors(
        ErrorCode.UNSUPPORTED_AUDIO,
        ErrorCode.AUDIO_TOO_LONG,
        ErrorCode.NO_SPEECH,
        ErrorCode.RATE_LIMITED,
        ErrorCode.TRANSCRIPTION_UNAVAILABLE,
    ),
)
async def parse_voice_task(
    upload: Annotated[VoiceUpload, File()], client_ip: ClientIp, resources: ResourcesDep
) -> VoiceDraft:
    """Turn a recording into a task draft. It needs no token and stores nothing."""
    if resources.transcriber is None:
        raise ApiError(ErrorCode.TRANSCRIPTION_UNAVAILABLE, "TRANSCRIPTION_BASE_URL is not set")
    limiter, settings = resources.rate_limiter, resources.settings
    await limiter.count_request("voice-per-ip", client_ip, settings.hourly_voice_requests_per_ip)
    recording = read_recording(await upload.audio.read())
    # Only a request that reaches the paid service counts against the global cap.
    await limiter.count_request("voice", "all", settings.daily_voice_requests, timedelta(days=1))

    transcript = await resources.transcriber.transcribe(recording)
    draft = parse_task_draft(transcript, upload.reference_time)
    if not draft.title and draft.start_minute is None and draft.date is None:
        raise ApiError(ErrorCode.NO_SPEECH, "audio contains no task")
    return VoiceDraft.model_validate(draft)
