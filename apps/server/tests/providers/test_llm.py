import json

import httpx
import pytest

from dev.fake_llm import LlmBehaviour
from mouy.providers.llm import ChatMessage, LlmError, complete_chat

MESSAGES = [ChatMessage(role="user", content="Hello")]


@pytest.fixture
def request_completion(context, fake_llm):
    async def request_completion(timeout_seconds=10, **behaviour):
        fake_llm.set_behaviour(LlmBehaviour(**{"reply": "Hi", **behaviour}))
        return await complete_chat(context.http_client, context.settings, MESSAGES, timeout_seconds)

    return request_completion


@pytest.fixture
def request_from_handler(settings):
    async def request_from_handler(handler, **changes):
        async with httpx.AsyncClient(transport=httpx.MockTransport(handler)) as http_client:
            return await complete_chat(http_client, settings.model_copy(update=changes), MESSAGES)

    return request_from_handler


def echo_request_body(request):
    return httpx.Response(
        200, json={"choices": [{"message": {"content": request.read().decode()}}]}
    )


@pytest.mark.parametrize(
    "reply", ["<think>$99?</think>\nHi", "$99?</think>Hi", "```text\nHi\n```", " Hi\n", "H\0i"]
)
async def test_reply_is_cleaned(request_completion, reply):
    assert await request_completion(reply=reply) == "Hi"


@pytest.mark.parametrize("status", [429, 500, 503])
async def test_transient_failure_is_retried(request_completion, status):
    assert await request_completion(outcome="fail", failure_status=status, failure_count=1) == "Hi"


@pytest.mark.parametrize(
    ("status", "retry_after_seconds", "expected_count"), [(500, 0, 2), (400, 0, 1), (429, 60, 1)]
)
async def test_lasting_failure_is_retried_at_most_once(
    request_completion, fake_llm, status, retry_after_seconds, expected_count
):
    with pytest.raises(LlmError, match=f"status is {status}"):
        await request_completion(
            outcome="fail", failure_status=status, retry_after_seconds=retry_after_seconds
        )

    assert len(fake_llm.requests) == expected_count


async def test_unanswered_request_times_out(request_completion):
    with pytest.raises(LlmError, match="TimeoutError"):
        await request_completion(outcome="hang", timeout_seconds=0.05)


@pytest.mark.parametrize(
    "body",
    [
        "<html>Bad gateway</html>",
        '{"choices": []}',
        '{"choices": [{"message": {"content": null}}]}',
        '{"choices": [{"message": {"content": "<think>unfinished"}}]}',
        '{"choices": [{"message": {"content": "Hi"}, "finish_reason": "content_filter"}]}',
        '{"choices": [{"message": {"content": "Hi"}}], "error": {"code": 502}}',
    ],
)
async def test_unusable_response_is_an_error(request_from_handler, body):
    with pytest.raises(LlmError):
        await request_from_handler(lambda _: httpx.Response(200, text=body))


async def test_request_uses_the_configured_token_limit_field(request_from_handler):
    body = await request_from_handler(echo_request_body, llm_token_limit_field="max_tokens")

    assert json.loads(body).keys() == {"model", "messages", "max_tokens"}


async def test_openai_is_told_not_to_store_the_prompt(request_from_handler):
    body = await request_from_handler(echo_request_body, llm_base_url="https://api.openai.com/v1")

    assert json.loads(body)["store"] is False
