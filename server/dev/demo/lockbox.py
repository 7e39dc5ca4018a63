"""Encrypts the demo documents as the app does; docs/security.md describes the format."""

import base64
import io
import json
import os
from pathlib import Path

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Paragraph, SimpleDocTemplate

from dev.demo.company import WORKSPACE_NAME, Demo

SETTINGS = json.loads((Path(__file__).parents[3] / "dev" / "demoLockbox.json").read_text())
CROCKFORD_TO_RFC_4648 = str.maketrans(
    "0123456789ABCDEFGHJKMNPQRSTVWXYZ", "ABCDEFGHIJKLMNOPQRSTUVWXYZ234567", "-"
)

# Title, kind, file name, age in days and number of share links.
DOCUMENTS = [
    ("Equipment insurance", "policy", "equipment-insurance.pdf", 64, 2),
    ("Public liability certificate", "policy", "public-liability.pdf", 41, 0),
    ("Drone operator licence", "document", "drone-licence.pdf", 23, 0),
    ("Bright Studio contract", "document", "bright-studio-contract.pdf", 9, 0),
    ("Filming permit, Pier 9", "document", "permit-pier-9.pdf", 3, 1),
]


def derive_wrapping_key(recovery_code: str) -> bytes:
    secret = base64.b32decode(recovery_code.translate(CROCKFORD_TO_RFC_4648))
    return HKDF(SHA256(), 32, salt=None, info=b"kitcall-lockbox-recovery-v1").derive(secret)


def wrap_key(wrapping_key: bytes, key: bytes) -> str:
    iv = os.urandom(12)
    return base64.b64encode(iv + AESGCM(wrapping_key).encrypt(iv, key, None)).decode()


def build_pdf(title: str) -> bytes:
    styles = getSampleStyleSheet()
    output = io.BytesIO()
    text = f"A sample document issued to {WORKSPACE_NAME}."
    SimpleDocTemplate(output).build([Paragraph(title, styles["Title"]), Paragraph(text)])
    return output.getvalue()


async def seed(demo: Demo) -> None:
    """Add the demo company's Lockbox documents."""
    workspace_key = os.urandom(32)
    wrapped_key = wrap_key(derive_wrapping_key(SETTINGS["recoveryCode"]), workspace_key)
    key = await demo.admin.post("/lockbox/keys", {"wrappedKey": wrapped_key}, demo.get_time(-64))

    for title, kind, file_name, age_days, link_count in DOCUMENTS:
        document_key, iv = os.urandom(32), os.urandom(12)
        fields = {
            "title": title,
            "kind": kind,
            "fileName": file_name,
            "mimeType": "application/pdf",
            "iv": base64.b64encode(iv).decode(),
            "keyId": key["id"],
            "wrappedKey": wrap_key(workspace_key, document_key),
        }
        files = {"ciphertext": AESGCM(document_key).encrypt(iv, build_pdf(title), None)}
        doc = await demo.admin.send(
            "POST", "/lockbox/docs", demo.get_time(-age_days), data=fields, files=files
        )
        for _ in range(link_count):
            await demo.admin.post(f"/lockbox/docs/{doc['id']}/links")
