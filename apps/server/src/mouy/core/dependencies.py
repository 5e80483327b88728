from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.context import AppContext
from mouy.core.transaction import begin_transaction


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_database_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with begin_transaction(context) as session:
        yield session


# scope="function" commits before the response starts, so a failed commit cannot return 200.
DatabaseSession = Annotated[AsyncSession, Depends(get_database_session, scope="function")]
