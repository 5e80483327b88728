import asyncio
import time
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass

from sqlalchemy import select

from dev.cluster import Cluster
from dev.fake_channel import create_numeric_id
from dev.processes import wait_until
from faults.invariants import find_inbound_violations, find_outbound_violations
from faults.load import SimulatedChat, generate_load
from faults.scenarios import Scenario
from faults.shop import SimulatedShop
from mouy.conversations.models import Message
from mouy.core.context import AppContext
from mouy.core.transaction import begin_transaction
from mouy.monitoring.backlog import Backlog, measure_backlogs

WARM_UP_SECONDS = 2
# Longer than the claim on a send and the lease on a download.
DRAIN_TIMEOUT_SECONDS = 120


@dataclass
class ScenarioResult:
    inbound_count: int
    reply_count: int
    retry_count: int
    # From the end of the fault until every shop has completed `check_recovery`.
    recovery_seconds: float
    violations: list[str]
    failed_reply_count: int = 0


async def run_scenario(
    cluster: Cluster, shops: Sequence[SimulatedShop], scenario: Scenario
) -> ScenarioResult:
    initial_retry_count = sum(shop.retry_count for shop in shops)
    async with generate_load(shops) as chats:
        await asyncio.sleep(WARM_UP_SECONDS)
        await scenario.inject_fault(cluster)
        fault_end_time = time.monotonic()
        await asyncio.gather(*map(check_recovery, shops))
        recovery_seconds = time.monotonic() - fault_end_time

    # A restart of PostgreSQL also breaks this process's pooled connections.
    await cluster.context.engine.dispose()
    stuck_backlogs = await _drain_backlogs(cluster.context)
    if scenario.allows_lost_events:
        await asyncio.gather(*(shop.phone.fetch_changes() for shop in shops))
    result = ScenarioResult(
        inbound_count=sum(len(chat.questions) for chat in chats),
        reply_count=sum(len(chat.replies) for chat in chats),
        retry_count=sum(shop.retry_count for shop in shops) - initial_retry_count,
        recovery_seconds=recovery_seconds,
        violations=[f"{item.row_count} {item.kind} are stuck" for item in stuck_backlogs],
    )
    for chat in chats:
        messages = await _list_messages(cluster.context, chat)
        result.failed_reply_count += sum(message.status == "failed" for message in messages)
        result.violations += find_inbound_violations(chat, messages)
        result.violations += find_outbound_violations(
            chat, messages, scenario.allows_unknown_outcomes
        )
    return result


async def check_recovery(shop: SimulatedShop) -> None:
    """Use every process: an automatic draft needs the scheduler and the drafts worker."""
    conversation_id = await shop.start_conversation(create_numeric_id())
    phone = shop.phone
    await phone.wait_for_event("draft.ready", conversationId=conversation_id, status="proposed")
    await shop.send_reply(conversation_id, "Hello")
    await phone.wait_for_event("message.status", conversationId=conversation_id, status="sent")


async def _drain_backlogs(context: AppContext) -> list[Backlog]:
    """Wait until no work is in progress. On a timeout, return what still is."""
    backlogs: list[Backlog] = []

    async def check_drained() -> bool:
        nonlocal backlogs
        backlogs = [backlog for backlog in await measure_backlogs(context) if backlog.row_count]
        return not backlogs

    with suppress(TimeoutError):
        await wait_until(check_drained, DRAIN_TIMEOUT_SECONDS)
    return backlogs


async def _list_messages(context: AppContext, chat: SimulatedChat) -> Sequence[Message]:
    statement = select(Message).where(Message.conversation_id == chat.conversation_id)
    async with begin_transaction(context) as session:
        return (await session.scalars(statement.order_by(Message.sequence))).all()
