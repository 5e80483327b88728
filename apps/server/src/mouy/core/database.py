import enum
from datetime import datetime
from functools import partial
from typing import Annotated, Literal
from uuid import UUID, uuid4

import asyncpg
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from mouy.core.clock import get_current_time
from mouy.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]
UpdatedAt = Annotated[datetime, mapped_column(default=get_current_time, onupdate=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            Literal: Enum(enum.Enum, native_enum=False, length=64),
        },
    )


def create_engine(settings: Settings) -> AsyncEngine:
    # asyncpg parses the address, so that libpq parameters such as sslmode work.
    connect = partial(asyncpg.connect, settings.database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Parameters include message text, which must not appear in exceptions.
        hide_parameters=True,
    )
