import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

from mouy.core.settings import Settings

# At lower levels these log request URLs, which contain bot tokens, and job arguments.
WARNING_ONLY_LOGGERS = ("httpx", "httpcore", "celery", "kombu", "uvicorn", "PIL", "asyncio")


def configure_logging(settings: Settings) -> None:
    """Write our own and the libraries' records to standard output, one JSON object a line."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        describe_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(settings.log_level),
        logger_factory=structlog.WriteLoggerFactory(),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(foreign_pre_chain=processors, processor=renderer)
    )
    logging.basicConfig(handlers=[handler], level=settings.log_level, force=True)
    logging.captureWarnings(True)
    for name in WARNING_ONLY_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)


def describe_exception(_logger: WrappedLogger, _method: str, record: EventDict) -> EventDict:
    """Replace `exc_info` with the exception's types and stack.

    The exception's message is omitted: database, validation and HTTP errors quote their input,
    which can be a token or a customer's text.
    """
    exc_info = record.pop("exc_info", None)
    if not exc_info:
        return record
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if not isinstance(error, BaseException):
        error = sys.exception()
    if error:
        record["exception"] = type(error).__qualname__
        record["cause"] = error.__cause__ and type(error.__cause__).__qualname__
        record["stack"] = [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ]
    return record
