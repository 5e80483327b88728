"""The server half of `npm run dev`: API, workers, scheduler and fake providers."""

import asyncio
import os
import shutil
import signal
import sys
from asyncio.subprocess import Process
from contextlib import aclosing, suppress

import typer

from dev.databases import drop_database, prepare_database
from dev.demo import seed_demo_shop
from dev.environment import HOST
from dev.fake_auth import DEMO_EMAIL
from dev.fake_mail import FakeMailServer
from dev.fake_providers import FakeProviders
from dev.processes import BACKGROUND_COMMANDS, run_processes, wait_until_ready
from dev.restore_channels import restore_channels
from dev.serving import serve_app
from dev.stack import API_URL, MEDIA_DIRECTORY, PORTS, PREVIEW_PORT, build_dev_environment
from mouy.cli import KEEP_ALIVE_SECONDS, initialize_process
from mouy.core.context import create_context
from mouy.core.settings import Settings

API_COMMAND = (
    sys.executable,
    "-m",
    "uvicorn",
    "dev.api:create_dev_app",
    "--factory",
    f"--port={PORTS.api}",
    f"--timeout-keep-alive={KEEP_ALIVE_SECONDS}",
    "--log-level=warning",
)
BANNER = f"""
Mouy is running. Ctrl-C stops everything.

  App preview         http://{HOST}:{PREVIEW_PORT}
  Customer simulator  http://{HOST}:{PORTS.providers}/simulator/
  API                 {API_URL}
  Test login          {DEMO_EMAIL} with any six digits. Any other email starts a new shop.
"""


def run_dev_server(empty: bool = False) -> None:
    """With --empty, erase the dev database first and seed no demo shop."""
    for name, value in {**build_dev_environment(), "LOG_LEVEL": "WARNING"}.items():
        os.environ.setdefault(name, value)
    with suppress(asyncio.CancelledError):
        asyncio.run(run_until_signalled(initialize_process(), empty))


async def run_until_signalled(settings: Settings, empty: bool) -> None:
    stack = asyncio.create_task(run_stack(settings, empty))

    def stop_stack() -> None:
        # A second signal must not interrupt the shutdown of the child processes.
        if not stack.cancelling():
            stack.cancel()

    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_stack)
    await stack


async def run_stack(settings: Settings, empty: bool) -> None:
    if empty:
        await drop_database(settings.database_url)
        shutil.rmtree(MEDIA_DIRECTORY, ignore_errors=True)
    await prepare_database(settings)

    providers = FakeProviders(settings)
    with FakeMailServer(PORTS.smtp):
        async with (
            aclosing(create_context(settings)) as context,
            serve_app(providers.app, PORTS.providers),
        ):
            await restore_channels(context, providers.telegram, providers.graph)
            async with run_processes([API_COMMAND, *BACKGROUND_COMMANDS], {}) as processes:
                await wait_until_ready(API_URL)
                if not empty:
                    await seed_demo_shop(context, providers)
                print(BANNER, flush=True)
                await exit_with_first_process(processes)


async def exit_with_first_process(processes: list[Process]) -> None:
    exit_code = await next(asyncio.as_completed([process.wait() for process in processes]))
    raise typer.Exit(exit_code)


if __name__ == "__main__":
    typer.run(run_dev_server)
