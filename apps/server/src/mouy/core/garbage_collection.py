import gc


def freeze_startup_objects() -> None:
    """Exclude modules, classes and schemas from collections.

    A full collection that scans them stops the event loop for about 100 ms.
    """
    gc.collect()
    gc.freeze()
