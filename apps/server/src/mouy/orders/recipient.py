"""Suggests where a customer's next order goes."""

import re
from collections.abc import Iterable, Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.models import Conversation, Message
from mouy.conversations.service import list_recent_messages
from mouy.core.search_key import build_search_key
from mouy.customers.models import Customer
from mouy.customers.phone import find_phone_numbers, normalize_phone_number
from mouy.orders.delivery_zones.service import list_delivery_zones
from mouy.orders.models import Order
from mouy.orders.schemas import RecipientSuggestion

ValueT = TypeVar("ValueT")
ZoneIdsBySearchKey = Mapping[str, UUID]

RECENT_MESSAGE_COUNT = 30
MAP_URL = "https://maps.google.com/?q={latitude:.6f},{longitude:.6f}"
# Not between two Latin letters, after a coeng or before a Khmer mark.
NAME_BOUNDARY = "(?!(?<=[a-z])[a-z])(?<!\u17d2)(?![\u17b6-\u17d3])"


async def suggest_recipient(session: AsyncSession, customer: Customer) -> RecipientSuggestion:
    """Take each field from the first source that has it.

    The sources are: messages newer than the last delivery, the details that the seller saved on
    the customer, the last delivery, and the remaining recent messages.
    """
    zones = await list_delivery_zones(session, customer.shop_id)
    zone_ids = {build_search_key(zone.name): zone.id for zone in zones}
    messages = await _list_inbound_messages(session, customer)
    order = await _get_last_delivery(session, customer)

    message_sources = [_suggest_from_message(message, zone_ids) for message in messages]
    newer_count = sum(message.created_at > order.created_at for message in messages) if order else 0
    sources = [
        *message_sources[:newer_count],
        RecipientSuggestion(phone=customer.phone, address=customer.address),
        _suggest_from_order(order, zone_ids) if order else RecipientSuggestion(),
        *message_sources[newer_count:],
    ]
    return RecipientSuggestion(
        phone=_find_first(source.phone for source in sources),
        address=_find_first(source.address for source in sources),
        delivery_zone_id=_find_first(source.delivery_zone_id for source in sources),
    )


async def _list_inbound_messages(session: AsyncSession, customer: Customer) -> list[Message]:
    """Return the customer's recent messages, newest first."""
    result = await session.execute(
        select(Conversation.id).where(Conversation.customer_id == customer.id)
    )
    messages = await list_recent_messages(session, result.scalar_one(), RECENT_MESSAGE_COUNT)
    return [message for message in reversed(messages) if message.direction == "in"]


async def _get_last_delivery(session: AsyncSession, customer: Customer) -> Order | None:
    orders = await session.scalars(
        select(Order)
        .where(
            Order.customer_id == customer.id,
            (Order.recipient_phone != "")
            | (Order.recipient_address != "")
            | (Order.delivery_zone_name != ""),
        )
        .order_by(Order.number.desc())
        .limit(1)
    )
    return orders.first()


def _suggest_from_order(order: Order, zone_ids: ZoneIdsBySearchKey) -> RecipientSuggestion:
    return RecipientSuggestion(
        phone=order.recipient_phone,
        address=order.recipient_address,
        delivery_zone_id=zone_ids.get(build_search_key(order.delivery_zone_name)),
    )


def _suggest_from_message(message: Message, zone_ids: ZoneIdsBySearchKey) -> RecipientSuggestion:
    if message.contact:
        return RecipientSuggestion(phone=normalize_phone_number(message.contact["phone"]))
    if message.location:
        return RecipientSuggestion(address=MAP_URL.format_map(message.location))
    text_key = build_search_key(message.text or "")
    mentioned_keys = [key for key in zone_ids if _contains_name(text_key, key)]
    return RecipientSuggestion(
        phone=_find_first(find_phone_numbers(message.text or "")),
        # The longest name wins, because "Outside Phnom Penh" contains "Phnom Penh".
        delivery_zone_id=zone_ids[max(mentioned_keys, key=len)] if mentioned_keys else None,
    )


def _contains_name(text_key: str, name_key: str) -> bool:
    """Match whole Latin words and whole Khmer clusters: not "kep" in "kept", nor កែប in កែប្រែ."""
    return re.search(NAME_BOUNDARY + re.escape(name_key) + NAME_BOUNDARY, text_key) is not None


def _find_first(values: Iterable[ValueT | None]) -> ValueT | None:
    return next((value for value in values if value), None)
