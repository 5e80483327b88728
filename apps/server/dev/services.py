"""Child processes that a check can stop and start again, PostgreSQL and Redis among them."""

import asyncio
import os
import shutil
import subprocess
from asyncio.subprocess import Process
from collections.abc import Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from signal import SIGINT, SIGKILL, SIGTERM, Signals
from typing import Self

from dev.environment import HOST

STOP_TIMEOUT_SECONDS = 60


@dataclass
class Service:
    command: Sequence[str | Path]
    log_path: Path
    environment: Mapping[str, str] = field(default_factory=dict)
    user: str | None = None
    stop_signal: Signals = SIGTERM
    process: Process = field(init=False)

    async def __aenter__(self) -> Self:
        await self.start_process()
        return self

    async def __aexit__(self, *_: object) -> None:
        try:
            await self.stop_process(self.stop_signal)
        except TimeoutError:
            await self.stop_process(SIGKILL)

    async def start_process(self) -> None:
        with self.log_path.open("ab") as log:
            self.process = await asyncio.create_subprocess_exec(
                *self.command,
                env={**os.environ, **self.environment},
                cwd="/",
                user=self.user,
                stdout=log,
                stderr=log,
            )

    async def stop_process(self, signal: Signals = SIGTERM) -> None:
        with suppress(ProcessLookupError):
            self.process.send_signal(signal)
        await asyncio.wait_for(self.process.wait(), STOP_TIMEOUT_SECONDS)

    async def restart_process(self, signal: Signals = SIGTERM, downtime_seconds: float = 0) -> None:
        await self.stop_process(signal)
        await asyncio.sleep(downtime_seconds)
        await self.start_process()


def create_postgresql_service(data_directory: Path, port: int, log_path: Path) -> Service:
    """Initialise the empty `data_directory`. The superuser `mouy` needs no password."""
    bin_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    if user:
        shutil.chown(data_directory, user)
    options = ["--username=mouy", "--auth=trust", "--encoding=UTF8", "--locale=C.UTF-8"]
    subprocess.run(
        [bin_directory / "initdb", *options, "--no-sync", data_directory],
        cwd=data_directory,
        user=user,
        stdout=subprocess.DEVNULL,
        check=True,
    )
    addresses = [f"--listen_addresses={HOST}", f"--port={port}", "--unix_socket_directories="]
    return Service(
        [bin_directory / "postgres", "-D", data_directory, *addresses],
        log_path,
        user=user,
        stop_signal=SIGINT,
    )


def create_redis_service(port: int, log_path: Path) -> Service:
    """The server saves nothing, so a restart loses its data."""
    options = ["--bind", HOST, "--port", str(port), "--save", "", "--dir", str(log_path.parent)]
    return Service(["redis-server", *options], log_path)
