import logging

from sqlalchemy import insert, select

from tinlet.context import AppContext
from tinlet.models.account import (
    Account,
    DeletedAccount,
    DeletedAccountToken,
    IdentityProvider,
    SessionToken,
    UsedTrial,
)
from tinlet.models.stored_file import PendingDirectoryRemoval
from tinlet.schemas.changes import Topic
from tinlet.services.accounts import hash_identity, lock_account
from tinlet.services.changes import announce_change
from tinlet.services.revocations import queue_revocation

logger = logging.getLogger(__name__)


def delete_account(
    context: AppContext, account: Account, *, authorization_code: str | None
) -> None:
    """Delete the rows of account, and queue the removal of its files and Apple's revocation."""
    identity_hash = hash_identity(account, context.settings.secret_key)
    tokens_query = select(SessionToken.token_hash, SessionToken.expires_at).filter_by(
        account_id=account.id
    )
    with context.database.begin() as session:
        locked_account = lock_account(session, account.id)
        session.execute(
            insert(DeletedAccountToken).from_select(["token_hash", "expires_at"], tokens_query)
        )
        # Foreign keys cascade to sessions, subscriptions, file rows and snapshots.
        session.delete(locked_account)
        session.add(DeletedAccount(id=account.id))
        session.merge(UsedTrial(identity_hash=identity_hash, trial_ends_at=account.trial_ends_at))
        session.add(PendingDirectoryRemoval(account_id=account.id))
        if authorization_code and account.provider == IdentityProvider.APPLE:
            queue_revocation(session, account, authorization_code)
        announce_change(session, Topic.SESSION, account_id=account.id)


def remove_pending_directories(context: AppContext) -> None:
    """Remove the files of deleted accounts. The worker repeats a removal that failed."""
    query = select(PendingDirectoryRemoval).with_for_update(skip_locked=True)
    with context.database.begin() as session:
        for removal in session.scalars(query).all():
            try:
                context.file_storage.remove_account_directory(removal.account_id)
            except OSError:
                logger.exception("cannot remove the files of account %s", removal.account_id)
            else:
                session.delete(removal)
