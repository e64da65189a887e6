from dataclasses import dataclass

from evenhour.voice.audio import Recording


@dataclass
class FixedTranscriber:
    transcript: str

    async def transcribe(self, recording: Recording) -> str:
        return self.transcript
