from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Response

from dev.fake_channel import FakeChannel, create_numeric_id
from dev.fake_graph import FakeGraph
from dev.fake_graph.page import FakePage
from dev.fake_telegram import FakeTelegram
from dev.simulator.chats import SimulatedChats
from dev.simulator.schemas import (
    ChannelCreate,
    ChannelResponse,
    CustomerCreate,
    CustomerResponse,
    MessageCreate,
    MessageResponse,
)

CUSTOMER_PATH = "/channels/{channel_id}/customers/{customer_id}"


def create_router(telegram: FakeTelegram, graph: FakeGraph) -> APIRouter:
    router = APIRouter(prefix="/api")
    chats = SimulatedChats()

    async def get_channel(channel_id: str) -> FakeChannel:
        channel = telegram.bots.get(channel_id) or graph.pages.get(channel_id)
        if channel is None:
            raise HTTPException(404, f"channel {channel_id} does not exist")
        return channel

    @router.get("/channels")
    async def list_channels() -> list[ChannelResponse]:
        return list(map(_describe_channel, [*telegram.bots.values(), *graph.pages.values()]))

    @router.post("/channels")
    async def create_channel(body: ChannelCreate) -> ChannelResponse:
        if body.type == "telegram":
            return _describe_channel(telegram.create_bot(body.name))
        return _describe_channel(graph.create_page(body.name))

    @router.post("/channels/{channel_id}/token-revocation")
    async def revoke_token(
        channel: Annotated[FakeChannel, Depends(get_channel)],
    ) -> ChannelResponse:
        channel.revoke_token()
        return _describe_channel(channel)

    @router.post("/channels/{channel_id}/customers")
    async def create_customer(
        channel: Annotated[FakeChannel, Depends(get_channel)], body: CustomerCreate
    ) -> CustomerResponse:
        return CustomerResponse.model_validate(channel.add_customer(create_numeric_id(), body.name))

    @router.post(f"{CUSTOMER_PATH}/block")
    async def block_shop(
        channel: Annotated[FakeChannel, Depends(get_channel)], customer_id: str
    ) -> None:
        await channel.block_shop(customer_id)

    @router.post(f"{CUSTOMER_PATH}/messages")
    async def send_message(
        channel: Annotated[FakeChannel, Depends(get_channel)], customer_id: str, body: MessageCreate
    ) -> MessageResponse:
        if not channel.is_linked:
            raise HTTPException(409, f"{channel.name} is not linked to a shop")
        return await chats.send_message(channel, customer_id, body)

    @router.get(f"{CUSTOMER_PATH}/messages")
    async def list_messages(
        channel: Annotated[FakeChannel, Depends(get_channel)], customer_id: str
    ) -> list[MessageResponse]:
        return chats.list_messages(channel, customer_id)

    @router.get("/media/{key}")
    async def download_media(key: str) -> Response:
        return Response(chats.media_by_key[key])

    return router


def _describe_channel(channel: FakeChannel) -> ChannelResponse:
    return ChannelResponse(
        id=channel.id,
        type="messenger" if isinstance(channel, FakePage) else "telegram",
        name=channel.name,
        token=channel.token,
        owner_id=channel.owner.id if isinstance(channel, FakePage) else None,
        is_linked=channel.is_linked,
        customers=list(map(CustomerResponse.model_validate, channel.customers.values())),
    )
