"""Revokes the Sign in with Apple authorizations of deleted accounts, with retries."""

import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tinlet.clock import get_current_time
from tinlet.context import AppContext
from tinlet.integrations.apple_revocation import AuthorizationRevoker, RevocationError
from tinlet.models.account import Account, PendingRevocation

logger = logging.getLogger(__name__)

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)
RETRY_PERIOD = timedelta(days=1)


def queue_revocation(session: Session, account: Account, authorization_code: str) -> None:
    session.add(
        PendingRevocation(
            account_id=account.id,
            subject=account.subject,
            authorization_code=authorization_code,
            expires_at=get_current_time() + AUTHORIZATION_CODE_LIFETIME,
        )
    )


def send_pending_revocations(context: AppContext) -> None:
    query = select(PendingRevocation).with_for_update(skip_locked=True)
    with context.database.begin() as session:
        for revocation in session.scalars(query).all():
            try:
                send_revocation(context.integrations.apple_revoker, revocation)
            except RevocationError as error:
                logger.warning("revocation of account %s failed: %s", revocation.account_id, error)
                if get_current_time() < revocation.expires_at:
                    continue
            session.delete(revocation)


def send_revocation(revoker: AuthorizationRevoker, revocation: PendingRevocation) -> None:
    if revocation.refresh_token is None:
        revocation.refresh_token = revoker.fetch_refresh_token(
            authorization_code=revocation.authorization_code, subject=revocation.subject
        )
        revocation.expires_at = get_current_time() + RETRY_PERIOD
    if revocation.refresh_token is not None:
        revoker.revoke_token(revocation.refresh_token)
