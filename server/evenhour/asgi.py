"""Production entry of the API: `uvicorn evenhour.asgi:app`."""

from evenhour.app import create_app
from evenhour.settings import Settings
from evenhour.voice.transcription import create_transcriber

settings = Settings()
app = create_app(settings, create_transcriber(settings))
