"""The Send API, with its documented limits."""

import json
from datetime import timedelta
from typing import Literal

from dev.fake_channel import JsonObject, ReceivedMessage
from dev.fake_graph.errors import build_graph_error
from dev.fake_graph.page import FakePage, create_mid
from dev.fake_http import Upload
from mouy.core.clock import get_current_time

MAX_TEXT_LENGTH = 2000
MAX_METADATA_LENGTH = 1000
MAX_UPLOAD_BYTES = 25 * 1024 * 1024
MESSAGING_WINDOW = timedelta(hours=24)


def send_message(page: FakePage, parameters: JsonObject) -> JsonObject:
    upload: Upload | None = parameters.get("filedata")
    if upload:
        parameters |= {name: json.loads(parameters[name]) for name in ("recipient", "message")}
    customer_id, message = parameters["recipient"]["id"], parameters["message"]

    if "pages_messaging" not in page.owner.granted_scopes:
        raise build_graph_error(230, message="Requires pages_messaging permission")
    if parameters.get("messaging_type") != "RESPONSE" or "tag" in parameters:
        raise build_graph_error(100, message="Invalid messaging_type or tag")
    _check_recipient(page, customer_id)
    kind = _check_content(message, upload)

    mid = create_mid()
    content = upload.content if upload else None
    page.received.append(
        ReceivedMessage(customer_id, mid, kind, message.get("text"), content, parameters)
    )
    return {"recipient_id": customer_id, "message_id": mid}


def _check_recipient(page: FakePage, customer_id: str) -> None:
    if customer_id in page.customers and page.customers[customer_id].has_blocked_shop:
        raise build_graph_error(551, 1545041, "This person isn't available right now")
    last_inbound_at = page.threads[customer_id].last_inbound_at
    if last_inbound_at and get_current_time() - last_inbound_at > MESSAGING_WINDOW:
        raise build_graph_error(10, 2018278, "This message is sent outside of allowed window")


def _check_content(message: JsonObject, upload: Upload | None) -> Literal["text", "image", "voice"]:
    if ("text" in message) == ("attachment" in message):
        raise build_graph_error(100, message="message needs either text or attachment")
    if len(message.get("metadata", "")) > MAX_METADATA_LENGTH:
        raise build_graph_error(100, message="message[metadata] is too long")
    if upload is None:
        if not 0 < len(message["text"]) <= MAX_TEXT_LENGTH:
            raise build_graph_error(100, message="message[text] is empty or too long")
        return "text"

    attachment_type = message["attachment"]["type"]
    if len(upload.content) > MAX_UPLOAD_BYTES:
        raise build_graph_error(100, 2018109, "Attachment size exceeds allowable limit")
    if not upload.content_type.startswith(f"{attachment_type}/"):
        raise build_graph_error(100, 2018047, "Upload attachment failure")
    return "image" if attachment_type == "image" else "voice"
