"""Compression for the responses whose size matters most. GZipMiddleware covers the others."""

import deflate
from anyio import to_thread
from fastapi import Request, Response

from kitcall.core.schemas import ApiModel

MIN_COMPRESSED_BYTES = 32 * 1024
COMPRESSION_LEVEL = 6


async def build_compressed_response(request: Request, result: ApiModel) -> Response:
    """Use libdeflate, whose gzip output for ids is smaller than zlib's and takes half the time."""
    body = result.model_dump_json().encode()
    if len(body) < MIN_COMPRESSED_BYTES or "gzip" not in request.headers.get("accept-encoding", ""):
        return Response(body, media_type="application/json")
    compressed_body = await to_thread.run_sync(deflate.gzip_compress, body, COMPRESSION_LEVEL)
    headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
    return Response(bytes(compressed_body), media_type="application/json", headers=headers)
