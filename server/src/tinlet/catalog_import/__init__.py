"""Converts the pinned catalog source into the rows that the API serves."""
