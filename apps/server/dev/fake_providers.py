from fastapi import FastAPI

from dev.fake_graph import FakeGraph
from dev.fake_llm import FakeLlm
from dev.fake_telegram import FakeTelegram
from dev.simulator import create_simulator
from mouy.core.settings import Settings


class FakeProviders:
    """The fake Telegram, Graph and LLM servers and the customer simulator, as one app."""

    def __init__(self, settings: Settings) -> None:
        self.telegram = FakeTelegram()
        self.graph = FakeGraph(settings)
        self.llm = FakeLlm(settings)
        self.app = FastAPI()
        self.app.mount("/telegram", self.telegram.app)
        self.app.mount("/graph", self.graph.app)
        self.app.mount("/llm", self.llm.app)
        self.app.mount("/simulator", create_simulator(self.telegram, self.graph))

    def reset(self) -> None:
        self.telegram.reset()
        self.graph.reset()
        self.llm.reset()
