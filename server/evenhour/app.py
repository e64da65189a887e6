"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from evenhour.auth.router import router as auth_router
from evenhour.body_limit import BodyLimitMiddleware
from evenhour.error_handlers import register_error_handlers
from evenhour.events.router import router as events_router
from evenhour.groups.router import router as groups_router
from evenhour.health.router import router as health_router
from evenhour.leaderboard.router import router as leaderboard_router
from evenhour.partners.router import router as partners_router
from evenhour.profiles.router import router as profiles_router
from evenhour.resources import Resources, open_resources
from evenhour.settings import Settings
from evenhour.shared_plans.router import router as shared_plans_router
from evenhour.voice.router import router as voice_router
from evenhour.voice.transcription import Transcriber

# Routes are matched in order, so the most requested feature is first.
ROUTERS: tuple[APIRouter, ...] = (
    leaderboard_router,
    auth_router,
    profiles_router,
    groups_router,
    partners_router,
    shared_plans_router,
    voice_router,
    events_router,
    health_router,
)


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def include_routers(app: FastAPI) -> None:
    for router in ROUTERS:
        app.include_router(router, generate_unique_id_function=get_operation_id)


def create_app(settings: Settings, transcriber: Transcriber | None) -> FastAPI:
    """Build the API. With `transcriber` None, `POST /voice/parse` answers 503."""

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[dict[str, Resources]]:
        async with open_resources(settings, transcriber) as resources:
            yield {"resources": resources}

    app = FastAPI(lifespan=manage_resources, openapi_url=None, redirect_slashes=False)
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    include_routers(app)
    return app
