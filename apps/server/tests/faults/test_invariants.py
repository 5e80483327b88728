from types import SimpleNamespace

import pytest

from faults.invariants import find_inbound_violations, find_log_violations, find_outbound_violations
from faults.load import SimulatedChat
from mouy.conversations.models import Message


def create_chat(delivered_texts=(), **fields):
    received = [SimpleNamespace(customer_id="1001", text=text) for text in delivered_texts]
    shop = SimpleNamespace(
        channel=SimpleNamespace(received=received), phone=SimpleNamespace(message_texts={"a"})
    )
    return SimulatedChat(shop, "1001", "conversation", **fields)


@pytest.mark.parametrize(
    ("question", "stored_count", "expected"),
    [
        ("a", 1, []),
        ("a", 0, ["'a' is stored 0 times"]),
        ("a", 2, ["'a' is stored 2 times"]),
        ("b", 1, ["'b' did not reach the phone"]),
    ],
)
def test_inbound_violation_is_reported(question, stored_count, expected):
    messages = [Message(direction="in", text=question)] * stored_count

    assert list(find_inbound_violations(create_chat(questions=[question]), messages)) == expected


@pytest.mark.parametrize(
    ("delivered_texts", "expected"),
    [
        (["a", "b"], []),
        (["a", "a", "b"], ["'a' was delivered 2 times"]),
        (["b", "a"], ["customer 1001 received replies out of order"]),
        (["a"], ["'b' has status 'sent' but was not delivered"]),
    ],
)
def test_outbound_violation_is_reported(delivered_texts, expected):
    chat = create_chat(delivered_texts, replies=["a", "b"])
    messages = [Message(direction="out", status="sent", text=text) for text in chat.replies]

    assert list(find_outbound_violations(chat, messages, allows_unknown_outcomes=True)) == expected


def test_plain_text_log_line_is_reported():
    assert list(find_log_violations(["{}", "done"], [])) == ["log line is not JSON: 'done'"]
