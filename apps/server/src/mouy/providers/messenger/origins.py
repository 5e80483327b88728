from collections.abc import Iterable
from fnmatch import fnmatchcase

import httpx


def is_allowed_origin(url: httpx.URL, allowed_origins: Iterable[str]) -> bool:
    """Match scheme, host and port. A host such as `*.fbcdn.net` stands for its subdomains."""
    return any(
        (url.scheme, url.port) == (origin.scheme, origin.port)
        and fnmatchcase(url.host, origin.host)
        for origin in map(httpx.URL, allowed_origins)
    )
