"""A deployment with its own PostgreSQL and Redis, whose processes the caller starts and stops."""

import asyncio
import os
from asyncio.subprocess import PIPE, STDOUT
from collections.abc import AsyncIterator, Sequence
from contextlib import AsyncExitStack, aclosing, asynccontextmanager
from dataclasses import dataclass, field
from pathlib import Path
from tempfile import TemporaryDirectory

import asyncpg
import httpx

from dev.databases import create_database
from dev.environment import HOST, Ports, build_environment, find_free_ports, parse_settings
from dev.fake_mail import FakeMailServer
from dev.fake_providers import FakeProviders
from dev.processes import MOUY_COMMAND, wait_until, wait_until_ready
from dev.sellers import Seller, create_seller
from dev.services import Service, create_postgresql_service, create_redis_service
from dev.serving import serve_app
from mouy.core.context import AppContext, create_context


@dataclass
class Cluster:
    stack: AsyncExitStack
    directory: Path
    api_port: int
    # Shared with the services, so a change applies from their next start.
    environment: dict[str, str]
    context: AppContext
    providers: FakeProviders
    mail: FakeMailServer
    postgresql: Service
    redis: Service
    mouy_command: Sequence[str] = MOUY_COMMAND
    services: dict[str, Service] = field(default_factory=dict)

    @property
    def api_url(self) -> str:
        return f"http://{HOST}:{self.api_port}"

    async def start_server(self) -> None:
        """Migrate, and start one process of each kind."""
        await self.run_command(*self.mouy_command, "migrate")
        await self.start_service("api", "api", f"--port={self.api_port}")
        await self.start_service("default_worker", "worker", "--queue=default")
        await self.start_service("drafts_worker", "worker", "--queue=drafts")
        await self.start_service("scheduler", "scheduler")
        await wait_until_ready(self.api_url)

    async def start_service(self, name: str, *arguments: str) -> None:
        log_path = self.directory / f"{name}.log"
        service = Service([*self.mouy_command, *arguments], log_path, self.environment)
        self.services[name] = await self.stack.enter_async_context(service)

    async def restart_server(self) -> None:
        await asyncio.gather(*(service.restart_process() for service in self.services.values()))
        await wait_until_ready(self.api_url)

    async def run_command(self, *command: str | Path) -> str:
        """Run `command` with the cluster's settings, and return its output."""
        process = await asyncio.create_subprocess_exec(
            *command,
            env={**os.environ, **self.environment},
            cwd=self.directory,
            stdout=PIPE,
            stderr=STDOUT,
        )
        output, _ = await process.communicate()
        if process.returncode:
            raise RuntimeError(f"{command} exited with {process.returncode}:\n{output.decode()}")
        return output.decode()

    async def create_seller(self) -> Seller:
        transport = await self.stack.enter_async_context(httpx.AsyncHTTPTransport())
        return await create_seller(self.context, transport, self.api_url)

    def read_log_lines(self) -> list[str]:
        logs = [service.log_path.read_text() for service in self.services.values()]
        return [line for log in logs for line in log.splitlines()]


@asynccontextmanager
async def create_cluster() -> AsyncIterator[Cluster]:
    """Start PostgreSQL, Redis and the fake providers, but no process of the server."""
    async with AsyncExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory()))
        data_directory = Path(stack.enter_context(TemporaryDirectory()))
        postgresql_port, redis_port, *other_ports = find_free_ports(5)
        ports = Ports(*other_ports)
        environment = build_environment(
            ports,
            f"postgresql://mouy@{HOST}:{postgresql_port}/mouy",
            f"redis://{HOST}:{redis_port}/0",
            directory / "media",
        )
        settings = parse_settings(environment)
        postgresql = await stack.enter_async_context(
            create_postgresql_service(data_directory, postgresql_port, directory / "postgresql.log")
        )
        redis = await stack.enter_async_context(
            create_redis_service(redis_port, directory / "redis.log")
        )
        await wait_until(lambda: _try_create_database(settings.database_url))
        providers = FakeProviders(settings)
        await stack.enter_async_context(serve_app(providers.app, ports.providers))
        yield Cluster(
            stack=stack,
            directory=directory,
            api_port=ports.api,
            environment=environment,
            context=await stack.enter_async_context(aclosing(create_context(settings))),
            providers=providers,
            mail=stack.enter_context(FakeMailServer(ports.smtp)),
            postgresql=postgresql,
            redis=redis,
        )


async def _try_create_database(database_url: str) -> bool:
    try:
        await create_database(database_url)
    except (OSError, asyncpg.CannotConnectNowError):
        return False
    return True
