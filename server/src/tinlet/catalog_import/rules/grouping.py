from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from typing import TypeVar

from tinlet.catalog_import.rows import PaintRow

Key = TypeVar("Key", bound=Hashable)


def group_paints(
    paints: Iterable[PaintRow], get_key: Callable[[PaintRow], Key]
) -> dict[Key, list[PaintRow]]:
    paints_by_key = defaultdict(list)
    for paint in paints:
        paints_by_key[get_key(paint)].append(paint)
    return paints_by_key
