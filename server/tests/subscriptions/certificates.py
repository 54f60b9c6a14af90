from base64 import b64encode
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
ASN1_NULL = b"\x05\x00"
CERTIFICATE_SIGNING_USAGE = x509.KeyUsage(
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    key_cert_sign=True,
    crl_sign=True,
    encipher_only=False,
    decipher_only=False,
)


class Certificate:
    """A P-256 key and its certificate, which is self-signed when `issuer` is None."""

    def __init__(self, common_name, *, issuer=None, marker_oid=None, is_authority=True):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
        issuer = issuer or self
        builder = x509.CertificateBuilder(
            issuer_name=issuer.name,
            subject_name=self.name,
            public_key=self.key.public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=datetime(2020, 1, 1, tzinfo=UTC),
            not_valid_after=datetime(2040, 1, 1, tzinfo=UTC),
        )
        extensions = [
            (x509.BasicConstraints(ca=is_authority, path_length=None), True),
            (x509.SubjectKeyIdentifier.from_public_key(self.key.public_key()), False),
            (x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer.key.public_key()), False),
        ]
        if is_authority:
            extensions.append((CERTIFICATE_SIGNING_USAGE, True))
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
            extensions.append((marker, False))
        for extension, is_critical in extensions:
            builder = builder.add_extension(extension, critical=is_critical)
        self.der = builder.sign(issuer.key, hashes.SHA256()).public_bytes(Encoding.DER)


class SigningChain:
    """Three certificates in the shape that the App Store signs with."""

    def __init__(self):
        self.root = Certificate("Test root")
        self.intermediate = Certificate("Test CA", issuer=self.root, marker_oid=INTERMEDIATE_OID)
        self.leaf = Certificate(
            "Test signer", issuer=self.intermediate, marker_oid=LEAF_OID, is_authority=False
        )

    def sign_payload(self, payload, key=None):
        chain = [b64encode(item.der).decode() for item in (self.leaf, self.intermediate, self.root)]
        return jwt.encode(payload, key or self.leaf.key, algorithm="ES256", headers={"x5c": chain})
