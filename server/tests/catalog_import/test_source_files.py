from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import pytest

from tests.catalog_sources import TAMIYA_FILE, TAMIYA_YAML, write_source_files
from tinlet.catalog_import.source import CatalogSourceError
from tinlet.catalog_import.source_files import read_catalog_source


def read_source(manifest, source_directory):
    return read_catalog_source(
        manifest, source_directory=source_directory, stored_supplements={}, report_progress=print
    )


@pytest.fixture
def served_directory(tmp_path):
    return tmp_path / "owner/catalog/abc123"


@pytest.fixture
def served_manifest(tmp_path, served_directory):
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever).start()
        yield write_source_files(
            served_directory, download_origin=f"http://127.0.0.1:{server.server_port}"
        )
        server.shutdown()


def test_paint_details_are_read(tmp_path):
    [paint] = read_source(write_source_files(tmp_path), tmp_path).brands[0].paints

    assert (paint.range_name, paint.hex, paint.volume_ml) == ("Acrylics Mini Flat", "#101010", 10)


def test_standard_colors_are_read(tmp_path):
    source = read_source(write_source_files(tmp_path), tmp_path)

    assert source.hex_by_standard == {"RLM 02": "#7F816B"}


def test_notice_omits_the_research_notes_of_the_standards_file(tmp_path):
    source = read_source(write_source_files(tmp_path), tmp_path)

    assert source.standards_notice == "Copyright 2010 The Author."


def test_missing_file_is_named(tmp_path):
    manifest = write_source_files(tmp_path)
    (tmp_path / TAMIYA_FILE).unlink()

    with pytest.raises(CatalogSourceError, match=f"{TAMIYA_FILE}: No such file"):
        read_source(manifest, tmp_path)


def test_invalid_yaml_is_named(tmp_path):
    manifest = write_source_files(tmp_path, brand_yaml="paints: [")

    with pytest.raises(CatalogSourceError, match=f"{TAMIYA_FILE}: invalid YAML"):
        read_source(manifest, tmp_path)


def test_invalid_field_is_named(tmp_path):
    manifest = write_source_files(tmp_path, brand_yaml=TAMIYA_YAML.replace("#101010", "black"))

    with pytest.raises(CatalogSourceError, match=f"{TAMIYA_FILE}: paints.0.details.hex"):
        read_source(manifest, tmp_path)


def test_source_is_downloaded_without_a_source_directory(served_manifest):
    source = read_source(served_manifest, None)

    assert source.brands[0].paints[0].id == "tamiya/flat-black"


def test_download_with_a_wrong_checksum_is_named(served_manifest, served_directory):
    (served_directory / TAMIYA_FILE).write_text(TAMIYA_YAML.replace("black", "white"))

    with pytest.raises(CatalogSourceError, match=f"{TAMIYA_FILE}: SHA-256 mismatch"):
        read_source(served_manifest, None)


def test_failed_download_is_named(served_manifest, served_directory):
    (served_directory / TAMIYA_FILE).unlink()

    with pytest.raises(CatalogSourceError, match=f"{TAMIYA_FILE}: HTTP status 404"):
        read_source(served_manifest, None)
