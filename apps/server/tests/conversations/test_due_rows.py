import asyncio

import pytest
from sqlalchemy import select

from mouy.channels.models import Channel
from mouy.conversations.due_rows import DueRowQueue
from mouy.customers.models import Customer


@pytest.fixture
async def start_hanging_jobs(context):
    """Start jobs whose provider calls hang, and return the id of the bot or Page of each call."""
    queue = DueRowQueue(
        select(Customer).join_from(Customer, Channel),
        Customer.profile_due_at,
        max_calls_per_provider=4,
    )
    jobs, called_ids = [], []
    has_progressed = asyncio.Event()

    async def hang_call(_context, _customer, channel):
        called_ids.append(channel.external_id)
        has_progressed.set()
        await asyncio.Event().wait()

    async def start_hanging_jobs(job_count):
        for _ in range(job_count):
            has_progressed.clear()
            jobs.append(asyncio.create_task(queue.process_rows(context, hang_call)))
            jobs[-1].add_done_callback(lambda _: has_progressed.set())
            await has_progressed.wait()
        return called_ids

    yield start_hanging_jobs
    for job in jobs:
        job.cancel()
    await asyncio.gather(*jobs, return_exceptions=True)


async def add_three_customers(channel):
    for customer_id in "123":
        await channel.send_text(customer_id, "Hello")
    return channel


async def test_hanging_bot_does_not_delay_another_bot(link_telegram, start_hanging_jobs):
    first = await add_three_customers(await link_telegram())
    second = await add_three_customers(await link_telegram())

    assert await start_hanging_jobs(3) == [first.id, first.id, second.id]


async def test_hanging_provider_does_not_delay_the_other_provider(
    link_telegram, link_messenger, start_hanging_jobs
):
    first = await add_three_customers(await link_telegram())
    second = await add_three_customers(await link_telegram())
    await add_three_customers(await link_telegram())
    page = await add_three_customers(await link_messenger())

    assert await start_hanging_jobs(5) == [first.id, first.id, second.id, second.id, page.id]
