import os
from collections.abc import Sequence
from typing import Annotated

from fastapi import APIRouter, Header, Response
from prometheus_client import CONTENT_TYPE_LATEST, CollectorRegistry, Gauge, generate_latest
from prometheus_client.multiprocess import MultiProcessCollector

from mouy.core.dependencies import Context
from mouy.core.encryption import compare_secrets
from mouy.core.errors import NotFoundError
from mouy.monitoring.backlog import Backlog, measure_backlogs

router = APIRouter(include_in_schema=False)


@router.get("/metrics")
async def get_metrics(context: Context, authorization: Annotated[str, Header()] = "") -> Response:
    token = context.settings.metrics_token
    if token is None or not compare_secrets(authorization, f"Bearer {token.get_secret_value()}"):
        raise NotFoundError("Not Found")
    content = _render_api_metrics() + _render_backlog_metrics(await measure_backlogs(context))
    return Response(content, media_type=CONTENT_TYPE_LATEST)


def _render_api_metrics() -> bytes:
    # `mouy api` sets this variable when several processes share its port.
    if "PROMETHEUS_MULTIPROC_DIR" not in os.environ:
        return generate_latest()
    registry = CollectorRegistry()
    MultiProcessCollector(registry)
    return generate_latest(registry)


def _render_backlog_metrics(backlogs: Sequence[Backlog]) -> bytes:
    registry = CollectorRegistry()
    size = Gauge("mouy_backlog_size", "Unfinished items", ["kind"], registry=registry)
    delay = Gauge(
        "mouy_backlog_delay_seconds", "Age of the oldest due item", ["kind"], registry=registry
    )
    for backlog in backlogs:
        size.labels(backlog.kind).set(backlog.row_count)
        delay.labels(backlog.kind).set(backlog.delay_seconds)
    return generate_latest(registry)
