"""FastAPI dependencies that several features use.

They are coroutines because FastAPI runs a synchronous dependency in a thread pool.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from evenhour.rate_limits import get_client_network
from evenhour.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]


async def open_session(resources: ResourcesDep) -> AsyncIterator[AsyncSession]:
    async with resources.database.create_session() as session:
        yield session


# The function scope returns the connection to the pool before a slow client reads the response.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]


async def get_client_ip(request: Request) -> str:
    return get_client_network(request.client.host if request.client else "unknown")


ClientIp = Annotated[str, Depends(get_client_ip)]
