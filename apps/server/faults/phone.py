import asyncio
import json
from contextlib import suppress

import httpx
from websockets.exceptions import WebSocketException

from dev.fake_channel import JsonObject
from dev.processes import wait_until
from dev.sellers import Seller

RECONNECT_DELAY_SECONDS = 0.5


class SimulatedPhone:
    """Keeps a socket open and catches up after each reconnection, as the app does."""

    def __init__(self, seller: Seller) -> None:
        self.message_texts: set[str] = set()
        self.connected = asyncio.Event()
        self._seller = seller
        self._events: list[JsonObject] = []
        self._sync_query: dict[str, str] = {}

    async def receive_events(self) -> None:
        while True:
            with suppress(OSError, WebSocketException, httpx.HTTPError):
                async with self._seller.connect_socket() as socket:
                    await self.fetch_changes()
                    self.connected.set()
                    async for frame in socket:
                        self._record_event(json.loads(frame))
            self.connected.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def fetch_changes(self) -> None:
        conversations, sync_cursor = await self._fetch_list("/conversations", self._sync_query)
        for conversation in conversations:
            path = f"/conversations/{conversation['id']}/messages"
            messages, _ = await self._fetch_list(path, self._sync_query)
            self.message_texts.update(message["text"] for message in messages)
        self._sync_query = {"changedSince": sync_cursor}

    async def wait_for_event(self, event_type: str, **fields: str) -> JsonObject:
        """Return the data of a socket event of `event_type` that has the values of `fields`."""

        async def find_event() -> JsonObject | None:
            candidates = (event["data"] for event in self._events if event["type"] == event_type)
            return next((data for data in candidates if fields.items() <= data.items()), None)

        try:
            return await wait_until(find_event)
        except TimeoutError:
            raise TimeoutError(f"the socket received no {event_type} with {fields}") from None

    def _record_event(self, event: JsonObject) -> None:
        self._events.append(event)
        if event["type"] == "message.new":
            self.message_texts.add(event["data"]["text"])

    async def _fetch_list(self, path: str, query: dict[str, str]) -> tuple[list[JsonObject], str]:
        """Return the items of all pages and the sync cursor of the first."""
        client = self._seller.client
        page = (await client.get(path, params=query)).raise_for_status().json()
        items, sync_cursor = page["items"], page["syncCursor"]
        while cursor := page["nextCursor"]:
            response = await client.get(path, params={**query, "cursor": cursor})
            page = response.raise_for_status().json()
            items += page["items"]
        return items, sync_cursor
