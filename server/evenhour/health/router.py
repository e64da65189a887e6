from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from evenhour.dependencies import ResourcesDep
from evenhour.errors import declare_errors
from evenhour.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health", responses=declare_errors())
async def check_health(resources: ResourcesDep) -> Health:
    """Check PostgreSQL. Redis is not checked, because most routes work without it."""
    await resources.database.fetch_rows(select(1))
    return Health()
