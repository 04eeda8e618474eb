import asyncio

import pytest

KEY = "files/alice/photo"


def read_chunks(storage, key):
    async def collect_chunks():
        return [chunk async for chunk in storage.read_file(key)]

    return asyncio.run(collect_chunks())


@pytest.mark.parametrize("content", [b"", b"photo", bytes(range(256)) * 4000], ids=len)
def test_saved_file_is_read_unchanged(storage, save_content, content):
    save_content(KEY, content)

    assert b"".join(read_chunks(storage, KEY)) == content


def test_file_is_read_in_bounded_chunks(storage, save_content):
    save_content(KEY, bytes(1_000_000))

    assert max(map(len, read_chunks(storage, KEY))) <= 262_144


def test_saving_replaces_file(storage, save_content):
    save_content(KEY, b"first")

    save_content(KEY, b"second")

    assert read_chunks(storage, KEY) == [b"second"]


def test_reading_unknown_key_raises(storage):
    with pytest.raises(FileNotFoundError):
        read_chunks(storage, KEY)


def test_size_is_byte_count(storage, save_content):
    save_content(KEY, b"photo")

    assert storage.get_file_size(KEY) == 5


def test_size_of_unknown_key_is_none(storage):
    assert storage.get_file_size(KEY) is None


def test_empty_file_has_size_zero(storage):
    storage.create_empty_file(KEY)

    assert storage.get_file_size(KEY) == 0


def test_listing_excludes_directory_with_same_prefix(storage, save_content):
    save_content(KEY, b"photo")
    save_content("files/alice2/plan", b"plan")

    assert storage.list_file_sizes("files/alice") == {"photo": 5}


def test_listing_of_unknown_directory_is_empty(storage):
    assert storage.list_file_sizes("files/alice") == {}


@pytest.mark.parametrize("removal_count", [1, 2])
def test_file_removal_is_idempotent(storage, save_content, removal_count):
    save_content(KEY, b"photo")

    for _ in range(removal_count):
        storage.remove_file(KEY)

    assert storage.get_file_size(KEY) is None


@pytest.mark.parametrize("removal_count", [1, 2])
def test_directory_removal_is_idempotent(storage, save_content, removal_count):
    save_content(KEY, b"photo")

    for _ in range(removal_count):
        storage.remove_directory("files/alice")

    assert storage.list_file_sizes("files/alice") == {}


def test_directory_removal_keeps_directory_with_same_prefix(storage, save_content):
    save_content("files/alice2/plan", b"plan")

    storage.remove_directory("files/alice")

    assert storage.get_file_size("files/alice2/plan") == 4
