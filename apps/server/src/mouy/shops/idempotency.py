from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated, TypeVar

from fastapi import Depends, Header, Request, Response
from sqlalchemy.dialects.postgresql import insert

from mouy.core.clock import get_current_time
from mouy.core.dependencies import DatabaseSession
from mouy.core.errors import InvalidRequestError
from mouy.core.schemas import ApiModel
from mouy.shops.dependencies import CurrentShop
from mouy.shops.models import IdempotencyRecord

ResponseT = TypeVar("ResponseT", bound=ApiModel)

# Longer than a session, because a phone keeps its queue while it waits for a new sign-in.
KEY_LIFETIME = timedelta(days=180)


class RepeatedRequestError(Exception):
    """Ends a request whose key was already committed, before its route runs."""

    def __init__(self, response_body: str | None) -> None:
        self.response_body = response_body


async def replay_response(request: Request, error: RepeatedRequestError) -> Response:
    status_code = request.scope["route"].status_code or 200
    return Response(error.response_body, status_code, media_type="application/json")


@dataclass(frozen=True)
class ResponseRecorder:
    record: IdempotencyRecord | None

    def record_response(self, response: ResponseT) -> ResponseT:
        """Store `response` for a repeated key. A route without a response body skips this."""
        if self.record:
            self.record.response_body = response.model_dump_json()
        return response


async def claim_idempotency_key(
    request: Request,
    shop: CurrentShop,
    session: DatabaseSession,
    key: Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,100}$")] = None,
) -> ResponseRecorder:
    if key is None:
        return ResponseRecorder(None)

    request_line = f"{request.method} {request.scope['raw_path'].decode('latin-1')}"
    # A concurrent request with the same key waits here until the first commits or rolls back.
    record = await session.scalar(
        insert(IdempotencyRecord)
        .values(
            shop_id=shop.id,
            key=key,
            request_line=request_line,
            expires_at=get_current_time() + KEY_LIFETIME,
        )
        .on_conflict_do_nothing()
        .returning(IdempotencyRecord)
    )
    if record:
        return ResponseRecorder(record)

    stored = await session.get_one(IdempotencyRecord, (shop.id, key))
    if stored.request_line != request_line:
        raise InvalidRequestError(f"Idempotency-Key was already used for {stored.request_line}")
    raise RepeatedRequestError(stored.response_body)


Idempotency = Annotated[ResponseRecorder, Depends(claim_idempotency_key)]
