import re
from pathlib import Path
from zipfile import ZipFile

import pytest
from hatchling.builders.wheel import WheelBuilder

SERVER_DIRECTORY = Path(__file__).parents[1]
DEV_PATTERN = re.compile(
    rb"tinlet_dev|tinlet_testing|/dev/identity-tokens|tinlet\.test|dev:active|development-only"
)


@pytest.fixture(scope="module")
def wheel(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    builder = WheelBuilder(str(SERVER_DIRECTORY))
    (wheel_path,) = builder.build(directory=str(output_directory), versions=["standard"])
    with ZipFile(wheel_path) as wheel:
        yield wheel


def test_wheel_holds_no_test_login_or_fake(wheel):
    matching_names = [
        name for name in wheel.namelist() if DEV_PATTERN.search(name.encode() + wheel.read(name))
    ]

    assert matching_names == []


def test_wheel_holds_every_source_file(wheel):
    source_directory = SERVER_DIRECTORY / "src"
    expected_names = {
        path.relative_to(source_directory).as_posix()
        for path in (source_directory / "tinlet").rglob("[!.]*")
        if path.is_file() and path.suffix != ".pyc"
    }

    assert expected_names - set(wheel.namelist()) == set()
