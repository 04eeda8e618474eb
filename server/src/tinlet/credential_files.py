"""Setting types for credential files, so that a wrong file fails at startup."""

from collections.abc import Callable
from functools import partial
from pathlib import Path
from typing import Annotated

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from cryptography.x509 import load_der_x509_certificate
from pydantic import AfterValidator

from tinlet.integrations.google_receipts import ServiceAccount


def create_file_validator(
    parse_content: Callable[[bytes], object], format_name: str
) -> AfterValidator:
    def validate_file(path: Path) -> Path:
        try:
            parse_content(path.read_bytes())
        except (OSError, TypeError, ValueError):
            # The parser's message can quote the secret.
            raise ValueError(f"expected the path of a readable {format_name}") from None
        return path

    return AfterValidator(validate_file)


PrivateKeyPath = Annotated[
    Path, create_file_validator(partial(load_pem_private_key, password=None), "PEM private key")
]
CertificatePath = Annotated[
    Path, create_file_validator(load_der_x509_certificate, "DER certificate")
]
ServiceAccountPath = Annotated[
    Path, create_file_validator(ServiceAccount.model_validate_json, "service account key")
]
