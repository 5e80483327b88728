import asyncio
import random
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from dev.fake_channel import create_numeric_id
from dev.sample_media import create_image
from faults.shop import SimulatedShop

CHATS_PER_SHOP = 2
MAX_PAUSE_SECONDS = 1
EXCHANGES_PER_PHOTO = 8
EXCHANGES_PER_DRAFT = 10
TEXT_MARKER = "private-text"
PHOTO = create_image()


@dataclass
class SimulatedChat:
    """A conversation and the texts that the server has acknowledged in it."""

    shop: SimulatedShop
    customer_id: str
    conversation_id: str
    questions: list[str] = field(default_factory=list)
    replies: list[str] = field(default_factory=list)

    def list_delivered_replies(self) -> list[str]:
        received = self.shop.channel.received
        return [item.text or "" for item in received if item.customer_id == self.customer_id]


@asynccontextmanager
async def generate_load(shops: Sequence[SimulatedShop]) -> AsyncIterator[list[SimulatedChat]]:
    """Exchange messages in new conversations. On exit, every request has been acknowledged."""
    chats = await asyncio.gather(
        *(_start_chat(shop) for shop in shops for _ in range(CHATS_PER_SHOP))
    )
    stopped = asyncio.Event()
    async with asyncio.TaskGroup() as group:
        for index, chat in enumerate(chats):
            group.create_task(_exchange_messages(chat, index, stopped))
        yield chats
        stopped.set()


async def _start_chat(shop: SimulatedShop) -> SimulatedChat:
    customer_id = create_numeric_id()
    return SimulatedChat(shop, customer_id, await shop.start_conversation(customer_id))


async def _exchange_messages(chat: SimulatedChat, first_index: int, stopped: asyncio.Event) -> None:
    """Chats differ in `first_index`, which spreads their photos and drafts over time."""
    pauses = random.Random(first_index)
    index = first_index
    while not stopped.is_set():
        question = f"{TEXT_MARKER} question {index} from {chat.customer_id}"
        photo = PHOTO if index % EXCHANGES_PER_PHOTO == 0 else None
        await chat.shop.deliver_webhook(chat.customer_id, question, photo)
        chat.questions.append(question)

        if index % EXCHANGES_PER_DRAFT == 0:
            await chat.shop.request_draft(chat.conversation_id)

        reply = f"{TEXT_MARKER} reply {index} to {chat.customer_id}"
        await chat.shop.send_reply(chat.conversation_id, reply)
        chat.replies.append(reply)

        index += 1
        await asyncio.sleep(pauses.uniform(0, MAX_PAUSE_SECONDS))
