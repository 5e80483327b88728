import re
from pathlib import Path

import pytest

from dev.cluster import create_cluster

GUIDE_PATH = Path(__file__).parents[4] / "docs/deployment.md"


@pytest.fixture
async def cluster():
    """PostgreSQL, Redis and the fake providers. The test starts the server."""
    async with create_cluster() as cluster:
        yield cluster


@pytest.fixture(scope="session")
def read_documented_code():
    """Return the code block of the deployment guide that contains `keyword`."""
    blocks = re.findall(r"```\w+\n(.*?)```", GUIDE_PATH.read_text(), re.DOTALL)
    return lambda keyword: next(block for block in blocks if keyword in block)
