from uuid import UUID

from mouy.core.context import AppContext
from mouy.core.jobs import register_job
from mouy.core.transaction import begin_transaction
from mouy.drafts import automatic, generation


@register_job("drafts.generate_draft", queue="drafts")
async def generate_draft(context: AppContext, draft_id: UUID) -> None:
    await generation.generate_draft(context, draft_id)


# On the default queue, so that drafts time out even while no drafts worker runs.
@register_job("drafts.recover_drafts", interval_seconds=5)
async def recover_drafts(context: AppContext) -> None:
    await generation.recover_drafts(context)


@register_job("drafts.create_automatic_drafts", queue="drafts", interval_seconds=2)
async def create_automatic_drafts(context: AppContext) -> None:
    async with begin_transaction(context) as session:
        await automatic.create_automatic_drafts(session)
