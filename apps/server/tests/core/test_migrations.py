from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from mouy.core.database import Base


async def test_migrations_match_models(context):
    async with context.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync: compare_metadata(MigrationContext.configure(sync), Base.metadata)
        )

    assert differences == []
