import tomllib
from pathlib import Path
from typing import Any

import httpx

from dev.fake_channel import JsonObject

DEMO_SHOP = tomllib.loads(Path(__file__).with_name("shop.toml").read_text(encoding="utf-8"))


async def call_api(client: httpx.AsyncClient, method: str, path: str, **options: Any) -> JsonObject:
    body: JsonObject = (await client.request(method, path, **options)).raise_for_status().json()
    return body
