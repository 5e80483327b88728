from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.channels.errors import PageAccessDeniedError, ProviderUnavailableError
from mouy.channels.linking import ChannelLink, release_from_other_shop, save_channel
from mouy.channels.models import Channel
from mouy.channels.page_authorizations import get_grant
from mouy.channels.schemas import ManagedPageResponse, PageAvailability, PageLink
from mouy.core.context import AppContext
from mouy.core.errors import NotFoundError
from mouy.core.settings import Settings
from mouy.core.transaction import begin_transaction
from mouy.providers.errors import ProviderError, RetryableError
from mouy.providers.messenger import MessengerProvider
from mouy.providers.messenger.graph_schemas import ManagedPage
from mouy.providers.messenger.login import get_messaging_token


async def list_pages(
    session: AsyncSession, settings: Settings, shop_id: UUID, link_token: str
) -> list[ManagedPageResponse]:
    grant = await get_grant(session, settings, shop_id, link_token)
    connected_channels = await session.scalars(
        select(Channel).where(
            Channel.external_id.in_([page.id for page in grant.pages]),
            Channel.type == "messenger",
            Channel.status == "connected",
        )
    )
    shop_ids_by_page_id = {channel.external_id: channel.shop_id for channel in connected_channels}

    def get_availability(page: ManagedPage) -> PageAvailability:
        if page.id in shop_ids_by_page_id:
            return "linked" if shop_ids_by_page_id[page.id] == shop_id else "linked_elsewhere"
        return "available" if get_messaging_token(page) else "no_access"

    return [
        ManagedPageResponse(id=page.id, name=page.name, availability=get_availability(page))
        for page in grant.pages
    ]


async def link_page(context: AppContext, shop_id: UUID, body: PageLink) -> Channel:
    async with begin_transaction(context) as session:
        grant = await get_grant(session, context.settings, shop_id, body.link_token)
    page = next((page for page in grant.pages if page.id == body.page_id), None)
    if page is None:
        raise NotFoundError("pageId is not one of the Pages of this login")
    token = get_messaging_token(page)
    if token is None:
        raise PageAccessDeniedError(f"the user's role on Page {page.id} does not cover messaging")

    link = ChannelLink(shop_id, "messenger", page.id, page.name, token, meta_user_id=grant.user_id)
    await release_from_other_shop(context, link)
    try:
        await MessengerProvider(context.settings, context.http_client, token, page.id).connect()
    except RetryableError as error:
        raise ProviderUnavailableError(f"Facebook is unavailable: {error}") from error
    except ProviderError as error:
        raise PageAccessDeniedError(f"Page {page.id} refused the subscription: {error}") from error
    return await save_channel(context, link)
