from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from tinlet.context import AppContext
from tinlet.database import Database


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDependency = Annotated[AppContext, Depends(get_context)]


async def get_database(context: ContextDependency) -> Database:
    return context.database


# Handlers open their own transaction. A session held by a dependency would keep its connection
# while the request waits for a thread, which deadlocks once all threads wait for a connection.
DatabaseDependency = Annotated[Database, Depends(get_database)]
