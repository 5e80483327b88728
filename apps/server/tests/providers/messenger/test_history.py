from datetime import UTC, datetime

from dev.fake_graph.errors import build_graph_error
from mouy.providers.events import MessagePart, NewMessage, RemoteMedia

URL = "https://example.com/file"


async def test_message_has_its_time_and_the_customers_name(provider, page):
    sent_at = datetime(2027, 1, 1, tzinfo=UTC)
    page.add_customer("42", "Sreyneang")
    mid = page.add_history("42", "Hello", sent_at=sent_at)

    history = await provider.fetch_history(None)

    parts = (MessagePart("text", "Hello"),)
    assert history.messages == [NewMessage("42", mid, sent_at, parts, "in", "Sreyneang")]


async def test_pages_reply_is_outbound(provider, page):
    page.add_history("42", "How much?")
    page.add_history("42", "$12", direction="out")

    history = await provider.fetch_history(None)

    assert [message.direction for message in history.messages] == ["in", "out"]


async def test_attachments_become_parts(provider, page):
    attachments = [
        {"image_data": {"url": URL}},
        {"video_data": {"url": URL}},
        {"mime_type": "audio/mpeg", "file_url": URL},
        {"mime_type": "application/pdf", "file_url": URL, "name": "receipt.pdf"},
        {},
    ]
    page.add_history("42", "", attachments={"data": attachments})

    [message] = (await provider.fetch_history(None)).messages

    assert message.parts == (
        MessagePart("image", media=RemoteMedia(URL)),
        MessagePart("video", media=RemoteMedia(URL)),
        MessagePart("voice", media=RemoteMedia(URL)),
        MessagePart("file", media=RemoteMedia(URL, "receipt.pdf")),
        MessagePart("unsupported"),
    )


async def test_cursor_reaches_every_conversation_within_the_rate_limit(provider, page):
    mids = {page.add_history(str(customer_id), "Hello") for customer_id in range(6)}

    first = await provider.fetch_history(None)
    second = await provider.fetch_history(first.next_cursor)

    assert {message.external_id for message in first.messages + second.messages} == mids
    assert second.next_cursor is None


async def test_withheld_conversation_is_skipped(provider, page):
    page.add_history("41", "Hello")
    page.add_history("42", "Hello")
    page.inject_fault(build_graph_error(100), operation="t_42/messages")

    history = await provider.fetch_history(None)

    assert [message.external_user_id for message in history.messages] == ["41"]
