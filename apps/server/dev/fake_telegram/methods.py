"""The Bot API methods that Mouy calls, with their documented limits."""

import re
from collections.abc import Callable
from io import BytesIO
from typing import Literal

from PIL import Image, UnidentifiedImageError

from dev.fake_channel import JsonObject, ReceivedMessage
from dev.fake_http import Upload
from dev.fake_telegram.bot import FakeBot, Webhook
from dev.fake_telegram.errors import build_telegram_error

MAX_TEXT_LENGTH = 4096
MAX_CAPTION_LENGTH = 1024
MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_DOWNLOAD_BYTES = 20 * 1024 * 1024
PHOTO_EXTENSIONS = (".jpg", ".jpeg", ".png", ".gif", ".webp")


def get_me(bot: FakeBot, _: JsonObject) -> JsonObject:
    return {"id": int(bot.id), "is_bot": True, "first_name": bot.name, "username": bot.username}


def set_webhook(bot: FakeBot, parameters: JsonObject) -> bool:
    secret_token = parameters.get("secret_token", "")
    if not re.fullmatch(r"[A-Za-z0-9_-]{0,256}", secret_token):
        raise build_telegram_error(400, "Bad Request: secret token contains unallowed characters")
    allowed_updates = tuple(parameters.get("allowed_updates", ()))
    bot.webhook = Webhook(parameters["url"], secret_token, allowed_updates)
    return True


def get_webhook_info(bot: FakeBot, _: JsonObject) -> JsonObject:
    url = bot.webhook.url if bot.webhook else ""
    return {"url": url, "has_custom_certificate": False, "pending_update_count": 0}


def delete_webhook(bot: FakeBot, _: JsonObject) -> bool:
    bot.webhook = None
    return True


def get_file(bot: FakeBot, parameters: JsonObject) -> JsonObject:
    file_id = parameters["file_id"]
    if file_id not in bot.files:
        raise build_telegram_error(
            400, "Bad Request: wrong file_id or the file is temporarily unavailable"
        )
    if len(bot.files[file_id]) > MAX_DOWNLOAD_BYTES:
        raise build_telegram_error(400, "Bad Request: file is too big")
    return {"file_id": file_id, "file_path": f"files/{file_id}"}


def get_user_profile_photos(bot: FakeBot, parameters: JsonObject) -> JsonObject:
    avatar = bot.get_customer(str(parameters["user_id"])).avatar
    photos = [[{"file_id": bot.add_file(avatar), "width": 160, "height": 160}]] if avatar else []
    return {"total_count": len(photos), "photos": photos}


def send_message(bot: FakeBot, parameters: JsonObject) -> JsonObject:
    text = parameters.get("text", "")
    if not text.strip():
        raise build_telegram_error(400, "Bad Request: message text is empty")
    if len(text) > MAX_TEXT_LENGTH:
        raise build_telegram_error(400, "Bad Request: message is too long")
    return _record_message(bot, parameters, "text", None)


def send_photo(bot: FakeBot, parameters: JsonObject) -> JsonObject:
    photo: Upload = parameters["photo"]
    processing_error = build_telegram_error(400, "Bad Request: IMAGE_PROCESS_FAILED")
    if len(photo.content) > MAX_PHOTO_BYTES or not photo.file_name.endswith(PHOTO_EXTENSIONS):
        raise processing_error
    try:
        short_side, long_side = sorted(Image.open(BytesIO(photo.content)).size)
    except UnidentifiedImageError:
        raise processing_error from None
    if short_side + long_side > 10_000 or long_side > 20 * short_side:
        raise build_telegram_error(400, "Bad Request: PHOTO_INVALID_DIMENSIONS")
    return _record_message(bot, parameters, "image", photo.content)


def send_voice(bot: FakeBot, parameters: JsonObject) -> JsonObject:
    content: bytes = parameters["voice"].content
    if not (content.startswith((b"OggS", b"ID3")) or content[4:8] == b"ftyp"):
        raise build_telegram_error(400, "Bad Request: voice must be Ogg Opus, MP3 or M4A")
    return _record_message(bot, parameters, "voice", content)


def _record_message(
    bot: FakeBot,
    parameters: JsonObject,
    kind: Literal["text", "image", "voice"],
    content: bytes | None,
) -> JsonObject:
    customer = bot.get_customer(str(parameters["chat_id"]))
    if customer.has_blocked_shop:
        raise build_telegram_error(403, "Forbidden: bot was blocked by the user")
    if len(parameters.get("caption", "")) > MAX_CAPTION_LENGTH:
        raise build_telegram_error(400, "Bad Request: message caption is too long")

    message_id = bot.create_message_id()
    text = parameters.get("text") or parameters.get("caption")
    bot.received.append(
        ReceivedMessage(customer.id, str(message_id), kind, text, content, parameters)
    )
    return {"message_id": message_id, "chat": {"id": int(customer.id), "type": "private"}}


METHODS: dict[str, Callable[[FakeBot, JsonObject], object]] = {
    "getMe": get_me,
    "setWebhook": set_webhook,
    "getWebhookInfo": get_webhook_info,
    "deleteWebhook": delete_webhook,
    "getFile": get_file,
    "getUserProfilePhotos": get_user_profile_photos,
    "sendMessage": send_message,
    "sendPhoto": send_photo,
    "sendVoice": send_voice,
}
