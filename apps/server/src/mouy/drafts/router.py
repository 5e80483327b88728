from uuid import UUID

from fastapi import APIRouter
from limits import RateLimitItemPerDay, RateLimitItemPerMinute

from mouy.conversations.outbound import require_reply_allowed
from mouy.conversations.responses import build_message_response
from mouy.conversations.service import get_conversation, get_conversation_for_update
from mouy.core.dependencies import Context, DatabaseSession
from mouy.core.rate_limit import enforce_rate_limit
from mouy.core.schemas import Page
from mouy.core.transaction import begin_transaction
from mouy.drafts import ai_settings, service
from mouy.drafts.loading import load_transcript, retrieve_transcript_products
from mouy.drafts.models import Draft
from mouy.drafts.recheck import recheck_proposed_draft
from mouy.drafts.schemas import (
    AiSettingsBody,
    AiSettingsResponse,
    CurrentDraftResponse,
    DraftCreate,
    DraftResponse,
    DraftSend,
    SentDraftResponse,
    SuggestedProduct,
)
from mouy.products.service import get_products_by_id
from mouy.shops.dependencies import CurrentShop, DetachedShop
from mouy.shops.tenancy import get_shop_row

router = APIRouter(tags=["drafts"])

DRAFTS_PER_SHOP = (RateLimitItemPerMinute(60), RateLimitItemPerDay(2000))


@router.post("/conversations/{conversation_id}/draft", status_code=202)
async def create_draft(
    conversation_id: UUID,
    shop: CurrentShop,
    session: DatabaseSession,
    context: Context,
    body: DraftCreate | None = None,
) -> DraftResponse:
    for limit in DRAFTS_PER_SHOP:
        await enforce_rate_limit(context.rate_limiter, limit, f"drafts:{shop.id}")
    conversation = await get_conversation_for_update(session, shop.id, conversation_id)
    await require_reply_allowed(session, conversation)
    product_id = body.product_id if body else None
    if product_id:
        await get_products_by_id(session, shop.id, [product_id])
    draft = await service.create_draft(session, conversation, product_id)
    return DraftResponse.model_validate(draft)


@router.get("/conversations/{conversation_id}/draft")
async def get_current_draft(
    conversation_id: UUID, shop: DetachedShop, session: DatabaseSession, context: Context
) -> CurrentDraftResponse:
    await recheck_proposed_draft(context, shop.id, conversation_id)
    conversation = await get_conversation(session, shop.id, conversation_id)
    draft = await service.find_current_draft(session, conversation.id)
    return CurrentDraftResponse(
        draft=await service.build_draft_response(session, draft) if draft else None
    )


@router.get("/conversations/{conversation_id}/suggested-products")
async def list_suggested_products(
    conversation_id: UUID, shop: DetachedShop, context: Context
) -> Page[SuggestedProduct]:
    """At most five products under discussion, newest mention first."""
    async with begin_transaction(context) as session:
        conversation = await get_conversation(session, shop.id, conversation_id)
        transcript = await load_transcript(session, conversation.id)
    retrieval = await retrieve_transcript_products(context, shop, transcript)
    items = [SuggestedProduct(product_id=product_id) for product_id in retrieval.discussed_ids]
    return Page(items=items, next_cursor=None)


@router.get("/drafts/{draft_id}")
async def get_draft(draft_id: UUID, shop: CurrentShop, session: DatabaseSession) -> DraftResponse:
    draft = await get_shop_row(session, Draft, shop.id, draft_id)
    return await service.build_draft_response(session, draft)


@router.post("/drafts/{draft_id}/send")
async def send_draft(
    draft_id: UUID, body: DraftSend, shop: CurrentShop, session: DatabaseSession, context: Context
) -> SentDraftResponse:
    draft = await service.get_draft_for_update(session, shop.id, draft_id)
    message = await service.send_draft(session, context.settings, draft, body)
    return SentDraftResponse(
        **dict(await service.build_draft_response(session, draft)),
        message=build_message_response(context.settings, message),
    )


@router.post("/drafts/{draft_id}/reject")
async def reject_draft(
    draft_id: UUID, shop: CurrentShop, session: DatabaseSession
) -> DraftResponse:
    draft = await service.get_draft_for_update(session, shop.id, draft_id)
    service.reject_draft(draft)
    return await service.build_draft_response(session, draft)


@router.get("/ai-settings")
async def get_ai_settings(shop: CurrentShop, session: DatabaseSession) -> AiSettingsResponse:
    stored_settings = await ai_settings.get_ai_settings(session, shop.id)
    return AiSettingsResponse(shop_id=shop.id, **dict(stored_settings))


@router.put("/ai-settings")
async def save_ai_settings(
    body: AiSettingsBody, shop: CurrentShop, session: DatabaseSession
) -> AiSettingsResponse:
    await ai_settings.save_ai_settings(session, shop.id, body)
    return AiSettingsResponse(shop_id=shop.id, **dict(body))
