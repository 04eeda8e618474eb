"""Reads the files of the pinned manifest from a directory or over HTTP."""

import gc
import hashlib
import itertools
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TypeVar

import httpx2
import yaml
from pydantic import TypeAdapter, ValidationError

from tinlet.catalog_import.rules.ordering import sort_brand_ids
from tinlet.catalog_import.source import (
    CatalogSource,
    CatalogSourceError,
    HexColor,
    SourceBrand,
    SourceModel,
)

MANIFEST_PATH = Path(__file__).with_name("manifest.json")
BRAND_ORDER_FILE = "data/paints/brand-order.yaml"
STANDARDS_FILE = "data/paints/standards.yaml"
DOWNLOAD_TIMEOUT = httpx2.Timeout(30, connect=5)
BRANDS_PER_PROGRESS_REPORT = 30

Document = TypeVar("Document")


class Manifest(SourceModel):
    repository: str
    commit: str
    download_origin: str
    sha256_by_path: dict[str, str]

    @property
    def source_name(self) -> str:
        return f"{self.repository}@{self.commit}"


class StandardSystem(SourceModel):
    colours: dict[str, HexColor]


def load_pinned_manifest() -> Manifest:
    return Manifest.model_validate_json(MANIFEST_PATH.read_bytes())


@contextmanager
def _pause_garbage_collection() -> Iterator[None]:
    """Parsing allocates millions of objects without cycles. Scanning them doubles its duration."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


@_pause_garbage_collection()
def read_catalog_source(
    manifest: Manifest, *, source_directory: Path | None, report_progress: Callable[[str], None]
) -> CatalogSource:
    """Read and verify every file from source_directory, or download it if that is None."""

    def read_verified_file(path: str) -> bytes:
        if source_directory is None:
            content = _download_file(manifest, path)
        else:
            content = _read_local_file(source_directory, path)
        _verify_checksum(manifest, path, content)
        return content

    brand_ids = _parse_file(BRAND_ORDER_FILE, read_verified_file(BRAND_ORDER_FILE), list[str])
    standards_content = read_verified_file(STANDARDS_FILE)
    systems = _parse_file(STANDARDS_FILE, standards_content, dict[str, StandardSystem])

    brands = []
    for brand_index, brand_id in enumerate(sort_brand_ids(brand_ids)):
        if brand_index % BRANDS_PER_PROGRESS_REPORT == 0:
            report_progress(f"Reading the catalog: brand {brand_index + 1} of {len(brand_ids)}")
        path = f"data/paints/brands/{brand_id}.yaml"
        brands.append(_parse_file(path, read_verified_file(path), SourceBrand))

    return CatalogSource(
        name=manifest.source_name,
        brands=brands,
        hex_by_standard={
            f"{system_name} {number}": hex_color
            for system_name, system in systems.items()
            for number, hex_color in system.colours.items()
        },
        standards_notice=_extract_leading_comment(standards_content.decode()),
    )


def _read_local_file(source_directory: Path, path: str) -> bytes:
    try:
        return (source_directory / path).read_bytes()
    except OSError as error:
        raise CatalogSourceError(f"{source_directory / path}: {error.strerror}") from error


def _download_file(manifest: Manifest, path: str) -> bytes:
    url = f"{manifest.download_origin}/{manifest.repository}/{manifest.commit}/{path}"
    try:
        return httpx2.get(url, timeout=DOWNLOAD_TIMEOUT).raise_for_status().content
    except httpx2.HTTPStatusError as error:
        raise CatalogSourceError(f"{url}: HTTP status {error.response.status_code}") from error
    except httpx2.RequestError as error:
        raise CatalogSourceError(f"{url}: download failed: {error}") from error


def _verify_checksum(manifest: Manifest, path: str, content: bytes) -> None:
    expected_hash = manifest.sha256_by_path.get(path)
    actual_hash = hashlib.sha256(content).hexdigest()
    if actual_hash != expected_hash:
        raise CatalogSourceError(
            f"{path}: SHA-256 mismatch: expected {expected_hash}, received {actual_hash}"
        )


def _parse_file(path: str, content: bytes, document_type: type[Document]) -> Document:
    try:
        # The base loader constructs only strings, lists and dicts, so a code keeps leading zeros.
        document = yaml.load(content, Loader=yaml.CBaseLoader)
        return TypeAdapter(document_type).validate_python(document)
    except yaml.YAMLError as error:
        raise CatalogSourceError(f"{path}: invalid YAML: {error}") from error
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(map(str, first_error["loc"]))
        raise CatalogSourceError(f"{path}: {location}: {first_error['msg']}") from error


def _extract_leading_comment(text: str) -> str:
    """Return the comment at the top of a YAML text with one line for each paragraph."""
    comment_lines = itertools.takewhile(lambda line: line.startswith("#"), text.splitlines())
    comment = "\n".join(line.removeprefix("#").strip() for line in comment_lines)
    return "\n\n".join(paragraph.replace("\n", " ") for paragraph in comment.split("\n\n"))
