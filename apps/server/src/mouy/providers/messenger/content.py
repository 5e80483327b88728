"""Conversion of a webhook message's text, attachments and referral to message parts."""

from collections.abc import Sequence
from urllib.parse import quote

from mouy.providers.events import Link, Location, MessageKind, MessagePart, RemoteMedia
from mouy.providers.messenger.webhook_schemas import (
    AdContext,
    Attachment,
    AttachmentPayload,
    Referral,
)

MEDIA_KINDS_BY_TYPE: dict[str, MessageKind] = {
    "image": "image",
    "sticker": "image",
    "audio": "voice",
    "video": "video",
    "file": "file",
}
LINK_TYPES = ("fallback", "share", "post", "reel")
LIKE_STICKER_IDS = ("369239263222822", "369239343222814", "369239383222810")


def build_parts(
    text: str | None, attachments: Sequence[Attachment], referral: Referral | None
) -> tuple[MessagePart, ...]:
    parts = [MessagePart("text", text)] if text else []
    parts += map(_convert_attachment, attachments)
    if referral and (link := _convert_referral(referral)):
        parts.append(MessagePart("link", link=link))
    return tuple(parts) or (MessagePart("unsupported"),)


def _convert_attachment(attachment: Attachment) -> MessagePart:
    payload = attachment.payload
    if not isinstance(payload, AttachmentPayload):
        payload = AttachmentPayload()
    title = attachment.title or payload.title

    if payload.sticker_id in LIKE_STICKER_IDS:
        return MessagePart("text", "👍")
    if attachment.type in MEDIA_KINDS_BY_TYPE and payload.url:
        return MessagePart(MEDIA_KINDS_BY_TYPE[attachment.type], media=RemoteMedia(payload.url))
    if coordinates := payload.coordinates:
        return MessagePart("location", title, location=Location(coordinates.lat, coordinates.long))
    link = _build_link(attachment.url or payload.url, title)
    if attachment.type in LINK_TYPES and link:
        return MessagePart("link", link=link)
    return MessagePart("unsupported", title)


def _convert_referral(referral: Referral) -> Link | None:
    ad = referral.ads_context_data or AdContext()
    post_url = f"https://www.facebook.com/{quote(ad.post_id, safe='')}" if ad.post_id else None
    return _build_link(post_url, ad.ad_title or referral.ref)


def _build_link(url: str | None, title: str | None) -> Link | None:
    # The app opens the URL, so another scheme could start an action on the seller's phone.
    web_url = url if url and url.lower().startswith(("https://", "http://")) else None
    return Link(web_url, title) if web_url or title else None
