import wave
from io import BytesIO

SAMPLE_RATE = 16_000
SAMPLE_BYTE_COUNT = 2


def build_wav(duration_seconds: int = 1) -> bytes:
    """Build a silent mono recording."""
    buffer = BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setparams((1, SAMPLE_BYTE_COUNT, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(bytes(duration_seconds * SAMPLE_RATE * SAMPLE_BYTE_COUNT))
    return buffer.getvalue()
