from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from typing import TypeVar, get_type_hints

from pydantic import TypeAdapter

from mouy.core.context import AppContext
from mouy.core.job_queue import QueueName

HandlerT = TypeVar("HandlerT", bound=Callable[..., Awaitable[None]])


@dataclass(frozen=True)
class JobDefinition:
    handler: Callable[..., Awaitable[None]]
    queue: QueueName
    interval_seconds: float | None
    parameter_types: dict[str, TypeAdapter[object]]


job_definitions: dict[str, JobDefinition] = {}


def register_job(
    name: str, *, queue: QueueName = "default", interval_seconds: float | None = None
) -> Callable[[HandlerT], HandlerT]:
    """Register `async def handler(context, **arguments)` as a job.

    With `interval_seconds`, the scheduler runs it periodically. Redis can lose or repeat a job,
    so a handler must be idempotent and recoverable from database rows.
    """

    def register_handler(handler: HandlerT) -> HandlerT:
        parameter_types = {
            parameter: TypeAdapter(annotation)
            for parameter, annotation in get_type_hints(handler).items()
            if parameter not in ("context", "return")
        }
        job_definitions[name] = JobDefinition(handler, queue, interval_seconds, parameter_types)
        return handler

    return register_handler


async def run_job(context: AppContext, name: str, arguments: Mapping[str, object]) -> None:
    """Call the handler with the JSON `arguments` converted to its annotated types."""
    definition = job_definitions[name]
    typed_arguments = {
        parameter: definition.parameter_types[parameter].validate_python(value)
        for parameter, value in arguments.items()
    }
    await definition.handler(context, **typed_arguments)
