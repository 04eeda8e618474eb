from ipaddress import AddressValueError, IPv6Address, IPv6Network

from fastapi import Request

# One subscriber controls at least this IPv6 prefix, so its addresses count as one client.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address(request: Request) -> str:
    """Return the subject of rate limits. Uvicorn resolves X-Forwarded-For of trusted proxies."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(
        address.ipv4_mapped or IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )
