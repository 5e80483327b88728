"""The `mouy` command. Each subcommand imports only what it runs, to save memory."""

import asyncio
import os
import signal
from contextlib import aclosing
from tempfile import TemporaryDirectory
from typing import TYPE_CHECKING

import typer
from pydantic import ValidationError

from mouy.core.job_queue import QueueName
from mouy.core.logging import configure_logging
from mouy.core.settings import Settings

if TYPE_CHECKING:
    from fastapi import FastAPI

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than a proxy's idle timeout, so that the proxy never reuses a closing connection.
KEEP_ALIVE_SECONDS = 130
MAX_SOCKET_MESSAGE_BYTES = 1024
# A shop receives no alerts until its dead socket is noticed.
SOCKET_PING_INTERVAL_SECONDS = 10
SOCKET_PING_TIMEOUT_SECONDS = 15


def initialize_process() -> Settings:
    """Load the settings and configure logging, or exit with one line per invalid variable."""
    try:
        settings = Settings()
    except ValidationError as error:
        for item in error.errors():
            variable = str(item["loc"][0]).upper() if item["loc"] else "settings"
            typer.echo(f"{variable}: {item['msg']}", err=True)
        raise typer.Exit(2) from None
    configure_logging(settings)
    return settings


def create_production_app() -> "FastAPI":
    from mouy.app import create_app

    return create_app(initialize_process())


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the current schema."""
    from mouy.migrations import upgrade_database

    upgrade_database(initialize_process())


@cli.command("api")
def run_api(
    context: typer.Context, host: str = "127.0.0.1", port: int = 8000, workers: int = 1
) -> None:
    """Serve the HTTP API and the WebSocket."""
    import uvicorn

    settings = initialize_process()
    if workers > 1:
        # Any process can receive a scrape, so they share their metrics through files.
        os.environ["PROMETHEUS_MULTIPROC_DIR"] = context.with_resource(TemporaryDirectory())
    uvicorn.run(
        "mouy.cli:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        server_header=False,
        proxy_headers=bool(settings.trusted_proxies),
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_ping_interval=SOCKET_PING_INTERVAL_SECONDS,
        ws_ping_timeout=SOCKET_PING_TIMEOUT_SECONDS,
        ws_per_message_deflate=False,
    )


def install_shutdown_handler(**_: object) -> None:
    """Start Celery's warm shutdown on SIGTERM. Its own handler prints a line that is not JSON."""
    from celery.worker import state

    def request_shutdown(*_: object) -> None:
        state.should_stop = os.EX_OK  # type: ignore[assignment]  # The stub allows only None.

    signal.signal(signal.SIGTERM, request_shutdown)


@cli.command("worker")
def run_worker(queue: QueueName = "default") -> None:
    """Run the jobs of one queue."""
    from celery.signals import worker_ready

    from mouy.worker import create_worker

    worker_ready.connect(install_shutdown_handler)
    # Celery's own command line would import 9 MB of modules for its interactive shell.
    worker = create_worker(initialize_process()).Worker(
        queues=[queue], quiet=True, without_gossip=True, without_mingle=True, without_heartbeat=True
    )
    worker.start()
    raise typer.Exit(worker.exitcode or os.EX_OK)


@cli.command("scheduler")
def run_scheduler() -> None:
    """Enqueue the periodic jobs. Run one scheduler per deployment."""
    from mouy.scheduler import create_scheduler

    create_scheduler(initialize_process()).Beat(quiet=True).run()


@cli.command("reencrypt-tokens")
def reencrypt_tokens() -> None:
    """Encrypt every channel token under the first of TOKEN_ENCRYPTION_KEYS."""
    import mouy.registry  # noqa: F401
    from mouy.channels.key_rotation import reencrypt_stale_tokens
    from mouy.core.context import create_context

    async def run_reencryption(settings: Settings) -> None:
        async with aclosing(create_context(settings)) as context:
            await reencrypt_stale_tokens(context)

    asyncio.run(run_reencryption(initialize_process()))
