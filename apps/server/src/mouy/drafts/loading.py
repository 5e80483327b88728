"""Reads a draft's inputs. Prices and stock come from the database, never from the index."""

import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import raiseload

from mouy.conversations.models import Message
from mouy.conversations.service import list_recent_messages
from mouy.core.context import AppContext
from mouy.core.text import truncate_text
from mouy.core.transaction import begin_transaction
from mouy.drafts.ai_settings import get_ai_settings
from mouy.drafts.inputs import DraftInputs, TranscriptMessage
from mouy.drafts.models import Draft
from mouy.orders.delivery_zones.service import list_delivery_zones
from mouy.products.models import Product
from mouy.products.retrieval.index import MAX_CANDIDATE_COUNT, Retrieval
from mouy.products.retrieval.service import match_active_products, retrieve_products
from mouy.shops.models import Shop

MAX_MESSAGE_COUNT = 10
MAX_MESSAGE_LENGTH = 1000


async def load_transcript(session: AsyncSession, conversation_id: UUID) -> list[TranscriptMessage]:
    return [
        TranscriptMessage(
            sender="customer" if message.direction == "in" else "seller",
            text=truncate_text(message.text or "", MAX_MESSAGE_LENGTH),
            kind=message.kind,
            refers_to=truncate_text(_get_referenced_text(message) or "", MAX_MESSAGE_LENGTH),
        )
        for message in await list_recent_messages(session, conversation_id, MAX_MESSAGE_COUNT)
    ]


async def retrieve_transcript_products(
    context: AppContext, shop: Shop, transcript: Sequence[TranscriptMessage]
) -> Retrieval:
    texts = [_build_retrieval_text(message, shop.name) for message in transcript]
    return await retrieve_products(context, shop.id, texts)


async def load_draft_inputs(context: AppContext, draft: Draft) -> DraftInputs:
    async with begin_transaction(context) as session:
        shop = await session.get_one(Shop, draft.shop_id)
        transcript = await load_transcript(session, draft.conversation_id)
    retrieval = await retrieve_transcript_products(context, shop, transcript)
    discussed_ids = [draft.product_id] if draft.product_id else retrieval.discussed_ids
    candidate_ids = list(dict.fromkeys(discussed_ids + retrieval.candidate_ids))

    async with begin_transaction(context) as session:
        products = await session.scalars(
            select(Product)
            .where(match_active_products(draft.shop_id))
            .where(Product.id.in_(candidate_ids[:MAX_CANDIDATE_COUNT]))
            .options(raiseload(Product.photos))
        )
        candidates = sorted(products, key=lambda product: candidate_ids.index(product.id))
        return DraftInputs(
            shop=shop,
            ai_settings=await get_ai_settings(session, draft.shop_id),
            messages=transcript,
            candidates=candidates,
            discussed_products=[product for product in candidates if product.id in discussed_ids],
            delivery_zones=await list_delivery_zones(session, draft.shop_id),
        )


def _get_referenced_text(message: Message) -> str | None:
    if message.reply_to:
        return message.reply_to.text
    return message.link["title"] if message.link else None


def _build_retrieval_text(message: TranscriptMessage, shop_name: str) -> str:
    """Omit `shop_name` from replies and quotations, or "Sokha Silk" would mention "Silk scarf"."""
    shop_name_pattern = re.compile(rf"(?<!\w){re.escape(shop_name)}(?!\w)", re.ASCII)
    text = shop_name_pattern.sub(" ", message.text) if message.sender == "seller" else message.text
    referenced_text = shop_name_pattern.sub(" ", message.refers_to)
    return f"{text}\n{referenced_text}"
