"""Importing this package registers every table in Base.metadata."""

from tinlet.models import account, snapshot, stored_file, subscription

__all__ = ["account", "snapshot", "stored_file", "subscription"]
