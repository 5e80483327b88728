from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.drafts.models import AiSettings
from mouy.drafts.schemas import AiSettingsBody


async def get_ai_settings(session: AsyncSession, shop_id: UUID) -> AiSettingsBody:
    row = await session.get(AiSettings, shop_id)
    return AiSettingsBody.model_validate(row) if row else AiSettingsBody()


async def save_ai_settings(session: AsyncSession, shop_id: UUID, body: AiSettingsBody) -> None:
    await session.execute(
        insert(AiSettings)
        .values(shop_id=shop_id, **dict(body))
        .on_conflict_do_update(index_elements=[AiSettings.shop_id], set_=dict(body))
    )
