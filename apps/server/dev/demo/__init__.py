from dev.fake_providers import FakeProviders
from mouy.core.context import AppContext


async def seed_demo_shop(context: AppContext, providers: FakeProviders) -> None:
    """Create the demo shop unless it exists."""
