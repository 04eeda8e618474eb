"""The WebSocket that announces changes. Its messages carry no user data."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from tinlet.api.dependencies import ContextDependency
from tinlet.context import AppContext
from tinlet.errors import ServiceUnavailableError, UnauthorizedError
from tinlet.models.account import Account
from tinlet.schemas.changes import Change, LiveCredentials
from tinlet.services.changes import ChangeListener
from tinlet.services.sessions import authenticate_token

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


@asynccontextmanager
async def run_change_listener(app: FastAPI) -> AsyncIterator[dict[str, ChangeListener]]:
    listener = ChangeListener(app.state.context.settings.database_url)
    task = asyncio.create_task(listener.listen_until_cancelled())
    try:
        yield {"change_listener": listener}
    finally:
        task.cancel()
        await asyncio.wait([task])


router = APIRouter(lifespan=run_change_listener)


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, context: ContextDependency) -> None:
    # A close code reaches the client only after the handshake is accepted.
    await websocket.accept()
    try:
        account = await authenticate_websocket(websocket, context)
    except WebSocketDisconnect:
        return
    except (UnauthorizedError, ValidationError):
        await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        return
    except (TimeoutError, ServiceUnavailableError, SQLAlchemyError):
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        return

    listener: ChangeListener = websocket.state.change_listener
    with listener.subscribe_account(account.id) as queue:
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(send_changes, websocket, queue)
            await wait_for_disconnect(websocket)
            tasks.cancel_scope.cancel()


async def authenticate_websocket(websocket: WebSocket, context: AppContext) -> Account:
    """Read the token from the first message, because proxies log a token in the URL."""
    with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    credentials = LiveCredentials.model_validate_json(message.get("text") or "")
    return await run_in_threadpool(authenticate_token, context, credentials.token)


async def send_changes(websocket: WebSocket, queue: asyncio.Queue[Change]) -> None:
    while True:
        change = await queue.get()
        message = change.model_dump_json(exclude={"account_id"}, exclude_none=True)
        try:
            await websocket.send_text(message)
        except WebSocketDisconnect:
            return


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
