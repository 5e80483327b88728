import pytest
from sqlalchemy import event

from dev.sample_media import create_image


@pytest.fixture
def count_statements(context):
    async def count_statements(request):
        statements = []

        def record_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(context.engine.sync_engine, "before_cursor_execute", record_statement)
        response = await request
        event.remove(context.engine.sync_engine, "before_cursor_execute", record_statement)
        response.raise_for_status()
        return len(statements)

    return count_statements


@pytest.fixture
async def busy_conversation(bot, conversation, run_jobs):
    """One of 13 conversations, with 12 photos that each quote the previous one."""
    photo = [{"file_id": bot.add_file(create_image(80, 60)), "width": 80, "height": 60}]
    for index in range(1, 13):
        await bot.send_text(str(index), "Hello")
        quote = {"message_id": index, "reply_to_message": {"message_id": index - 1}}
        await bot.deliver_update(bot.build_update("1001", {"photo": photo, **quote}))
    await run_jobs()
    return conversation


@pytest.mark.parametrize("limit", [1, 10])
@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/conversations", 2), ("/conversations/{id}/messages", 3), ("/customers", 2)],
)
async def test_statement_count_does_not_grow_with_page_size(
    client, busy_conversation, count_statements, path, expected_count, limit
):
    request = client.get(path.format(id=busy_conversation["id"]), params={"limit": limit})

    assert await count_statements(request) == expected_count


@pytest.mark.parametrize("customer_count", [1, 20])
async def test_statement_count_does_not_grow_with_batch_size(
    page, count_statements, customer_count
):
    batch = [page.build_event(str(index), {"text": "Hello"}) for index in range(customer_count)]

    assert await count_statements(page.deliver_events(batch)) == 6
