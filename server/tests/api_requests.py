"""Requests and assertions that several test modules share."""

import hashlib
from concurrent.futures import ThreadPoolExecutor


def get_error(response):
    return response.status_code, response.json()["error"]["code"]


def hash_content(content):
    return hashlib.sha256(content).hexdigest()


def get_file_url(content):
    return f"/files/{hash_content(content)}"


def put_file(client, content):
    return client.put(get_file_url(content), content=content)


def put_snapshot(client, content, *, etag=None, referenced_files=()):
    body = {"content": content, "referencedHashes": list(map(hash_content, referenced_files))}
    headers = {"If-Match": etag} if etag else {"If-None-Match": "*"}
    return client.put("/snapshot", json=body, headers=headers)


def overwrite_snapshot(client, content, *, referenced_files=()):
    etag = client.get("/snapshot").headers.get("ETag")
    put_snapshot(client, content, etag=etag, referenced_files=referenced_files).raise_for_status()


def verify_entitlement(client, receipt_token=None):
    receipt = {"store": "google", "token": receipt_token} if receipt_token else None
    return client.post("/entitlements/verify", json={"receipt": receipt})


def map_concurrently(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


def get_sorted_statuses(responses):
    return sorted(response.status_code for response in responses)
