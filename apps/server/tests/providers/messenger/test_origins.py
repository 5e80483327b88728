import httpx
import pytest

from mouy.core.settings import Settings
from mouy.providers.messenger.origins import is_allowed_origin

DEFAULT_ORIGINS = Settings.model_fields["meta_media_origins"].default


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("https://scontent.xx.fbcdn.net/v/photo.jpg?oe=1", True),
        ("https://CDN.fbsbx.com:443/audio.mp4", True),
        ("https://lookaside.fbsbx.com/file", True),
        ("http://scontent.xx.fbcdn.net/photo.jpg", False),
        ("https://scontent.xx.fbcdn.net:8443/photo.jpg", False),
        ("https://notfbcdn.net/photo.jpg", False),
        ("https://scontent.fbcdn.net.example.com/photo.jpg", False),
        ("https://cdn.fbsbx.com@example.com/photo.jpg", False),
    ],
)
def test_default_origins_are_matched_by_scheme_host_and_port(url, expected):
    assert is_allowed_origin(httpx.URL(url), DEFAULT_ORIGINS) is expected
