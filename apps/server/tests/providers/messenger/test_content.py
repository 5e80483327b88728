import pytest

from mouy.providers.events import Link, Location, MessagePart, RemoteMedia
from mouy.providers.messenger.content import build_parts
from mouy.providers.messenger.webhook_schemas import Attachment

URL = "https://example.com/item"


def convert_attachment(**fields):
    [part] = build_parts(None, [Attachment.model_validate(fields)], None)
    return part


@pytest.mark.parametrize(
    ("attachment_type", "expected_kind"),
    [
        ("image", "image"),
        ("sticker", "image"),
        ("audio", "voice"),
        ("video", "video"),
        ("file", "file"),
    ],
)
def test_media_attachment_references_its_url(attachment_type, expected_kind):
    part = convert_attachment(type=attachment_type, payload={"url": URL})

    assert part == MessagePart(expected_kind, media=RemoteMedia(URL))


def test_like_button_is_an_emoji():
    part = convert_attachment(type="sticker", payload={"url": URL, "sticker_id": 369239263222822})

    assert part == MessagePart("text", "👍")


def test_location_has_coordinates():
    part = convert_attachment(type="location", payload={"coordinates": {"lat": 11.5, "long": 104}})

    assert part == MessagePart("location", location=Location(11.5, 104))


@pytest.mark.parametrize("attachment_type", ["fallback", "share", "post", "reel"])
@pytest.mark.parametrize(
    "fields",
    [{"url": URL, "title": "Scarf", "payload": None}, {"payload": {"url": URL, "title": "Scarf"}}],
)
def test_shared_link_is_not_downloadable_media(attachment_type, fields):
    part = convert_attachment(type=attachment_type, **fields)

    assert part == MessagePart("link", link=Link(URL, "Scarf"))


def test_link_with_another_scheme_keeps_only_its_title():
    part = convert_attachment(type="fallback", url="tel:012345678", title="Call")

    assert part.link == Link(None, "Call")


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "new_type", "payload": {"url": URL}},
        {"type": "image", "payload": "text"},
        {"type": "image", "payload": None},
        {"type": "location", "payload": {"coordinates": {}}},
        {"type": "fallback"},
    ],
)
def test_unknown_or_incomplete_attachment_is_a_placeholder(fields):
    assert convert_attachment(**fields) == MessagePart("unsupported")
