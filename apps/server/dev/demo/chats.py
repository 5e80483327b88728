from datetime import timedelta
from uuid import UUID, uuid4

import httpx
from sqlalchemy import select

from dev.demo.api_client import call_api
from dev.demo.data import DEMO_SHOP, list_chats
from dev.demo.pictures import create_picture
from dev.fake_channel import FakeChannel, JsonObject
from dev.fake_providers import FakeProviders
from dev.link_channels import link_bot, link_page
from dev.processes import wait_until
from dev.sample_media import create_ogg_recording
from mouy.conversations.models import Conversation, Message
from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.transaction import begin_transaction

MESSAGE_INTERVAL = timedelta(minutes=2)


async def seed_chats(
    context: AppContext, client: httpx.AsyncClient, providers: FakeProviders
) -> None:
    name = DEMO_SHOP["name"]
    channels = {
        "telegram": await link_bot(client, providers.telegram.create_bot(name)),
        "messenger": await link_page(client, providers.graph, providers.graph.create_page(name)),
    }
    for index, chat in enumerate(list_chats()):
        await _seed_chat(context, client, channels[chat["channel"]], str(7001 + index), chat)


async def _seed_chat(
    context: AppContext,
    client: httpx.AsyncClient,
    channel: FakeChannel,
    customer_id: str,
    chat: JsonObject,
) -> None:
    channel.add_customer(customer_id, chat["customer"])
    first_message, *later_messages = chat["messages"]
    await _send_customer_message(channel, customer_id, *first_message)
    conversation_id = await _find_conversation_id(context, channel, customer_id)
    for kind, text in later_messages:
        if kind == "reply":
            await _send_reply(client, conversation_id, text)
        else:
            await _send_customer_message(channel, customer_id, kind, text)
    await _backdate_conversation(context, conversation_id, timedelta(minutes=chat["minutesAgo"]))


async def _send_customer_message(
    channel: FakeChannel, customer_id: str, kind: str, text: str
) -> None:
    match kind:
        case "photo":
            await channel.send_photo(customer_id, create_picture(text, "#30343B"))
        case "voice":
            await channel.send_voice(customer_id, create_ogg_recording(7))
        case "location":
            await channel.send_location(customer_id, 11.5405, 104.9147)
        case _:
            await channel.send_text(customer_id, text)


async def _send_reply(client: httpx.AsyncClient, conversation_id: UUID, text: str) -> None:
    path = f"/conversations/{conversation_id}"
    body = {"id": str(uuid4()), "kind": "text", "text": text}
    await call_api(client, "POST", f"{path}/messages", json=body)
    await call_api(client, "POST", f"{path}/read", json={"lastReadMessageId": body["id"]})

    async def check_delivery() -> bool:
        messages = (await call_api(client, "GET", f"{path}/messages"))["items"]
        return all(message["status"] != "sending" for message in messages)

    await wait_until(check_delivery)


async def _find_conversation_id(
    context: AppContext, channel: FakeChannel, customer_id: str
) -> UUID:
    query = select(Conversation.id).filter_by(
        channel_id=channel.channel["id"], external_user_id=customer_id
    )
    async with begin_transaction(context) as session:
        return (await session.scalars(query)).one()


async def _backdate_conversation(
    context: AppContext, conversation_id: UUID, age: timedelta
) -> None:
    """Rewrite the times in the database, because the API cannot send a reply in the past."""
    async with begin_transaction(context) as session:
        conversation = await session.get_one(Conversation, conversation_id, with_for_update=True)
        query = select(Message).filter_by(conversation_id=conversation_id)
        messages = (await session.scalars(query.order_by(Message.sequence.desc()))).all()
        conversation.last_message_at = get_current_time() - age
        for index, message in enumerate(messages):
            message.created_at = conversation.last_message_at - index * MESSAGE_INTERVAL
        conversation.last_inbound_at = max(
            message.created_at for message in messages if message.direction == "in"
        )
