from pathlib import Path

from tinlet_testing.settings import REPOSITORY_DIRECTORY, LocalSettings

DEFAULT_CATALOG_DIRECTORY = REPOSITORY_DIRECTORY.parent / "shared" / "catalog-source"


class DevSettings(LocalSettings):
    catalog_source_directory: Path | None = (
        DEFAULT_CATALOG_DIRECTORY if DEFAULT_CATALOG_DIRECTORY.is_dir() else None
    )
