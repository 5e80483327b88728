import json
from datetime import UTC, datetime

import pytest

from mouy.providers.events import (
    BlockChange,
    Contact,
    Location,
    MessageEdit,
    MessagePart,
    NewMessage,
    RemoteMedia,
)
from mouy.providers.telegram import parse_update

CHAT = {"id": 42, "type": "private"}
MESSAGE = {
    "message_id": 7,
    "date": 1_798_761_600,
    "chat": CHAT,
    "from": {"id": 42, "first_name": "ដារ៉ា", "last_name": "Sok"},
}
FILE = {"file_id": "f"}
MEDIA = RemoteMedia("f")
PHOTO = [{**FILE, "width": 800, "height": 600}, {"file_id": "small", "width": 90, "height": 60}]
POINT = {"latitude": 11.5, "longitude": 104.9}
CARD = {"phone_number": "+85512345678", "first_name": "Dara"}

CONTENT_CASES = {
    "start command": ({"text": "/start abc"}, MessagePart("text", "/start abc")),
    "unstorable characters": ({"text": "a\x00b\ud83d"}, MessagePart("text", "ab")),
    "largest photo size": ({"photo": PHOTO}, MessagePart("image", media=MEDIA)),
    "caption": ({"photo": PHOTO, "caption": "ប៉ុន្មាន?"}, MessagePart("image", "ប៉ុន្មាន?", MEDIA)),
    "album item": ({"photo": PHOTO, "media_group_id": "1"}, MessagePart("image", media=MEDIA)),
    "live photo": ({"live_photo": FILE, "photo": PHOTO}, MessagePart("image", media=MEDIA)),
    "long voice note": (
        {"voice": {**FILE, "duration": 300}},
        MessagePart("voice", media=RemoteMedia("f", duration_sec=300)),
    ),
    "audio": ({"audio": FILE}, MessagePart("voice", media=MEDIA)),
    "video": ({"video": FILE}, MessagePart("video", media=MEDIA)),
    "video note": ({"video_note": FILE}, MessagePart("video", media=MEDIA)),
    "animation": ({"animation": FILE, "document": FILE}, MessagePart("video", media=MEDIA)),
    "document": (
        {"document": {**FILE, "file_name": "receipt.pdf"}},
        MessagePart("file", media=RemoteMedia("f", "receipt.pdf")),
    ),
    "sticker": ({"sticker": {**FILE, "emoji": "🙏"}}, MessagePart("image", "🙏", MEDIA)),
    "animated sticker": (
        {"sticker": {"file_id": "tgs", "is_animated": True, "thumbnail": FILE}},
        MessagePart("image", media=MEDIA),
    ),
    "video sticker without a thumbnail": (
        {"sticker": {**FILE, "is_video": True, "emoji": "🙏"}},
        MessagePart("text", "🙏"),
    ),
    "location": ({"location": POINT}, MessagePart("location", location=Location(11.5, 104.9))),
    "venue": (
        {"location": POINT, "venue": {"title": "Orussey", "address": "St 182"}},
        MessagePart("location", "Orussey\nSt 182", location=Location(11.5, 104.9)),
    ),
    "own contact": (
        {"contact": {**CARD, "user_id": 42}},
        MessagePart("contact", contact=Contact("Dara", "+85512345678", is_sender=True)),
    ),
    "another person's contact": (
        {"contact": {**CARD, "user_id": 43}},
        MessagePart("contact", contact=Contact("Dara", "+85512345678", is_sender=False)),
    ),
    "poll": ({"poll": {"id": "1"}}, MessagePart("unsupported")),
    "unknown kind": ({"new_kind": {}, "caption": "look"}, MessagePart("unsupported", "look")),
}


def parse_fields(**update):
    return parse_update(json.dumps(update).encode())


def test_text_message_is_parsed():
    assert parse_fields(message={**MESSAGE, "text": "សួស្តី"}) == [
        NewMessage(
            external_user_id="42",
            external_id="7",
            sent_at=datetime(2027, 1, 1, microsecond=999_999, tzinfo=UTC),
            parts=(MessagePart("text", "សួស្តី"),),
            customer_name="ដារ៉ា Sok",
        )
    ]


@pytest.mark.parametrize(("content", "expected"), CONTENT_CASES.values(), ids=CONTENT_CASES)
def test_content_becomes_one_part(content, expected):
    [message] = parse_fields(message={**MESSAGE, **content})

    assert message.parts == (expected,)


def test_reply_names_the_quoted_message():
    [message] = parse_fields(
        message={**MESSAGE, "text": "a", "reply_to_message": {"message_id": 3}}
    )

    assert message.reply_to_external_id == "3"


def test_edit_is_versioned_by_its_date():
    events = parse_fields(edited_message={**MESSAGE, "text": "size L", "edit_date": 1_798_761_700})

    assert events == [MessageEdit("42", "7", 1_798_761_700, MessagePart("text", "size L"))]


@pytest.mark.parametrize(("status", "is_blocked"), [("kicked", True), ("member", False)])
def test_membership_change_reports_a_block(status, is_blocked):
    events = parse_fields(my_chat_member={"chat": CHAT, "new_chat_member": {"status": status}})

    assert events == [BlockChange("42", is_blocked)]


@pytest.mark.parametrize("chat_type", ["group", "supergroup", "channel"])
def test_message_outside_a_private_chat_is_ignored(chat_type):
    chat = {"id": -100, "type": chat_type}

    assert parse_fields(message={**MESSAGE, "text": "a", "chat": chat}) == []


def test_service_message_is_ignored():
    assert parse_fields(message={**MESSAGE, "pinned_message": {"message_id": 3}}) == []


@pytest.mark.parametrize("body", [b"", b"[]", b"\xff", b'{"message": 1}', b'{"poll_answer": {}}'])
def test_unknown_or_unparsable_update_is_skipped(body):
    assert parse_update(body) == []
