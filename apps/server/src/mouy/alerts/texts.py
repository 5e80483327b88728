"""The messages that the bot sends to the seller, in the shop's language."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from mouy.conversations.responses import build_snippet
from mouy.core.text import truncate_text
from mouy.providers.events import MessageKind
from mouy.shops.models import Language

MAX_LISTED_CONVERSATION_COUNT = 5
MAX_NAME_LENGTH = 40

TEXTS: dict[Language, dict[str, str]] = {
    "en": {
        "paired": "Alerts are on. When a customer writes while Mouy is closed, you'll hear here.",
        "single": "New message",
        "multiple": "New messages from {count} customers",
        "remainder": "and {count} more",
    },
    "km": {
        "paired": "បានបើកការជូនដំណឹង។ ពេលបិទ Mouy ហើយមានអតិថិជនផ្ញើសារ អ្នកនឹងទទួលដំណឹងនៅទីនេះ។",
        "single": "សារថ្មី",
        "multiple": "សារថ្មីពីអតិថិជន {count} នាក់",
        "remainder": "និង {count} នាក់ទៀត",
    },
}
KIND_LABELS: dict[MessageKind, dict[Language, str]] = {
    "image": {"en": "Photo", "km": "រូបភាព"},
    "voice": {"en": "Voice message", "km": "សារសំឡេង"},
    "video": {"en": "Video", "km": "វីដេអូ"},
    "location": {"en": "Location", "km": "ទីតាំង"},
    "contact": {"en": "Contact", "km": "លេខទំនាក់ទំនង"},
}
DEFAULT_KIND_LABEL: dict[Language, str] = {"en": "Attachment", "km": "ឯកសារភ្ជាប់"}


@dataclass(frozen=True)
class AlertEntry:
    conversation_id: UUID
    customer_name: str
    message_text: str | None
    message_kind: MessageKind
    received_at: datetime


def format_alert(entries: Sequence[AlertEntry], language: Language, public_base_url: str) -> str:
    texts = TEXTS[language]
    paragraphs = [texts["single" if len(entries) == 1 else "multiple"].format(count=len(entries))]
    for entry in entries[:MAX_LISTED_CONVERSATION_COUNT]:
        name = truncate_text(entry.customer_name, MAX_NAME_LENGTH)
        kind_label = KIND_LABELS.get(entry.message_kind, DEFAULT_KIND_LABEL)[language]
        snippet = build_snippet(entry.message_text) or kind_label
        # On one line, so that a customer's text cannot imitate another entry.
        summary = " ".join(f"{name}: {snippet}".split())
        link = f"{public_base_url}/open/conversations/{entry.conversation_id}"
        paragraphs.append(f"{summary}\n{link}")
    if unlisted_entries := entries[MAX_LISTED_CONVERSATION_COUNT:]:
        paragraphs.append(texts["remainder"].format(count=len(unlisted_entries)))
    return "\n\n".join(paragraphs)
