import base64
import os


def generate_wrapped_key():
    return base64.b64encode(os.urandom(60)).decode()


async def create_key(client):
    return await client.post_json("/lockbox/keys", {"wrappedKey": generate_wrapped_key()})


def build_upload(key, ciphertext=b"c" * 116, **fields):
    """Return the keyword arguments of a POST to /lockbox/docs."""
    data = {
        "title": "Liability policy",
        "kind": "policy",
        "fileName": "policy.pdf",
        "mimeType": "application/pdf",
        "iv": base64.b64encode(os.urandom(12)).decode(),
        "keyId": key["id"],
        "wrappedKey": generate_wrapped_key(),
    }
    return {"data": data | fields, "files": {"ciphertext": ("ciphertext", ciphertext)}}


def list_blobs(settings, client):
    return list((settings.storage_directory / client.workspace_id / "lockbox").glob("*"))
