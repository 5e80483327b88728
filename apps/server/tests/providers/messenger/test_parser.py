import json
from datetime import UTC, datetime
from uuid import UUID

import pytest

from mouy.providers.events import (
    Link,
    MessageDeletion,
    MessageEdit,
    MessagePart,
    NewMessage,
    RestrictionChange,
    SendConfirmation,
)
from mouy.providers.messenger import parse_webhook

INBOUND = {"sender": {"id": 42}, "recipient": {"id": "5001"}, "timestamp": 1_798_761_600_250}
OUTBOUND = {**INBOUND, "sender": {"id": "5001"}, "recipient": {"id": 42}}
TEXT_EVENT = {**INBOUND, "message": {"mid": "m_1", "text": "សួស្តី"}}
AD_REFERRAL = {"source": "ADS", "ads_context_data": {"ad_title": "Silk scarf", "post_id": 900}}
MESSAGE_ID = UUID(int=1)
OWN_ECHO = {"mid": "m_1", "is_echo": True, "metadata": json.dumps({"message_id": str(MESSAGE_ID)})}


@pytest.fixture
def parse_entries(settings):
    return lambda *entries: parse_webhook(
        settings, json.dumps({"object": "page", "entry": entries}).encode()
    )


@pytest.fixture
def parse_events(parse_entries):
    return lambda *events: parse_entries({"id": 5001, "messaging": events}).get("5001", [])


def test_text_message_is_parsed(parse_events):
    sent_at = datetime(2027, 1, 1, microsecond=250_000, tzinfo=UTC)

    assert parse_events(TEXT_EVENT) == [
        NewMessage("42", "m_1", sent_at, (MessagePart("text", "សួស្តី"),))
    ]


def test_batch_is_grouped_by_page(parse_entries):
    first_page = {"id": "5001", "messaging": [TEXT_EVENT]}

    events = parse_entries(first_page, {"id": "5002", "messaging": [TEXT_EVENT]}, first_page)

    assert (len(events["5001"]), len(events["5002"])) == (2, 1)


def test_standby_message_is_parsed(parse_entries):
    [message] = parse_entries({"id": "5001", "standby": [TEXT_EVENT]})["5001"]

    assert message.external_id == "m_1"


@pytest.mark.parametrize(
    "event",
    [
        "text",
        {**INBOUND, "message": 1},
        {"message": {"mid": "m_2", "text": "no sender"}},
        {**INBOUND, "message": {"admin_text": "Dara left the chat"}},
        {**INBOUND, "delivery": {"watermark": 1}},
        {**INBOUND, "read": {"watermark": 1}},
        {**INBOUND, "reaction": {"mid": "m_1", "action": "react"}},
    ],
)
def test_skipped_event_leaves_the_rest_of_the_batch(parse_events, event):
    assert [message.external_id for message in parse_events(event, TEXT_EVENT)] == ["m_1"]


def test_invalid_entry_leaves_the_other_entries(parse_entries):
    assert list(parse_entries({}, {"id": "5001", "messaging": [TEXT_EVENT]})) == ["5001"]


@pytest.mark.parametrize("body", [b"", b"[]", b'{"object": "instagram", "entry": []}'])
def test_other_body_has_no_events(settings, body):
    assert parse_webhook(settings, body) == {}


def test_missing_timestamp_falls_back_to_the_entrys(parse_entries):
    entry = {
        "id": "5001",
        "time": 1_798_761_600_000,
        "messaging": [{**TEXT_EVENT, "timestamp": None}],
    }

    assert parse_entries(entry)["5001"][0].sent_at == datetime(2027, 1, 1, tzinfo=UTC)


def test_text_and_attachments_become_separate_parts(parse_events):
    photo = {"type": "image", "payload": {"url": "https://example.com/1.jpg"}}
    content = {"mid": "m_1", "text": "These two", "attachments": [photo, photo]}

    [message] = parse_events({**INBOUND, "message": content})

    assert [part.kind for part in message.parts] == ["text", "image", "image"]


def test_unsupported_message_is_a_placeholder(parse_events):
    [message] = parse_events({**INBOUND, "message": {"mid": "m_1", "is_unsupported": True}})

    assert message.parts == (MessagePart("unsupported"),)


@pytest.mark.parametrize(("target", "expected"), [({"mid": "m_0"}, "m_0"), ({"story": {}}, None)])
def test_reply_names_the_quoted_message(parse_events, target, expected):
    [message] = parse_events({**INBOUND, "message": {"mid": "m_1", "reply_to": target}})

    assert message.reply_to_external_id == expected


def test_postback_is_an_inbound_message(parse_events):
    [message] = parse_events({**INBOUND, "postback": {"title": "Get Started", "payload": "START"}})

    assert message.parts == (MessagePart("text", "Get Started"),)


@pytest.mark.parametrize(
    "content",
    [
        {"referral": AD_REFERRAL},
        {"message": {"mid": "m_1", "text": "How much?", "referral": AD_REFERRAL}},
        {"postback": {"payload": "START", "referral": AD_REFERRAL}},
    ],
)
def test_referral_identifies_the_ad(parse_events, content):
    [message] = parse_events({**INBOUND, **content})

    assert message.parts[-1].link == Link("https://www.facebook.com/900", "Silk scarf")


def test_event_without_a_mid_has_the_same_id_when_redelivered(parse_events):
    event = {**INBOUND, "referral": AD_REFERRAL}

    assert parse_events(event)[0].external_id == parse_events(event)[0].external_id


def test_repeated_button_tap_has_a_new_id(parse_events):
    event = {**INBOUND, "postback": {"payload": "PRICE"}}

    first, second = parse_events(event, {**event, "timestamp": 1_798_761_601_000})

    assert first.external_id != second.external_id


def test_edit_count_can_be_a_string(parse_events):
    events = parse_events({**INBOUND, "message_edit": {"mid": "m_1", "text": "L", "num_edit": "2"}})

    assert events == [MessageEdit("42", "m_1", 2, MessagePart("text", "L"))]


def test_unsent_message_is_a_deletion(parse_events):
    events = parse_events({**INBOUND, "message": {"mid": "m_1", "is_deleted": True}})

    assert events == [MessageDeletion("42", "m_1")]


@pytest.mark.parametrize("app_id", [100200300, "100200300"])
def test_own_echo_confirms_the_send(parse_events, app_id):
    events = parse_events({**OUTBOUND, "message": {**OWN_ECHO, "app_id": app_id}})

    assert events == [SendConfirmation("42", "m_1", MESSAGE_ID)]


def test_another_apps_echo_is_an_outbound_message(parse_events):
    [message] = parse_events({**OUTBOUND, "message": {**OWN_ECHO, "app_id": 263902037430900}})

    assert (message.direction, message.external_user_id) == ("out", "42")


@pytest.mark.parametrize(("action", "expected_reason"), [("block", "Spam"), ("unblock", None)])
def test_policy_enforcement_changes_the_restriction(parse_events, action, expected_reason):
    events = parse_events({"policy-enforcement": {"action": action, "reason": "Spam"}})

    assert events == [RestrictionChange(expected_reason)]
