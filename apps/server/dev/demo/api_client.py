from typing import Any

import httpx

from dev.fake_channel import JsonObject


async def call_api(client: httpx.AsyncClient, method: str, path: str, **options: Any) -> JsonObject:
    body: JsonObject = (await client.request(method, path, **options)).raise_for_status().json()
    return body
