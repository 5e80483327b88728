import asyncio
import math
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial
from signal import SIGCONT, SIGKILL, SIGQUIT, SIGSTOP

from dev.cluster import Cluster
from dev.fake_channel import FakeChannel, Fault
from dev.fake_llm import LlmBehaviour

DOWNTIME_SECONDS = 3
OUTAGE_SECONDS = 6
# Slow enough that every fault interrupts some drafts.
NORMAL_LLM_BEHAVIOUR = LlmBehaviour(delay_seconds=1)
LLM_BEHAVIOURS: dict[Fault, LlmBehaviour] = {
    "rate_limit": LlmBehaviour(outcome="fail", failure_status=429, retry_after_seconds=1),
    "server_error": LlmBehaviour(outcome="fail"),
    "hang": LlmBehaviour(outcome="hang"),
}


@dataclass(frozen=True)
class Scenario:
    inject_fault: Callable[[Cluster], Awaitable[None]]
    # The server cannot know whether some replies arrived, so it may report them as failed.
    allows_unknown_outcomes: bool = False
    # A commit whose confirmation is lost publishes no event, so the phones refresh afterwards.
    allows_lost_events: bool = False


async def kill_api(cluster: Cluster) -> None:
    await cluster.services["api"].restart_process(SIGKILL)


async def kill_scheduler(cluster: Cluster) -> None:
    await cluster.services["scheduler"].restart_process(SIGKILL)


async def kill_workers_mid_send(cluster: Cluster) -> None:
    """Kill both workers while the providers hold calls that they accepted and did not answer."""
    _start_provider_fault(cluster, "hang")
    await asyncio.sleep(DOWNTIME_SECONDS)
    await cluster.services["default_worker"].restart_process(SIGKILL)
    await cluster.services["drafts_worker"].restart_process(SIGKILL)
    _end_provider_fault(cluster)


async def restart_redis(cluster: Cluster) -> None:
    await cluster.redis.restart_process(SIGKILL, DOWNTIME_SECONDS)


async def suspend_redis(cluster: Cluster) -> None:
    cluster.redis.process.send_signal(SIGSTOP)
    try:
        await asyncio.sleep(OUTAGE_SECONDS)
    finally:
        cluster.redis.process.send_signal(SIGCONT)


async def restart_postgresql(cluster: Cluster) -> None:
    # SIGQUIT skips the shutdown checkpoint, so the next start runs crash recovery.
    await cluster.postgresql.restart_process(SIGQUIT, DOWNTIME_SECONDS)


async def fail_providers(cluster: Cluster, fault: Fault) -> None:
    _start_provider_fault(cluster, fault)
    await asyncio.sleep(OUTAGE_SECONDS)
    _end_provider_fault(cluster)


def _start_provider_fault(cluster: Cluster, fault: Fault) -> None:
    cluster.providers.llm.set_behaviour(LLM_BEHAVIOURS[fault])
    for channel in _list_channels(cluster):
        channel.inject_fault(fault, math.inf)


def _end_provider_fault(cluster: Cluster) -> None:
    cluster.providers.llm.set_behaviour(NORMAL_LLM_BEHAVIOUR)
    for channel in _list_channels(cluster):
        channel.clear_faults()


def _list_channels(cluster: Cluster) -> list[FakeChannel]:
    return [*cluster.providers.telegram.bots.values(), *cluster.providers.graph.pages.values()]


SCENARIOS = {
    "graceful-restart": Scenario(Cluster.restart_server),
    "kill-api": Scenario(kill_api),
    "kill-scheduler": Scenario(kill_scheduler),
    "kill-workers": Scenario(kill_workers_mid_send, allows_unknown_outcomes=True),
    "restart-redis": Scenario(restart_redis),
    "suspend-redis": Scenario(suspend_redis),
    "restart-postgresql": Scenario(
        restart_postgresql, allows_unknown_outcomes=True, allows_lost_events=True
    ),
    "providers-429": Scenario(partial(fail_providers, fault="rate_limit")),
    "providers-500": Scenario(
        partial(fail_providers, fault="server_error"), allows_unknown_outcomes=True
    ),
    "providers-hang": Scenario(partial(fail_providers, fault="hang"), allows_unknown_outcomes=True),
}
