from fastapi import APIRouter
from sqlalchemy import select

from tinlet.api.dependencies import DatabaseDependency
from tinlet.schemas.health import Health

router = APIRouter(tags=["health"])


@router.get("/health")
def get_health(database: DatabaseDependency) -> Health:
    """Returns 200 if the database answers, otherwise 503."""
    with database.begin() as session:
        session.execute(select(1))
    return Health(status="ok")
