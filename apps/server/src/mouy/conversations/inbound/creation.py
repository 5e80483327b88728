from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.conversations.inbound.channels import InboundChannel
from mouy.conversations.inbound.statements import filter_known_customers, insert_conversations
from mouy.conversations.inbound.values import build_customer_values
from mouy.core.transaction import enqueue_job
from mouy.providers.events import NewMessage


async def create_missing_conversations(
    session: AsyncSession, messages: Sequence[tuple[InboundChannel, NewMessage]]
) -> None:
    """Call this before locking any conversation: it waits for concurrent inserts, in key order."""
    messages_by_customer = {
        (channel.id, event.external_user_id): (channel, event) for channel, event in messages
    }
    known_keys = await filter_known_customers(session, list(messages_by_customer))
    missing = [
        messages_by_customer[key] for key in sorted(messages_by_customer.keys() - known_keys)
    ]
    if not missing:
        return
    await insert_conversations(
        session, [build_customer_values(channel, event) for channel, event in missing]
    )
    # A missing name is fetched at once. An avatar alone waits for the periodic run.
    if any(event.customer_name is None for _, event in missing):
        enqueue_job(session, "conversations.fetch_profiles")
