"""Signs payloads with a generated certificate chain that has the App Store's structure."""

import json
from base64 import b64encode
from datetime import timedelta

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.serialization import Encoding
from joserfc import jws
from joserfc.jwk import ECKey

from tinlet.clock import get_current_time

MARKER_OIDS = {"intermediate": "1.2.840.113635.100.6.2.1", "leaf": "1.2.840.113635.100.6.11.1"}


class AppStoreSigner:
    def __init__(self):
        self._keys = {name: ECKey.generate_key("P-256") for name in ["root", *MARKER_OIDS]}
        self.root_certificate = self._issue_certificate("root", issuer="root")
        self._chain = [
            self._issue_certificate("leaf", issuer="intermediate"),
            self._issue_certificate("intermediate", issuer="root"),
            self.root_certificate,
        ]

    def sign_payload(self, payload):
        header = {"alg": "ES256", "x5c": [b64encode(item).decode() for item in self._chain]}
        return jws.serialize_compact(header, json.dumps(payload), self._keys["leaf"])

    def _issue_certificate(self, subject, *, issuer):
        is_authority = subject != "leaf"
        public_key, issuer_key = self._keys[subject].public_key, self._keys[issuer]
        key_usage = x509.KeyUsage(
            digital_signature=not is_authority,
            key_cert_sign=is_authority,
            crl_sign=is_authority,
            content_commitment=False,
            key_encipherment=False,
            data_encipherment=False,
            key_agreement=False,
            encipher_only=False,
            decipher_only=False,
        )
        authority_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key)
        builder = (
            x509.CertificateBuilder()
            .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
            .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
            .public_key(public_key)
            .serial_number(x509.random_serial_number())
            .not_valid_before(get_current_time() - timedelta(days=1))
            .not_valid_after(get_current_time() + timedelta(days=1))
            .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
            .add_extension(key_usage, critical=True)
            .add_extension(x509.SubjectKeyIdentifier.from_public_key(public_key), critical=False)
            .add_extension(authority_id, critical=False)
        )
        if subject in MARKER_OIDS:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(MARKER_OIDS[subject]), b"")
            builder = builder.add_extension(marker, critical=False)
        return builder.sign(issuer_key.private_key, hashes.SHA256()).public_bytes(Encoding.DER)
