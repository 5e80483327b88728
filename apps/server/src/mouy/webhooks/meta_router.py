"""Meta's deauthorization and data-deletion callbacks."""

from typing import Annotated

from fastapi import APIRouter, Depends, Form
from fastapi.responses import PlainTextResponse

from mouy.channels.schemas import CallbackText
from mouy.core.dependencies import Context, DatabaseSession
from mouy.core.errors import NotFoundError, UnauthorizedError
from mouy.providers.messenger import parse_signed_request
from mouy.webhooks import meta_callbacks
from mouy.webhooks.schemas import DataDeletionReceipt

router = APIRouter()

DATA_DELETION_PATH = "/oauth/messenger/data-deletion"
DATA_DELETION_STATUS = (
    "Mouy បានលុបផេក អតិថិជន និងការសន្ទនា ដែលបានទទួលពី Facebook រួចហើយ។\n\n"
    "Mouy has deleted the Pages, customers and conversations that it received from Facebook.\n"
)


async def get_meta_user_id(
    signed_request: Annotated[CallbackText, Form()], context: Context
) -> str:
    try:
        return parse_signed_request(context.settings, signed_request).user_id
    except ValueError as error:
        raise UnauthorizedError("signed_request is invalid") from error


MetaUserId = Annotated[str, Depends(get_meta_user_id)]


@router.post("/oauth/messenger/deauthorization")
async def deauthorize_meta_user(meta_user_id: MetaUserId, session: DatabaseSession) -> None:
    await meta_callbacks.deauthorize_user(session, meta_user_id)


@router.post(DATA_DELETION_PATH)
async def delete_meta_user_data(meta_user_id: MetaUserId, context: Context) -> DataDeletionReceipt:
    await meta_callbacks.delete_user_data(context, meta_user_id)
    code = meta_callbacks.create_confirmation_code(context.settings)
    url = f"{context.settings.public_base_url}{DATA_DELETION_PATH}?code={code}"
    return DataDeletionReceipt(url=url, confirmation_code=code)


@router.get(DATA_DELETION_PATH, include_in_schema=False, response_class=PlainTextResponse)
async def get_meta_deletion_status(code: CallbackText, context: Context) -> str:
    if not meta_callbacks.is_confirmation_code(context.settings, code):
        raise NotFoundError("code is not a confirmation code of this server")
    return DATA_DELETION_STATUS
