"""Each `find_…_violations` function yields one description per violation."""

import json
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence

from faults.load import SimulatedChat
from mouy.conversations.models import Message


def find_inbound_violations(chat: SimulatedChat, messages: Sequence[Message]) -> Iterator[str]:
    stored_counts = Counter(message.text for message in messages)
    for text in chat.questions:
        if stored_counts[text] != 1:
            yield f"{text!r} is stored {stored_counts[text]} times"
        if text not in chat.shop.phone.message_texts:
            yield f"{text!r} did not reach the phone"
    for message in messages:
        if message.media_status not in (None, "ready"):
            yield f"{message.text!r} has media_status {message.media_status!r}"


def find_outbound_violations(
    chat: SimulatedChat, messages: Sequence[Message], allows_unknown_outcomes: bool
) -> Iterator[str]:
    replies = [message for message in messages if message.direction == "out"]
    if [reply.text for reply in replies] != chat.replies:
        yield f"the stored replies to {chat.customer_id} differ from the acknowledged ones"

    delivery_counts = Counter(chat.list_delivered_replies())
    if list(delivery_counts) != [text for text in chat.replies if text in delivery_counts]:
        yield f"customer {chat.customer_id} received replies out of order"
    for text, delivery_count in delivery_counts.items():
        if delivery_count > 1:
            yield f"{text!r} was delivered {delivery_count} times"

    for reply in replies:
        if reply.status == "sent" and reply.text not in delivery_counts:
            yield f"{reply.text!r} has status 'sent' but was not delivered"
        is_allowed_failure = allows_unknown_outcomes and reply.failure_reason == "outcome_unknown"
        if reply.status != "sent" and not is_allowed_failure:
            yield f"{reply.text!r} has status {reply.status!r} ({reply.failure_reason})"


def find_log_violations(lines: Iterable[str], secrets: Sequence[str]) -> Iterator[str]:
    for line in lines:
        try:
            json.loads(line)
        except ValueError:
            yield f"log line is not JSON: {line!r}"
        if any(secret in line for secret in secrets):
            yield f"log line contains a token or message text: {line!r}"
