"""Hashes and compresses the content of a full snapshot without decoding all of it at once.

One emoji makes a str take 4 bytes for each character, and decoding it takes twice as much.
"""

import gzip
import hashlib
import re
from collections.abc import Iterator
from dataclasses import dataclass
from io import BytesIO

import msgspec

# Up to 1 MB of a JSON string. A match never ends within a character.
STRING_PART_PATTERN = re.compile(
    rb"""(?:
        [^\\]{1,100} [\x80-\xbf]{0,3}  # Text, up to the end of a UTF-8 sequence
        | \\u[dD][89abAB].. \\u....    # An escaped surrogate pair
        | \\u....
        | \\.
    ){1,10000}""",
    re.VERBOSE,
)


@dataclass(frozen=True, kw_only=True)
class CompressedContent:
    content_hash: str
    byte_count: int
    # The gzip-compressed JSON of a SnapshotContent.
    compressed_json: bytes


def decode_string_parts(json_string: memoryview) -> Iterator[bytes]:
    """Yield the UTF-8 text between the quotes of json_string."""
    for match in STRING_PART_PATTERN.finditer(json_string[1:-1]):
        yield msgspec.json.decode(b'"%b"' % match[0], type=str).encode()


def compress_content(content: msgspec.Raw) -> CompressedContent:
    """Raises ValueError or DecodeError unless content is a non-empty JSON string."""
    json_string = memoryview(content)
    if len(json_string) <= len('""') or json_string[0] != ord('"'):
        raise ValueError("content must be a non-empty string")

    digest = hashlib.sha256()
    byte_count = 0
    for part in decode_string_parts(json_string):
        digest.update(part)
        byte_count += len(part)

    output = BytesIO()
    with gzip.open(output, "wb", compresslevel=1) as file:
        file.writelines([b'{"content":', json_string, b"}"])
    return CompressedContent(
        content_hash=digest.hexdigest(), byte_count=byte_count, compressed_json=output.getvalue()
    )
