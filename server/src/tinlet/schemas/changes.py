from enum import StrEnum
from uuid import UUID

from tinlet.schemas.base import Schema


class Topic(StrEnum):
    # Changes are delivered from now on, and earlier ones may have been missed.
    READY = "ready"
    CATALOG = "catalog"
    SHOPS = "shops"
    SNAPSHOT = "snapshot"
    ENTITLEMENT = "entitlement"
    # A session of the account was revoked. The server handles this topic and does not forward it.
    SESSION = "session"


class Change(Schema):
    topic: Topic
    # None addresses all accounts.
    account_id: UUID | None = None
    etag: str | None = None


class LiveCredentials(Schema):
    token: str
