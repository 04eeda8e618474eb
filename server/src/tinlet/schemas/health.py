from typing import Literal

from tinlet.schemas.base import Schema


class Health(Schema):
    status: Literal["ok"]
