"""`npm run faults [-- NAME...]`: run the scenarios, and exit with 1 on a violated invariant."""

import asyncio
import logging
from collections.abc import Sequence
from typing import Annotated, get_args

import typer

from dev.cluster import Cluster, create_cluster
from dev.environment import DATA_DIRECTORY
from faults.invariants import find_log_violations
from faults.load import TEXT_MARKER
from faults.runner import check_recovery, run_scenario
from faults.scenarios import NORMAL_LLM_BEHAVIOUR, SCENARIOS
from faults.shop import create_simulated_shop
from mouy.channels.models import ChannelType

SHOPS_PER_CHANNEL_TYPE = 5
SCENARIO_TIMEOUT_SECONDS = 300
MAX_PRINTED_VIOLATION_COUNT = 20
LOG_PATH = DATA_DIRECTORY / "faults.log"
COLUMNS = ("scenario", "inbound", "replies", "failed", "retries", "recovery", "violations")
ROW_FORMAT = "{:<20}" + "{:>12}" * (len(COLUMNS) - 1)


async def run_scenarios(cluster: Cluster, names: Sequence[str]) -> list[str]:
    """Print one row per scenario, and return the violations."""
    await cluster.start_server()
    cluster.providers.llm.set_behaviour(NORMAL_LLM_BEHAVIOUR)
    channel_types = get_args(ChannelType) * SHOPS_PER_CHANNEL_TYPE
    async with asyncio.timeout(SCENARIO_TIMEOUT_SECONDS):
        shops = [
            await create_simulated_shop(cluster, channel_type) for channel_type in channel_types
        ]
        await asyncio.gather(*map(check_recovery, shops))

    violations = []
    typer.echo(ROW_FORMAT.format(*COLUMNS))
    for name in names:
        async with asyncio.timeout(SCENARIO_TIMEOUT_SECONDS):
            result = await run_scenario(cluster, shops, SCENARIOS[name])
        row = ROW_FORMAT.format(
            name,
            result.inbound_count,
            result.reply_count,
            result.failed_reply_count,
            result.retry_count,
            f"{result.recovery_seconds:.0f} s",
            len(result.violations),
        )
        typer.echo(row)
        violations += [f"{name}: {violation}" for violation in result.violations]

    secrets = [TEXT_MARKER, cluster.environment["LLM_API_KEY"]]
    for shop in shops:
        secrets += [shop.channel.token, shop.client.headers["Authorization"].split()[1]]
    return [*violations, *find_log_violations(cluster.read_log_lines(), secrets)]


async def run_on_new_cluster(names: Sequence[str]) -> list[str]:
    async with create_cluster() as cluster:
        try:
            return await run_scenarios(cluster, names)
        finally:
            # Stopping the fake providers would print a traceback for each call that still hangs.
            logging.getLogger("uvicorn.error").disabled = True
            LOG_PATH.parent.mkdir(exist_ok=True)
            LOG_PATH.write_text("\n".join(cluster.read_log_lines()))


def run_faults(names: Annotated[list[str] | None, typer.Argument()] = None) -> None:
    for name in names or []:
        if name not in SCENARIOS:
            raise typer.BadParameter(f"{name!r} is not one of: {', '.join(SCENARIOS)}")
    violations = asyncio.run(run_on_new_cluster(names or list(SCENARIOS)))
    for violation in violations[:MAX_PRINTED_VIOLATION_COUNT]:
        typer.echo(violation)
    typer.echo(f"{len(violations)} violations. Server log: {LOG_PATH}")
    raise typer.Exit(1 if violations else 0)


if __name__ == "__main__":
    typer.run(run_faults)
