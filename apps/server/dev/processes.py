"""Child processes of the dev stack, the tests of the production commands and the benchmarks."""

import asyncio
import os
import sys
from asyncio.subprocess import Process
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping, Sequence
from contextlib import asynccontextmanager, suppress
from typing import IO, TypeVar

import httpx

ResultT = TypeVar("ResultT")

MOUY_COMMAND = (sys.executable, "-m", "mouy")
BACKGROUND_COMMANDS = (
    (*MOUY_COMMAND, "worker", "--queue", "default"),
    (*MOUY_COMMAND, "worker", "--queue", "drafts"),
    (*MOUY_COMMAND, "scheduler"),
)
STOP_TIMEOUT_SECONDS = 5
POLL_INTERVAL_SECONDS = 0.05


def build_api_command(port: int) -> tuple[str, ...]:
    return (*MOUY_COMMAND, "api", "--port", str(port))


@asynccontextmanager
async def run_processes(
    commands: Sequence[Sequence[str]],
    environment: Mapping[str, str],
    output: IO[bytes] | None = None,
) -> AsyncIterator[list[Process]]:
    processes = [await start_process(command, environment, output) for command in commands]
    try:
        yield processes
    finally:
        await asyncio.gather(*map(stop_process, processes))


async def start_process(
    command: Sequence[str], environment: Mapping[str, str], output: IO[bytes] | None = None
) -> Process:
    return await asyncio.create_subprocess_exec(
        *command, env={**os.environ, **environment}, stdout=output, stderr=output
    )


async def stop_process(process: Process) -> None:
    with suppress(ProcessLookupError):
        process.terminate()
    try:
        await asyncio.wait_for(process.wait(), STOP_TIMEOUT_SECONDS)
    except TimeoutError:
        process.kill()
        await process.wait()


async def wait_until(
    get_result: Callable[[], Awaitable[ResultT | None]], timeout_seconds: float = 60
) -> ResultT:
    """Poll `get_result` and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            if result := await get_result():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_until_ready(base_url: str) -> None:
    async with httpx.AsyncClient() as client:

        async def check_readiness() -> bool:
            try:
                return (await client.get(f"{base_url}/health/ready")).is_success
            except httpx.TransportError:
                return False

        await wait_until(check_readiness, timeout_seconds=120)
