"""Sends change notifications between processes with PostgreSQL LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from itertools import chain
from uuid import UUID

import psycopg
from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from tinlet.database import CONNECT_TIMEOUT_SECONDS
from tinlet.schemas.changes import Change, Topic

logger = logging.getLogger(__name__)

CHANNEL = "tinlet_changes"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30
MAX_QUEUED_CHANGE_COUNT = 100

NOTIFY_STATEMENT = select(func.pg_notify(CHANNEL, bindparam("payload")))


def announce_change(
    session: Session, topic: Topic, *, account_id: UUID | None = None, etag: str | None = None
) -> None:
    """Notify the devices of account_id, or all devices, when the transaction commits."""
    change = Change(topic=topic, account_id=account_id, etag=etag)
    session.execute(NOTIFY_STATEMENT, {"payload": change.model_dump_json()})


class ChangeListener:
    """Distributes notifications to the WebSocket connections of this process."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._queues_by_account: dict[UUID, set[asyncio.Queue[Change]]] = {}
        self._is_listening = False

    @contextmanager
    def subscribe_account(self, account_id: UUID) -> Iterator[asyncio.Queue[Change]]:
        queue = asyncio.Queue[Change](MAX_QUEUED_CHANGE_COUNT)
        if self._is_listening:
            queue.put_nowait(Change(topic=Topic.READY))
        account_queues = self._queues_by_account.setdefault(account_id, set())
        account_queues.add(queue)
        try:
            yield queue
        finally:
            account_queues.remove(queue)
            if not account_queues:
                del self._queues_by_account[account_id]

    async def listen_until_cancelled(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.Error as error:
                logger.warning("change listener disconnected: %s", error)
            except Exception:
                # No caller awaits this task, so an uncaught error would end it without a log entry.
                logger.exception("change listener failed")
            self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening = True
            self._distribute_change(Change(topic=Topic.READY))
            async for notification in connection.notifies():
                self._distribute_change(Change.model_validate_json(notification.payload))

    def _distribute_change(self, change: Change) -> None:
        queues = (
            chain.from_iterable(self._queues_by_account.values())
            if change.account_id is None
            else self._queues_by_account.get(change.account_id, set())
        )
        for queue in queues:
            # A client that has stopped reading syncs when it resumes.
            with suppress(asyncio.QueueFull):
                queue.put_nowait(change)
