import os
from contextlib import suppress
from pathlib import Path
from tempfile import NamedTemporaryFile

from joserfc.jwk import RSAKey


def load_or_create_key(key_path: Path) -> RSAKey:
    if not key_path.exists():
        key_path.parent.mkdir(parents=True, exist_ok=True)
        # The link is atomic and never overwrites, so processes that start together share one key.
        with NamedTemporaryFile(dir=key_path.parent) as file, suppress(FileExistsError):
            file.write(RSAKey.generate_key(2048).as_pem(private=True))
            file.flush()
            os.link(file.name, key_path)
    return RSAKey.import_key(key_path.read_bytes())
