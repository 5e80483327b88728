"""A temporary deployment: the production commands on a new database, with fake providers."""

from asyncio.subprocess import Process
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, aclosing, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx
from sqlalchemy import text

from dev.databases import drop_database, prepare_database
from dev.environment import (
    DATABASE_URL,
    REDIS_URL,
    Ports,
    build_environment,
    find_free_ports,
    parse_settings,
    replace_url_path,
)
from dev.fake_mail import FakeMailServer
from dev.fake_providers import FakeProviders
from dev.processes import BACKGROUND_COMMANDS, build_api_command, run_processes, wait_until_ready
from dev.sellers import Seller, create_seller
from dev.serving import serve_app
from mouy.core.context import AppContext, create_context
from mouy.core.settings import Settings

# The dev stack's job queues are in Redis database 0, and Playwright's in 1.
REDIS_DATABASE = "2"


@dataclass(frozen=True)
class Deployment:
    settings: Settings
    environment: dict[str, str]
    context: AppContext
    providers: FakeProviders
    mail: FakeMailServer
    transport: httpx.AsyncHTTPTransport
    # The API, the default worker, the drafts worker and the scheduler, in that order.
    processes: list[Process]
    log_path: Path

    async def create_seller(self, **shop_fields: str) -> Seller:
        return await create_seller(
            self.context, self.transport, self.settings.public_base_url, **shop_fields
        )

    async def execute_sql(self, statement: str, **parameters: object) -> None:
        """Run one statement outside a transaction, as VACUUM requires."""
        async with self.context.engine.connect() as connection:
            await connection.execution_options(isolation_level="AUTOCOMMIT")
            await connection.execute(text(statement), parameters)


@asynccontextmanager
async def start_deployment() -> AsyncIterator[Deployment]:
    async with AsyncExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory()))
        ports = Ports(*find_free_ports(3))
        environment = build_environment(
            ports,
            replace_url_path(DATABASE_URL, f"mouy_temporary_{uuid4().hex}"),
            replace_url_path(REDIS_URL, REDIS_DATABASE),
            directory / "media",
        )
        settings = parse_settings(environment)
        stack.push_async_callback(drop_database, settings.database_url)
        await prepare_database(settings)

        providers = FakeProviders(settings)
        await stack.enter_async_context(serve_app(providers.app, ports.providers))
        log_path = directory / "server.log"
        processes = run_processes(
            [build_api_command(ports.api), *BACKGROUND_COMMANDS],
            environment,
            stack.enter_context(log_path.open("ab")),
        )
        deployment = Deployment(
            settings=settings,
            environment=environment,
            context=await stack.enter_async_context(aclosing(create_context(settings))),
            providers=providers,
            mail=stack.enter_context(FakeMailServer(ports.smtp)),
            transport=await stack.enter_async_context(httpx.AsyncHTTPTransport()),
            processes=await stack.enter_async_context(processes),
            log_path=log_path,
        )
        await wait_until_ready(settings.public_base_url)
        yield deployment
