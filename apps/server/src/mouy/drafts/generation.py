import itertools
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from pydantic_core import to_jsonable_python
from sqlalchemy import select, update

from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.transaction import begin_transaction, enqueue_job, publish_event
from mouy.drafts.events import DraftReadyEvent
from mouy.drafts.inputs import DraftInputs
from mouy.drafts.loading import load_draft_inputs
from mouy.drafts.models import Draft
from mouy.drafts.price_check.amounts import Money
from mouy.drafts.price_check.verification import find_unverified_amounts
from mouy.drafts.prompt import build_prompt
from mouy.drafts.service import build_draft_response, lock_draft_conversation
from mouy.providers.llm import TOTAL_TIMEOUT_SECONDS, LlmError, complete_chat

logger = structlog.get_logger()

# A draft that is unclaimed for this long has probably lost its job.
CLAIM_TIMEOUT = timedelta(seconds=5)
GENERATION_TIMEOUT = timedelta(seconds=TOTAL_TIMEOUT_SECONDS + 15)
MEDIA_KINDS = ("image", "voice", "video")


@dataclass(frozen=True)
class Proposal:
    text: str
    unverified_amounts: list[Money]
    needs_product: bool


async def generate_draft(context: AppContext, draft_id: UUID) -> None:
    draft = await _claim_draft(context, draft_id)
    if draft is None:
        return
    proposal = None
    try:
        inputs = await load_draft_inputs(context, draft)
        reply = await complete_chat(context.http_client, context.settings, build_prompt(inputs))
        needs_product = draft.product_id is None and _has_unidentified_media(inputs)
        proposal = Proposal(reply, find_unverified_amounts(reply, inputs), needs_product)
    except LlmError as error:
        logger.warning("draft_failed", draft_id=str(draft_id), reason=str(error))
    finally:
        await _finish_draft(context, draft_id, proposal)


async def recover_drafts(context: AppContext) -> None:
    """Enqueue the drafts whose job was lost, and fail those that have taken too long."""
    now = get_current_time()
    timed_out_ids = []
    async with begin_transaction(context) as session:
        for draft in await session.scalars(
            select(Draft).where(
                Draft.status == "generating", Draft.created_at < now - CLAIM_TIMEOUT
            )
        ):
            if draft.created_at < now - GENERATION_TIMEOUT:
                timed_out_ids.append(draft.id)
            elif draft.claimed_at is None:
                enqueue_job(session, "drafts.generate_draft", draft_id=draft.id)
    for draft_id in timed_out_ids:
        await _finish_draft(context, draft_id, None)


async def _claim_draft(context: AppContext, draft_id: UUID) -> Draft | None:
    async with begin_transaction(context) as session:
        return await session.scalar(
            update(Draft)
            .where(Draft.id == draft_id, Draft.status == "generating", Draft.claimed_at.is_(None))
            .values(claimed_at=get_current_time())
            .returning(Draft)
        )


async def _finish_draft(context: AppContext, draft_id: UUID, proposal: Proposal | None) -> None:
    async with begin_transaction(context) as session:
        await lock_draft_conversation(session, draft_id)
        draft = await session.get(Draft, draft_id)
        if draft is None or draft.status != "generating":
            return
        draft.status = "proposed" if proposal else "failed"
        if proposal:
            draft.text = proposal.text
            draft.unverified_amounts = to_jsonable_python(proposal.unverified_amounts)
            draft.needs_product = proposal.needs_product
        event = DraftReadyEvent(data=await build_draft_response(session, draft))
        publish_event(session, draft.shop_id, event)


def _has_unidentified_media(inputs: DraftInputs) -> bool:
    unanswered_messages = list(
        itertools.takewhile(lambda message: message.sender == "customer", reversed(inputs.messages))
    )
    has_media = any(message.kind in MEDIA_KINDS for message in unanswered_messages)
    has_text = any(message.text for message in unanswered_messages)
    return has_media and not (has_text and inputs.discussed_products)
