import secrets
from datetime import timedelta

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import select
from sqlalchemy.orm import Session

from tinlet.errors import InvalidInputError, NotFoundError
from tinlet.models.staff_user import StaffUser
from tinlet.schemas.shop_input import normalize_line
from tinlet.services.rate_limits import RateLimit

MIN_PASSWORD_LENGTH = 12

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
    session.merge(
        StaffUser(
            email=_normalize_email(email),
            password_hash=password_hasher.hash(password),
            session_key=secrets.token_urlsafe(),
        )
    )


def delete_staff_user(session: Session, *, email: str) -> None:
    user = session.get(StaffUser, _normalize_email(email))
    if user is None:
        raise NotFoundError("staff_user_not_found", f"no staff user has the email {email!r}")
    session.delete(user)


def verify_login(
    session: Session, *, email: str, password: str, client_address: str
) -> StaffUser | None:
    """Return the user, or record a failed attempt and return None."""
    email = _normalize_email(email)
    limits = [(ADDRESS_FAILURE_LIMIT, client_address), (EMAIL_FAILURE_LIMIT, email)]
    if any(limit.is_reached(session, subject) for limit, subject in limits):
        raise LoginRateLimitError

    user = session.get(StaffUser, email)
    if _verify_password(user, password):
        return user
    for limit, subject in limits:
        limit.record_event(session, subject)
    return None


def is_valid_session_key(session: Session, session_key: str) -> bool:
    return session.scalar(select(StaffUser).filter_by(session_key=session_key)) is not None


def _normalize_email(email: str) -> str:
    return normalize_line(email).lower()


def _verify_password(user: StaffUser | None, password: str) -> bool:
    if user is None:
        # Takes as long as a verification, so the response time does not reveal which users exist.
        password_hasher.hash(password)
        return False
    try:
        return password_hasher.verify(user.password_hash, password)
    except VerifyMismatchError:
        return False
