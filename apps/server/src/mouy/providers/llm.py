"""Client for any OpenAI-compatible chat completions server."""

import asyncio
import re
from collections.abc import Sequence
from typing import Literal

import httpx
from pydantic import BaseModel, Field, ValidationError

from mouy.core.settings import Settings
from mouy.core.text import remove_unstorable_characters

TOTAL_TIMEOUT_SECONDS = 30
DEFAULT_RETRY_DELAY_SECONDS = 0.5
MAX_RETRY_DELAY_SECONDS = 10
RETRYABLE_CLIENT_STATUSES = (408, 409, 429)
# The limit includes reasoning tokens, and Khmer takes several tokens per word.
MAX_COMPLETION_TOKENS = 4096
OPENAI_HOST = "api.openai.com"
# Some chat templates put the opening <think> tag in the prompt, so a reply can lack it.
MARKUP = re.compile(r"\A.*</think>|<think>.*|```[a-z]*\n|```", re.DOTALL)


class LlmError(Exception):
    """No usable reply. The message never quotes the prompt or the response, so it can be logged."""


class ChatMessage(BaseModel):
    role: Literal["system", "user", "assistant"]
    content: str


class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)
    # OpenRouter reports some errors with status 200.
    error: None = None


async def complete_chat(
    http_client: httpx.AsyncClient,
    settings: Settings,
    messages: Sequence[ChatMessage],
    timeout_seconds: float = TOTAL_TIMEOUT_SECONDS,
) -> str:
    """Return the model's reply, retrying at most once within `timeout_seconds`."""
    request = _build_request(http_client, settings, messages)
    try:
        async with asyncio.timeout(timeout_seconds):
            response = await http_client.send(request)
            retry_delay = _get_retry_delay(response)
            if retry_delay is not None:
                await asyncio.sleep(retry_delay)
                response = await http_client.send(request)
    except (TimeoutError, httpx.HTTPError) as error:
        raise LlmError(f"request failed with {type(error).__name__}") from None
    return _parse_reply(response)


def _build_request(
    http_client: httpx.AsyncClient, settings: Settings, messages: Sequence[ChatMessage]
) -> httpx.Request:
    url = httpx.URL(f"{settings.llm_base_url}/chat/completions")
    body: dict[str, object] = {
        "model": settings.llm_model,
        "messages": [message.model_dump() for message in messages],
        settings.llm_token_limit_field: MAX_COMPLETION_TOKENS,
    }
    if url.host == OPENAI_HOST:
        # Prompts contain customer messages. Other servers can reject the unknown field.
        body["store"] = False
    return http_client.build_request(
        "POST",
        url,
        json=body,
        headers={"Authorization": f"Bearer {settings.llm_api_key.get_secret_value()}"},
        timeout=TOTAL_TIMEOUT_SECONDS,
    )


def _get_retry_delay(response: httpx.Response) -> float | None:
    if not (response.is_server_error or response.status_code in RETRYABLE_CLIENT_STATUSES):
        return None
    retry_after = response.headers.get("Retry-After", "")
    delay = int(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_DELAY_SECONDS
    return delay if delay <= MAX_RETRY_DELAY_SECONDS else None


def _parse_reply(response: httpx.Response) -> str:
    if not response.is_success:
        raise LlmError(f"response status is {response.status_code}")
    try:
        choice = Completion.model_validate_json(response.content).choices[0]
    except ValidationError:
        raise LlmError("response body is not a chat completion") from None
    if choice.message.refusal:
        raise LlmError("model refused the request")
    # A reply that was cut at the token limit can end inside a price.
    if choice.finish_reason not in (None, "stop"):
        raise LlmError(f"finish_reason is {choice.finish_reason!r}")
    reply = remove_unstorable_characters(MARKUP.sub("", choice.message.content or "")).strip()
    if not reply:
        raise LlmError("reply is empty")
    return reply
