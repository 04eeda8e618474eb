from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from sqlalchemy import Engine

from tinlet.database import Database, create_database, create_database_engine
from tinlet.integrations.apple_revocation import AuthorizationRevoker
from tinlet.integrations.file_storage import FileStorage
from tinlet.integrations.identity import TrustedIssuer
from tinlet.integrations.mail import Mailer
from tinlet.integrations.receipts import ReceiptVerifier
from tinlet.models.subscription import Store
from tinlet.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Integrations:
    """The external services. Each entry point chooses the implementations."""

    identity_issuers: Sequence[TrustedIssuer]
    receipt_verifiers: Mapping[Store, ReceiptVerifier]
    apple_revoker: AuthorizationRevoker
    mailer: Mailer


@dataclass(frozen=True, kw_only=True)
class AppContext:
    """What the request handlers and the background jobs of one process share."""

    settings: Settings
    integrations: Integrations
    engine: Engine
    database: Database

    @property
    def file_storage(self) -> FileStorage:
        return FileStorage(self.settings.storage_directory)


def create_context(settings: Settings, integrations: Integrations) -> AppContext:
    engine = create_database_engine(settings)
    return AppContext(
        settings=settings,
        integrations=integrations,
        engine=engine,
        database=create_database(engine),
    )
