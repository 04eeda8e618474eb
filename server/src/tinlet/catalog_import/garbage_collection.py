import gc
from collections.abc import Iterator
from contextlib import contextmanager


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """An import allocates millions of objects without cycles. Scanning them doubles its time."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()
