"""Errors that services raise and that the API returns as `{error: {code, message}}`."""

from http import HTTPStatus
from typing import ClassVar


class ApiError(Exception):
    status: ClassVar[HTTPStatus]

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message

    def describe_for_operator(self) -> str:
        """Return the text for a log or a terminal. A response holds only message."""
        return self.message


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class AccountDeletedError(ApiError):
    status = HTTPStatus.GONE

    def __init__(self) -> None:
        super().__init__("account_deleted", "the account of this token was deleted")


class PreconditionFailedError(ApiError):
    status = HTTPStatus.PRECONDITION_FAILED


class PreconditionRequiredError(ApiError):
    status = HTTPStatus.PRECONDITION_REQUIRED


class ContentTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


class InsufficientStorageError(ApiError):
    status = HTTPStatus.INSUFFICIENT_STORAGE
