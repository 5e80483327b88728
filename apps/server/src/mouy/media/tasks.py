from sqlalchemy import ColumnElement, delete, exists, select

from mouy.core.clock import get_current_time
from mouy.core.context import AppContext
from mouy.core.database import Base
from mouy.core.jobs import register_job
from mouy.core.transaction import begin_transaction, enqueue_job
from mouy.media.models import Media
from mouy.media.storage import delete_media_objects

BATCH_SIZE = 200


@register_job("media.delete_unreferenced_media", interval_seconds=3600)
async def delete_unreferenced_media(context: AppContext) -> None:
    batch = (
        select(Media.id)
        .where(Media.retain_until < get_current_time(), *_build_unreferenced_conditions())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with begin_transaction(context) as session:
        statement = delete(Media).where(Media.id.in_(batch)).returning(Media.shop_id, Media.id)
        rows = (await session.execute(statement)).all()
        # Before the commit, so that a storage failure leaves the rows for the next run.
        for shop_id, media_id in rows:
            await delete_media_objects(context.settings, shop_id, media_id)
        if len(rows) == BATCH_SIZE:
            enqueue_job(session, "media.delete_unreferenced_media")


def _build_unreferenced_conditions() -> list[ColumnElement[bool]]:
    """Derive the conditions from the schema, so that a new table that uses media is covered."""
    return [
        ~exists().where(foreign_key.parent == Media.id)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]
