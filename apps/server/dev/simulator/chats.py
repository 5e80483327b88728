from collections import defaultdict

from dev.fake_channel import FakeChannel
from dev.sample_media import create_image, create_ogg_recording
from dev.simulator.schemas import MessageCreate, MessageResponse, SimulatedKind
from mouy.core.clock import get_current_time


class SimulatedChats:
    """Each customer's view of a chat: what they sent from the simulator, and what they received."""

    def __init__(self) -> None:
        self.media_by_key: dict[str, bytes] = {}
        self._sent_messages: defaultdict[tuple[str, str], list[MessageResponse]] = defaultdict(list)

    async def send_message(
        self, channel: FakeChannel, customer_id: str, message: MessageCreate
    ) -> MessageResponse:
        content = message.content or _create_sample_content(message.kind)
        external_id = await _deliver_message(channel, customer_id, message, content)
        sent_message = MessageResponse(
            id=external_id,
            sender="customer",
            kind=message.kind,
            text=message.text or None,
            media_path=self._publish_media(channel, external_id, content),
            sent_at=message.sent_at or get_current_time(),
        )
        self._sent_messages[channel.id, customer_id].append(sent_message)
        return sent_message

    def list_messages(self, channel: FakeChannel, customer_id: str) -> list[MessageResponse]:
        replies = [
            MessageResponse(
                id=reply.external_id,
                sender="shop",
                kind=reply.kind,
                text=reply.text,
                media_path=self._publish_media(channel, reply.external_id, reply.content),
                sent_at=reply.received_at,
            )
            for reply in channel.received
            if reply.customer_id == customer_id
        ]
        messages = self._sent_messages[channel.id, customer_id] + replies
        return sorted(messages, key=lambda message: message.sent_at)

    def _publish_media(
        self, channel: FakeChannel, external_id: str, content: bytes | None
    ) -> str | None:
        if not content:
            return None
        key = f"{channel.id}-{external_id}"
        self.media_by_key[key] = content
        return f"api/media/{key}"


def _create_sample_content(kind: SimulatedKind) -> bytes:
    if kind == "image":
        return create_image(640, 480)
    return create_ogg_recording(3) if kind == "voice" else b""


async def _deliver_message(
    channel: FakeChannel, customer_id: str, message: MessageCreate, content: bytes
) -> str:
    text, sent_at = message.text, message.sent_at
    match message.kind:
        case "text":
            return await channel.send_text(customer_id, text, sent_at)
        case "image":
            return await channel.send_photo(customer_id, content, text or None, sent_at)
        case "voice":
            return await channel.send_voice(customer_id, content, sent_at)
        case "contact":
            return await channel.send_contact(customer_id, text, sent_at)
        case "location":
            return await channel.send_location(
                customer_id, message.latitude, message.longitude, sent_at
            )
