from collections.abc import Callable
from typing import Concatenate, ParamSpec, TypeVar

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from tinlet.api.dependencies import get_context

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


async def run_in_transaction(
    request: Request,
    service: Callable[Concatenate[Session, Parameters], Result],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """Call a blocking service in a thread, because SQLAdmin runs its views on the event loop."""
    context = await get_context(request)

    def call_service() -> Result:
        with context.database.begin() as session:
            return service(session, *args, **kwargs)

    return await run_in_threadpool(call_service)
