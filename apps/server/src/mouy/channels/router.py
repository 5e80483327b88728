from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import RedirectResponse
from limits import RateLimitItemPerMinute

from mouy.channels import page_authorizations, page_link, service, telegram_link
from mouy.channels.page_authorizations import LoginFailedError, complete_authorization
from mouy.channels.schemas import (
    CallbackText,
    ChannelResponse,
    ManagedPageResponse,
    PageAuthorizationResponse,
    PageLink,
    PageListRequest,
    TelegramLink,
)
from mouy.core.dependencies import Context, DatabaseSession
from mouy.core.rate_limit import enforce_rate_limit
from mouy.core.schemas import Page
from mouy.providers.messenger.login import CALLBACK_PATH
from mouy.shops.dependencies import CurrentShop, DetachedShop

router = APIRouter(tags=["channels"])

APP_RETURN_URL = "mouy://channels/messenger"
# Telegram accepts 20 new tokens a minute from one address, and all shops share that.
BOT_LINKS_PER_SHOP = RateLimitItemPerMinute(10)
PAGE_LINKS_PER_SHOP = RateLimitItemPerMinute(60)


@router.get("/channels")
async def list_channels(shop: CurrentShop, session: DatabaseSession) -> Page[ChannelResponse]:
    channels = await service.list_channels(session, shop.id)
    items = [ChannelResponse.model_validate(channel) for channel in channels]
    return Page(items=items, next_cursor=None)


@router.post("/channels/telegram", status_code=201)
async def link_telegram_bot(
    body: TelegramLink, shop: DetachedShop, context: Context
) -> ChannelResponse:
    await enforce_rate_limit(context.rate_limiter, BOT_LINKS_PER_SHOP, f"bot-link:{shop.id}")
    return ChannelResponse.model_validate(await telegram_link.link_bot(context, shop.id, body))


@router.post("/channels/messenger/authorizations", status_code=201)
async def create_page_authorization(
    shop: CurrentShop, context: Context, session: DatabaseSession
) -> PageAuthorizationResponse:
    await enforce_rate_limit(context.rate_limiter, PAGE_LINKS_PER_SHOP, f"page-link:{shop.id}")
    url = page_authorizations.create_authorization_url(session, context.settings, shop.id)
    return PageAuthorizationResponse(authorization_url=url)


@router.get(CALLBACK_PATH, status_code=302, response_class=RedirectResponse)
async def complete_page_authorization(
    context: Context, state: CallbackText = "", code: CallbackText | None = None
) -> str:
    try:
        return f"{APP_RETURN_URL}?linkToken={await complete_authorization(context, state, code)}"
    except LoginFailedError as error:
        return f"{APP_RETURN_URL}?error={error.failure}"


@router.post("/channels/messenger/pages")
async def list_managed_pages(
    body: PageListRequest, shop: CurrentShop, context: Context, session: DatabaseSession
) -> Page[ManagedPageResponse]:
    pages = await page_link.list_pages(session, context.settings, shop.id, body.link_token)
    return Page(items=pages, next_cursor=None)


@router.post("/channels/messenger", status_code=201)
async def link_facebook_page(
    body: PageLink, shop: DetachedShop, context: Context
) -> ChannelResponse:
    await enforce_rate_limit(context.rate_limiter, PAGE_LINKS_PER_SHOP, f"page-link:{shop.id}")
    return ChannelResponse.model_validate(await page_link.link_page(context, shop.id, body))


@router.delete("/channels/{channel_id}", status_code=204)
async def unlink_channel(channel_id: UUID, shop: DetachedShop, context: Context) -> None:
    await service.unlink_channel(context, shop.id, channel_id)
