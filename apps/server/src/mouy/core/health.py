import asyncio
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from mouy.core.dependencies import Context
from mouy.core.errors import ServiceUnavailableError
from mouy.core.schemas import ApiModel

router = APIRouter(tags=["health"])

DATABASE_TIMEOUT_SECONDS = 5


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_liveness() -> HealthResponse:
    return HealthResponse()


@router.get("/health/ready")
async def check_readiness(context: Context) -> HealthResponse:
    await context.redis.ping()
    try:
        async with (
            asyncio.timeout(DATABASE_TIMEOUT_SECONDS),
            context.engine.connect() as connection,
        ):
            await connection.execute(select(1))
    except Exception as error:
        raise ServiceUnavailableError("PostgreSQL is unavailable") from error
    return HealthResponse()
