import asyncio
from collections import deque
from contextlib import suppress
from typing import Annotated, Literal

from fastapi import FastAPI, Header
from fastapi.responses import JSONResponse
from pydantic import BaseModel, ConfigDict, Field

from dev.fake_llm.replies import compose_reply
from mouy.core.schemas import ApiModel
from mouy.core.settings import Settings
from mouy.providers.llm import ChatMessage

MAX_RECORDED_REQUEST_COUNT = 100
HANG_SECONDS = 120


class LlmBehaviour(ApiModel):
    outcome: Literal["reply", "hang", "fail", "refuse", "truncate"] = "reply"
    delay_seconds: float = 0
    # Replaces the canned sentences.
    reply: str | None = None
    # These apply to the outcome "fail". Without `failure_count`, every request fails.
    failure_status: int = 500
    failure_count: int | None = None
    retry_after_seconds: int = 0


class CompletionRequest(BaseModel):
    model_config = ConfigDict(extra="allow")

    model: str
    messages: list[ChatMessage] = Field(min_length=1)


class FakeLlm:
    """An OpenAI-compatible server. Call `set_behaviour`, or `PUT /behaviour` from elsewhere."""

    def __init__(self, settings: Settings) -> None:
        self.requests: deque[CompletionRequest] = deque(maxlen=MAX_RECORDED_REQUEST_COUNT)
        self.pending_request_count = 0
        self.request_received = asyncio.Event()
        self._settings = settings
        self._behaviour = LlmBehaviour()
        self._behaviour_changed = asyncio.Event()
        self.app = FastAPI()
        self.app.post("/chat/completions")(self._complete_chat)
        self.app.put("/behaviour")(self._put_behaviour)

    def reset(self) -> None:
        self.requests.clear()
        self.request_received.clear()
        self.set_behaviour(LlmBehaviour())

    def set_behaviour(self, behaviour: LlmBehaviour) -> None:
        """Apply `behaviour` to later requests, and answer the delayed ones now."""
        self._behaviour = behaviour
        self._behaviour_changed.set()
        self._behaviour_changed = asyncio.Event()

    async def _put_behaviour(self, behaviour: LlmBehaviour) -> None:
        self.set_behaviour(behaviour)

    async def _complete_chat(
        self, request: CompletionRequest, authorization: Annotated[str, Header()] = ""
    ) -> JSONResponse:
        if authorization != f"Bearer {self._settings.llm_api_key.get_secret_value()}":
            return _create_error_response(401, "invalid_api_key")
        if request.model != self._settings.llm_model:
            return _create_error_response(404, "model_not_found")
        self.requests.append(request)
        self.request_received.set()
        behaviour = self._behaviour
        await self._delay_response(
            HANG_SECONDS if behaviour.outcome == "hang" else behaviour.delay_seconds
        )
        if behaviour.outcome == "fail" and behaviour.failure_count != 0:
            if behaviour.failure_count:
                behaviour.failure_count -= 1
            response = _create_error_response(behaviour.failure_status, "server_is_overloaded")
            response.headers["Retry-After"] = str(behaviour.retry_after_seconds)
            return response
        if behaviour.outcome == "refuse":
            return _create_completion({"content": None, "refusal": "I can't help with that."})
        reply = compose_reply(request.messages) if behaviour.reply is None else behaviour.reply
        if behaviour.outcome == "truncate":
            return _create_completion({"content": reply[: len(reply) // 2]}, "length")
        return _create_completion({"content": reply})

    async def _delay_response(self, seconds: float) -> None:
        self.pending_request_count += 1
        with suppress(TimeoutError):
            async with asyncio.timeout(seconds):
                await self._behaviour_changed.wait()
        self.pending_request_count -= 1


def _create_completion(message: dict[str, str | None], finish_reason: str = "stop") -> JSONResponse:
    choice = {"message": {"role": "assistant", **message}, "finish_reason": finish_reason}
    return JSONResponse({"object": "chat.completion", "choices": [{"index": 0, **choice}]})


def _create_error_response(status_code: int, code: str) -> JSONResponse:
    error = {"message": code.replace("_", " "), "type": "api_error", "param": None, "code": code}
    return JSONResponse({"error": error}, status_code)
