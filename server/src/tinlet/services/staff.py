import secrets
from datetime import timedelta

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import delete
from sqlalchemy.orm import Session

from tinlet.clock import get_current_time
from tinlet.errors import InvalidInputError, NotFoundError
from tinlet.models.staff_user import StaffSession, StaffUser
from tinlet.schemas.shop_input import normalize_line
from tinlet.services.rate_limits import RateLimit
from tinlet.services.sessions import hash_token

MIN_PASSWORD_LENGTH = 12
# Longer than any valid address, so a truncated one matches no user.
MAX_EMAIL_INPUT_LENGTH = 500
SESSION_DURATION = timedelta(hours=12)

LOGIN_WINDOW = timedelta(minutes=15)
ADDRESS_FAILURE_LIMIT = RateLimit(name="login-address", max_event_count=5, window=LOGIN_WINDOW)
# Higher than the limit for one address, so that one client cannot lock a staff user out.
EMAIL_FAILURE_LIMIT = RateLimit(name="login-email", max_event_count=25, window=LOGIN_WINDOW)

password_hasher = PasswordHasher()


class LoginRateLimitError(Exception):
    """The client address or the email had too many failed logins within LOGIN_WINDOW."""


def save_staff_user(session: Session, *, email: str, password: str) -> None:
    """Create the user, or replace the password and end all sessions of an existing one."""
    if len(password) < MIN_PASSWORD_LENGTH:
        raise InvalidInputError(
            "password_too_short", f"password must have at least {MIN_PASSWORD_LENGTH} characters"
        )
    email = _normalize_email(email)
    session.merge(StaffUser(email=email, password_hash=password_hasher.hash(password)))
    session.execute(delete(StaffSession).filter_by(email=email))


def delete_staff_user(session: Session, *, email: str) -> None:
    user = session.get(StaffUser, _normalize_email(email))
    if user is None:
        raise NotFoundError("staff_user_not_found", f"no staff user has the email {email!r}")
    session.delete(user)


def create_staff_session(
    session: Session, *, email: str, password: str, client_address: str
) -> str | None:
    """Return the token of a new session, or record a failed attempt and return None."""
    email = _normalize_email(email)
    limits = [(ADDRESS_FAILURE_LIMIT, client_address), (EMAIL_FAILURE_LIMIT, email)]
    if any(limit.is_reached(session, subject) for limit, subject in limits):
        raise LoginRateLimitError

    if _verify_password(session.get(StaffUser, email), password):
        token = secrets.token_urlsafe()
        expires_at = get_current_time() + SESSION_DURATION
        session.add(StaffSession(token_hash=hash_token(token), email=email, expires_at=expires_at))
        return token
    for limit, subject in limits:
        limit.record_event(session, subject)
    return None


def is_staff_session_valid(session: Session, token: str) -> bool:
    staff_session = session.get(StaffSession, hash_token(token))
    return staff_session is not None and staff_session.expires_at > get_current_time()


def delete_staff_session(session: Session, token: str) -> None:
    session.execute(delete(StaffSession).filter_by(token_hash=hash_token(token)))


def _normalize_email(email: str) -> str:
    return normalize_line(email[:MAX_EMAIL_INPUT_LENGTH]).lower()


def _verify_password(user: StaffUser | None, password: str) -> bool:
    if user is None:
        # Takes as long as a verification, so the response time does not reveal which users exist.
        password_hasher.hash(password)
        return False
    try:
        return password_hasher.verify(user.password_hash, password)
    except VerifyMismatchError:
        return False
