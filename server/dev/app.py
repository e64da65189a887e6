"""The production API with stand-ins, CORS for the browser preview, and a route that reads mail."""

from collections.abc import Mapping

from fastapi import FastAPI, HTTPException
from fastapi.middleware.cors import CORSMiddleware

from dev.mail_sink import Mail
from dev.transcriber import FixedTranscriber
from evenhour.app import create_app
from evenhour.auth.dependencies import RENEWED_TOKEN_HEADER
from evenhour.auth.schemas import Email
from evenhour.settings import Settings

TRANSCRIPT = "Write the quarterly report tomorrow at half past nine for ninety minutes"
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(settings: Settings, latest_mail_by_address: Mapping[str, Mail]) -> FastAPI:
    app = create_app(settings, FixedTranscriber(TRANSCRIPT))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[RENEWED_TOKEN_HEADER, "Retry-After"],
    )

    @app.get("/dev/mail")
    async def get_latest_mail(to: Email) -> Mail:
        if to not in latest_mail_by_address:
            raise HTTPException(404, f"No mail has arrived for {to}")
        return latest_mail_by_address[to]

    return app
