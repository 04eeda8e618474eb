import math
from collections import Counter
from http import HTTPStatus
from time import monotonic
from uuid import UUID

from starlette.exceptions import HTTPException

WINDOW_SECONDS = 60


class AccountRequestLimit:
    """A fixed-window limit in the memory of one process, so a request costs no database write.

    It is not thread-safe: call it on the event loop.
    """

    def __init__(self, max_request_count: int) -> None:
        self._max_request_count = max_request_count
        self._count_by_account = Counter[UUID]()
        self._window_end_time = 0.0

    def count_request(self, account_id: UUID) -> None:
        """Raise HTTP 429 if account_id has exceeded max_request_count in the current window."""
        now = monotonic()
        if now >= self._window_end_time:
            self._count_by_account.clear()
            self._window_end_time = now + WINDOW_SECONDS
        self._count_by_account[account_id] += 1
        if self._count_by_account[account_id] > self._max_request_count:
            raise HTTPException(
                HTTPStatus.TOO_MANY_REQUESTS,
                f"the account exceeds the limit of {self._max_request_count} requests a minute",
                {"Retry-After": str(math.ceil(self._window_end_time - now))},
            )
