"""Fakes of the external services and other test support. The wheel excludes this package."""
