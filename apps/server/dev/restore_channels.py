from dev.fake_graph import FakeGraph
from dev.fake_telegram import FakeTelegram
from mouy.core.context import AppContext


async def restore_channels(context: AppContext, telegram: FakeTelegram, graph: FakeGraph) -> None:
    """Register the database's linked channels with the fakes, whose state is in memory."""
