import gzip

from fastapi import Request, Response


def build_compressed_response(request: Request, compressed_json: bytes) -> Response:
    """Serve gzip-compressed JSON as it is, or decompressed to a client that accepts no gzip."""
    headers = {"Cache-Control": "no-store"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        body = compressed_json
    else:
        body = gzip.decompress(compressed_json)
    return Response(body, media_type="application/json", headers=headers)
