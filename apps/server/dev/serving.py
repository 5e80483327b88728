import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

import uvicorn
from fastapi import FastAPI

from dev.environment import HOST
from mouy.cli import KEEP_ALIVE_SECONDS


class EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        """Leave signal handling to the program that embeds the server."""
        yield


@asynccontextmanager
async def serve_app(app: FastAPI, port: int) -> AsyncIterator[None]:
    """Serve `app` on loopback from the running event loop."""
    config = uvicorn.Config(
        app,
        HOST,
        port,
        log_config=None,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=1,
    )
    server = EmbeddedServer(config)
    task = asyncio.create_task(server.serve())
    while not server.started:
        await asyncio.wait([task], timeout=0.01)
        if task.done():
            raise RuntimeError(f"server on port {port} did not start")
    try:
        yield
    finally:
        server.should_exit = True
        await task
