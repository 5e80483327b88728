import gc
import sys

THREAD_SWITCH_INTERVAL_SECONDS = 0.0002


def tune_interpreter() -> None:
    """Shorten the pauses of the event loop. Call it at the end of start-up."""
    # A full collection that scans the imported modules and schemas takes over 100 ms.
    gc.collect()
    gc.freeze()
    # After each I/O call, the loop waits this long (5 ms by default) for a busy thread's GIL.
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
