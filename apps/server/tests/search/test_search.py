import pytest


@pytest.fixture
def search_inbox(client):
    async def search_inbox(query, client=client, **parameters):
        response = await client.get("/search", params={"query": query, **parameters})
        return response.raise_for_status().json()["items"]

    return search_inbox


def list_snippets(results):
    return [result["message"]["snippet"] for result in results]


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("How much is the SILK scarf?", "scarf silk"),
        ("អាវយឺតនេះតម្លៃប៉ុន្មាន", "តម្លៃ"),
        ("អាវ\u200bយឺតនេះ", "អាវយឺត"),
        ("ផ្សារកណ្\u178aាល", "កណ្\u178fាល"),
        ("អាវដៃវែង", "ដៃ"),
        ("នាឡិកាដៃ", "ដៃ"),
        ("យកA១២មួយ", "a12"),
        ("លេខ០១២ ៣៤៥ ៦៧៨", "+85512345678"),
        ("Call 012-345-678", "345678"),
        ("10% off?", "10%"),
    ],
)
async def test_message_is_found_however_it_was_typed(receive_message, search_inbox, text, query):
    await receive_message("Another message, 100 riel")
    await receive_message(text)

    assert list_snippets(await search_inbox(query)) == [text]


async def test_message_result_has_its_conversation(conversation, search_inbox):
    [result] = await search_inbox("hello")

    assert (result["kind"], result["conversation"]) == ("message", conversation)


async def test_sellers_reply_is_found(conversation, send_reply, search_inbox):
    await send_reply(conversation, "Sent by Vireak Buntham")

    assert list_snippets(await search_inbox("vireak")) == ["Sent by Vireak Buntham"]


async def test_snippet_of_a_long_message_shows_the_match(receive_message, search_inbox):
    await receive_message("word " * 100 + "deliver to Kampot")

    assert list_snippets(await search_inbox("kampot")) == ["…eliver to Kampot"]


async def test_message_older_than_the_recent_rows_is_found(
    receive_message, search_inbox, monkeypatch
):
    monkeypatch.setattr("mouy.core.text_search.RECENT_ROW_COUNT", 1)
    await receive_message("មួកសុវត្ថិភាព")
    await receive_message("Newer")

    assert list_snippets(await search_inbox("សុវត្ថិភាព")) == ["មួកសុវត្ថិភាព"]


async def test_cursor_continues_the_messages(client, page, search_inbox):
    await page.deliver_events([page.build_event("1001", {"text": "Scarf"}) for _ in range(23)])
    cursor = (await client.get("/search", params={"query": "scarf"})).json()["nextCursor"]

    assert len(await search_inbox("scarf", cursor=cursor)) == 3


@pytest.mark.parametrize("query", ["dara", "012 345 678"])
async def test_customer_is_found(client, conversation, search_inbox, query):
    await client.patch(f"/customers/{conversation['customerId']}", json={"phone": "012345678"})

    [result] = await search_inbox(query)

    assert (result["kind"], result["conversation"]["id"]) == ("customer", conversation["id"])


@pytest.mark.parametrize("query", ["1", "#1", "១", "096 234 5678"])
async def test_order_is_found(conversation, create_order, search_inbox, query):
    await create_order(
        source="chat",
        customerId=conversation["customerId"],
        recipientPhone="0962345678",
    )

    [result] = await search_inbox(query)

    assert (result["order"]["number"], result["conversation"]["id"]) == (1, conversation["id"])


async def test_walk_in_order_has_no_conversation(create_order, search_inbox):
    await create_order()

    [result] = await search_inbox("#1")

    assert (result["kind"], result["conversation"]) == ("order", None)


@pytest.mark.parametrize("query", ["", " \u200b", "__", "9" * 40, "refrigerator"])
async def test_query_without_a_match_returns_nothing(conversation, search_inbox, query):
    assert await search_inbox(query) == []


@pytest.mark.parametrize("query", ["hello", "dara", "#1"])
async def test_other_shops_are_not_searched(
    conversation, create_order, other_client, search_inbox, query
):
    await create_order()

    assert await search_inbox(query, client=other_client) == []
