"""The pinned files of the catalog, read from a directory or over HTTP and verified."""

import hashlib
from pathlib import Path

import httpx2

from tinlet.catalog_import.source import CatalogSourceError, SourceModel

MANIFEST_PATH = Path(__file__).with_name("manifest.json")
DOWNLOAD_TIMEOUT = httpx2.Timeout(30, connect=5)


class PinnedRepository(SourceModel):
    repository: str
    commit: str
    download_origin: str
    subdirectory: str = ""
    """The location of the repository's files within CATALOG_SOURCE_DIRECTORY."""
    sha256_by_path: dict[str, str]


class Manifest(PinnedRepository):
    """The required files of the main source, and the optional files that add to it."""

    supplements: tuple[PinnedRepository, ...] = ()

    @property
    def source_name(self) -> str:
        return f"{self.repository}@{self.commit}"


def load_pinned_manifest() -> Manifest:
    return Manifest.model_validate_json(MANIFEST_PATH.read_bytes())


def read_pinned_file(pin: PinnedRepository, path: str, source_directory: Path | None) -> bytes:
    """Read and verify a file from source_directory, or download it if that is None."""
    if source_directory is None:
        content = _download_file(f"{pin.download_origin}/{pin.repository}/{pin.commit}/{path}")
    else:
        content = _read_local_file(source_directory / pin.subdirectory / path)

    expected_hash = pin.sha256_by_path.get(path)
    actual_hash = hashlib.sha256(content).hexdigest()
    if actual_hash != expected_hash:
        raise CatalogSourceError(
            f"{path}: SHA-256 mismatch: expected {expected_hash}, received {actual_hash}"
        )
    return content


def _read_local_file(path: Path) -> bytes:
    try:
        return path.read_bytes()
    except OSError as error:
        raise CatalogSourceError(f"{path}: {error.strerror}") from error


def _download_file(url: str) -> bytes:
    try:
        return httpx2.get(url, timeout=DOWNLOAD_TIMEOUT).raise_for_status().content
    except httpx2.HTTPStatusError as error:
        raise CatalogSourceError(f"{url}: HTTP status {error.response.status_code}") from error
    except httpx2.RequestError as error:
        raise CatalogSourceError(f"{url}: download failed: {error}") from error
