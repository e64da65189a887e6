from dataclasses import dataclass, field
from io import BytesIO

from tinytag import TinyTag, TinyTagException

from evenhour.errors import ApiError, ErrorCode

MAX_DURATION_SECONDS = 30
# A recorder that is stopped at 30 s still flushes its last frames.
DURATION_TOLERANCE_SECONDS = 1
EXTENSION_BY_MEDIA_TYPE = {"audio/mp4": "m4a", "audio/wav": "wav"}


@dataclass(frozen=True)
class Recording:
    content: bytes = field(repr=False)
    media_type: str

    @property
    def filename(self) -> str:
        """Transcription services select the decoder by the file extension."""
        return f"recording.{EXTENSION_BY_MEDIA_TYPE[self.media_type]}"


def read_recording(content: bytes) -> Recording:
    """Validate the format and duration that the container of `content` declares."""
    unsupported_error = ApiError(ErrorCode.UNSUPPORTED_AUDIO, "audio must be an M4A or WAV file")
    try:
        metadata = TinyTag.get(file_obj=BytesIO(content), tags=False)
    except TinyTagException as error:
        raise unsupported_error from error
    media_type = (metadata.mime_type or "").partition(";")[0]
    if media_type not in EXTENSION_BY_MEDIA_TYPE or metadata.duration is None:
        raise unsupported_error
    if metadata.duration > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS:
        message = f"audio lasts {metadata.duration:.1f} s; the limit is {MAX_DURATION_SECONDS} s"
        raise ApiError(ErrorCode.AUDIO_TOO_LONG, message)
    return Recording(content, media_type)
