import json

import pytest

from tinlet.services.snapshot_content import decode_string_parts


@pytest.mark.parametrize("ensure_ascii", [False, True])
@pytest.mark.parametrize("prefix_length", [999_900, 999_999])
@pytest.mark.parametrize("suffix", ["ü", "暗", "🎨", '"', "\\", "\\u0041", "\n", "\0"])
def test_character_at_part_boundary_is_preserved(suffix, prefix_length, ensure_ascii):
    text = "a" * prefix_length + suffix * 3
    json_string = json.dumps(text, ensure_ascii=ensure_ascii).encode()

    parts = decode_string_parts(memoryview(json_string))

    assert b"".join(parts)[prefix_length:].decode() == suffix * 3
