from fastapi import FastAPI

from dev.fake_graph import FakeGraph
from dev.fake_telegram import FakeTelegram


def create_simulator(telegram: FakeTelegram, graph: FakeGraph) -> FastAPI:
    return FastAPI()
