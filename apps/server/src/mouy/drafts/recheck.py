from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import exists, select, update

from mouy.core.context import AppContext
from mouy.core.transaction import begin_transaction
from mouy.drafts.loading import load_draft_inputs
from mouy.drafts.models import Draft
from mouy.drafts.price_check.verification import find_unverified_amounts
from mouy.products.models import Product


async def recheck_proposed_draft(context: AppContext, shop_id: UUID, conversation_id: UUID) -> None:
    """Repeat the price check if the catalogue has changed since the draft was requested."""
    async with begin_transaction(context) as session:
        draft = await session.scalar(
            select(Draft).where(
                Draft.shop_id == shop_id,
                Draft.conversation_id == conversation_id,
                Draft.status == "proposed",
                exists().where(Product.shop_id == shop_id, Product.updated_at > Draft.created_at),
            )
        )
    if draft is None:
        return
    amounts = find_unverified_amounts(draft.text, await load_draft_inputs(context, draft))
    async with begin_transaction(context) as session:
        await session.execute(
            update(Draft)
            .where(Draft.id == draft.id)
            .values(unverified_amounts=to_jsonable_python(amounts))
        )
