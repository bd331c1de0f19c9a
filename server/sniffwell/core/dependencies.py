"""What an entry point hands to the application, and how routes receive it."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from sniffwell.core.clock import Clock
from sniffwell.core.database import Database
from sniffwell.core.mail import Mailer
from sniffwell.core.media_storage import MediaStorage
from sniffwell.core.settings import ApiSettings


@dataclass(frozen=True)
class Dependencies:
    settings: ApiSettings
    database: Database
    clock: Clock
    mailer: Mailer
    media_storage: MediaStorage


# These providers are async because FastAPI would run a plain function in a worker thread.
async def get_dependencies(connection: HTTPConnection) -> Dependencies:
    dependencies: Dependencies = connection.app.state.dependencies
    return dependencies


AppDependencies = Annotated[Dependencies, Depends(get_dependencies)]


async def get_clock(dependencies: AppDependencies) -> Clock:
    return dependencies.clock


async def open_request_session(dependencies: AppDependencies) -> AsyncIterator[Session]:
    async with dependencies.database.open_session() as session:
        yield session


async def get_client_ip(connection: HTTPConnection) -> str:
    """Return the address that rate limits count. An IPv6 subscriber holds a whole /64 network."""
    host = connection.client.host if connection.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


AppClock = Annotated[Clock, Depends(get_clock)]
RequestSession = Annotated[Session, Depends(open_request_session, scope="function")]
ClientIp = Annotated[str, Depends(get_client_ip)]
