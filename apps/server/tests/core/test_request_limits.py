from limits import RateLimitItemPerMinute

from mouy.auth import dependencies

JSON_HEADERS = {"Content-Type": "application/json"}


class CountingStream:
    """A 64 MB request body with no declared length."""

    chunk_count = 0

    async def __aiter__(self):
        while self.chunk_count < 1024:
            self.chunk_count += 1
            yield bytes(64 * 1024)


async def test_json_body_over_256_kb_is_refused(client):
    response = await client.patch("/shop", json={"name": "x" * 256 * 1024})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_reading_stops_at_the_limit(client):
    stream = CountingStream()

    await client.patch("/shop", content=stream, headers=JSON_HEADERS)

    assert stream.chunk_count == 5


async def test_requests_over_the_session_rate_are_refused(client, monkeypatch):
    monkeypatch.setattr(dependencies, "REQUESTS_PER_SESSION", RateLimitItemPerMinute(1))
    await client.get("/shop")

    assert (await client.get("/shop")).json()["code"] == "rate_limited"


async def test_validation_error_names_the_field(client):
    response = await client.patch("/shop", json={"language": "fr"})

    assert response.json()["message"] == "body.language: Input should be 'en' or 'km'"
