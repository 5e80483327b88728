"""Status changes of a draft. The row lock of its conversation serialises them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.models import Conversation, Message
from mouy.conversations.outbound import create_outbound_message
from mouy.conversations.schemas import MessageCreate
from mouy.conversations.service import NEWEST_FIRST, lock_conversation
from mouy.core.errors import NotFoundError
from mouy.core.settings import Settings
from mouy.core.transaction import enqueue_job
from mouy.drafts.errors import DraftAlreadySentError, DraftNotProposedError
from mouy.drafts.models import Draft
from mouy.drafts.schemas import DraftResponse, DraftSend
from mouy.shops.tenancy import get_shop_row

SENT_STATUSES = ("sent", "edited_sent")


async def get_draft_for_update(session: AsyncSession, shop_id: UUID, draft_id: UUID) -> Draft:
    await lock_draft_conversation(session, draft_id)
    return await get_shop_row(session, Draft, shop_id, draft_id)


async def lock_draft_conversation(session: AsyncSession, draft_id: UUID) -> None:
    conversation_id = select(Draft.conversation_id).where(Draft.id == draft_id).scalar_subquery()
    await lock_conversation(session, Conversation.id == conversation_id)


async def find_current_draft(session: AsyncSession, conversation_id: UUID) -> Draft | None:
    return await session.scalar(
        select(Draft).where(Draft.conversation_id == conversation_id, Draft.is_current)
    )


async def create_draft(
    session: AsyncSession, conversation: Conversation, product_id: UUID | None = None
) -> Draft:
    """Replace the current draft of the locked `conversation`, and enqueue the generation."""
    if previous_draft := await find_current_draft(session, conversation.id):
        reject_draft(previous_draft)
    last_inbound_message_id = await session.scalar(
        select(Message.id)
        .where(Message.conversation_id == conversation.id, Message.direction == "in")
        .order_by(*NEWEST_FIRST)
        .limit(1)
    )
    draft = Draft(
        shop_id=conversation.shop_id,
        conversation_id=conversation.id,
        for_message_id=last_inbound_message_id,
        product_id=product_id,
    )
    session.add(draft)
    await session.flush()
    enqueue_job(session, "drafts.generate_draft", draft_id=draft.id)
    return draft


async def send_draft(
    session: AsyncSession, settings: Settings, draft: Draft, body: DraftSend
) -> Message:
    """Send `body.text`. Repeating the request with the same `message_id` returns that message."""
    if draft.status in SENT_STATUSES:
        message = await session.get(Message, body.message_id)
        if message is None or message.from_draft_id != draft.id:
            raise DraftAlreadySentError(f"draft {draft.id} was sent as another message")
        return message
    if draft.status != "proposed":
        raise DraftNotProposedError(f"a draft with status '{draft.status}' cannot be sent")

    content = MessageCreate(id=body.message_id, kind="text", text=body.text)
    message = await create_outbound_message(
        session, settings, draft.shop_id, draft.conversation_id, content, from_draft_id=draft.id
    )
    if message.from_draft_id != draft.id:
        raise NotFoundError(f"message {message.id} does not belong to draft {draft.id}")
    draft.status = "sent" if body.text == draft.text else "edited_sent"
    draft.is_current = False
    return message


def reject_draft(draft: Draft) -> None:
    """A failed draft is only dismissed, and keeps its status."""
    if draft.status in SENT_STATUSES:
        raise DraftAlreadySentError(f"a draft with status '{draft.status}' cannot be rejected")
    if draft.status != "failed":
        draft.status = "rejected"
    draft.is_current = False


async def build_draft_response(session: AsyncSession, draft: Draft) -> DraftResponse:
    response = DraftResponse.model_validate(draft)
    last_received_at = await session.scalar(
        select(Conversation.last_received_at).where(Conversation.id == draft.conversation_id)
    )
    response.is_outdated = last_received_at is not None and last_received_at > draft.created_at
    return response
