import asyncio
from concurrent.futures import ThreadPoolExecutor

from fastapi import APIRouter
from sqlalchemy import select

from tinlet.api.dependencies import ContextDependency, DatabaseDependency
from tinlet.schemas.health import Health
from tinlet.services.readiness import check_readiness

router = APIRouter(tags=["health"])

# The check needs no token and waits for the storage, so it gets one thread.
readiness_executor = ThreadPoolExecutor(max_workers=1)


@router.get("/health")
def get_health(database: DatabaseDependency) -> Health:
    """Returns 200 if the database answers, otherwise 503."""
    with database.begin() as session:
        session.execute(select(1))
    return Health(status="ok")


@router.get("/ready")
async def get_readiness(context: ContextDependency) -> Health:
    """Returns 200 if the database, the file storage and the worker all work.

    Errors: 503 `database_unavailable`, `database_not_migrated`, `storage_unavailable` or
    `worker_unavailable`.
    """
    await asyncio.wrap_future(readiness_executor.submit(check_readiness, context))
    return Health(status="ok")
