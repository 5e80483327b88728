"""A Telegram Bot API server that holds its state in memory."""

import httpx
from fastapi import Request, Response
from fastapi.responses import JSONResponse

from dev.fake_http import WEBHOOK_TIMEOUT_SECONDS, create_fake_app, read_parameters
from dev.fake_telegram.bot import FakeBot
from dev.fake_telegram.errors import build_telegram_error
from dev.fake_telegram.methods import METHODS


class FakeTelegram:
    def __init__(self) -> None:
        self.bots: dict[str, FakeBot] = {}
        self._http_client = httpx.AsyncClient(timeout=WEBHOOK_TIMEOUT_SECONDS)
        self.app = create_fake_app()
        self.app.add_api_route("/bot{token}/{method}", self._call_method, methods=["GET", "POST"])
        self.app.add_api_route("/file/bot{token}/files/{file_id}", self._download_file)

    def reset(self) -> None:
        self.bots.clear()

    def create_bot(self, name: str = "Sokha Silk", bot_id: str | None = None) -> FakeBot:
        bot = FakeBot(self._http_client, name, bot_id)
        self.bots[bot.id] = bot
        return bot

    async def _call_method(self, token: str, method: str, request: Request) -> Response:
        bot = self._authenticate_bot(token)
        if method not in METHODS:
            raise build_telegram_error(404, "Not Found: method not found")
        parameters = await read_parameters(request)
        async with bot.apply_fault(method):
            return JSONResponse({"ok": True, "result": METHODS[method](bot, parameters)})

    async def _download_file(self, token: str, file_id: str) -> Response:
        return Response(self._authenticate_bot(token).files[file_id])

    def _authenticate_bot(self, token: str) -> FakeBot:
        bot = self.bots.get(token.partition(":")[0])
        if bot is None or bot.token != token:
            raise build_telegram_error(401, "Unauthorized")
        return bot
