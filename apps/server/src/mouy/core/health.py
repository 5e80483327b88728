from typing import Annotated, Literal

from fastapi import APIRouter, Header, Response
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest
from sqlalchemy import select

from mouy.core.dependencies import Context
from mouy.core.encryption import compare_secrets
from mouy.core.errors import NotFoundError, ServiceUnavailableError
from mouy.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_liveness() -> HealthResponse:
    return HealthResponse()


@router.get("/health/ready")
async def check_readiness(context: Context) -> HealthResponse:
    await context.redis.ping()
    try:
        async with context.engine.connect() as connection:
            await connection.execute(select(1))
    except Exception as error:
        raise ServiceUnavailableError("PostgreSQL is unavailable") from error
    return HealthResponse()


@router.get("/metrics", include_in_schema=False)
async def get_metrics(context: Context, authorization: Annotated[str, Header()] = "") -> Response:
    token = context.settings.metrics_token
    if token is None or not compare_secrets(authorization, f"Bearer {token.get_secret_value()}"):
        raise NotFoundError("Not Found")
    return Response(generate_latest(), media_type=CONTENT_TYPE_LATEST)
