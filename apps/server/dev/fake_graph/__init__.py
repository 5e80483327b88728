from fastapi import FastAPI

from mouy.core.settings import Settings


class FakeGraph:
    def __init__(self, settings: Settings) -> None:
        self.app = FastAPI()

    def reset(self) -> None:
        """Discard all state."""
