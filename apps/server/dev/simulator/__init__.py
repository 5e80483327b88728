"""A page and a JSON API with which a developer or a test acts as a shop's customer."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from dev.fake_graph import FakeGraph
from dev.fake_telegram import FakeTelegram
from dev.simulator.router import create_router

# The app's font, because a developer's system may have none for Khmer.
FONT_DIRECTORY = Path(__file__).parents[3] / "mobile/assets/fonts"
# The accounts that the fake Facebook login offers.
PAGE_NAMES_BY_USER = {
    "Bopha": ["Bopha Beauty", "ហាងខោអាវ បុប្ផា"],
    "Rithy": [f"Rithy Mart {number}" for number in range(1, 31)],
    "Vanna": [],
}


def create_simulator(telegram: FakeTelegram, graph: FakeGraph) -> FastAPI:
    _create_facebook_users(graph)
    app = FastAPI(openapi_url=None)
    app.include_router(create_router(telegram, graph))
    app.mount("/fonts", StaticFiles(directory=FONT_DIRECTORY, check_dir=False))
    app.mount("/", StaticFiles(directory=Path(__file__).with_name("page"), html=True))
    return app


def _create_facebook_users(graph: FakeGraph) -> None:
    # Fixed ids let a Page that was linked before a restart be relinked.
    for user_id, (user_name, page_names) in enumerate(PAGE_NAMES_BY_USER.items(), start=9001):
        user = graph.create_user(user_name, str(user_id))
        for index, page_name in enumerate(page_names):
            graph.create_page(page_name, user, f"{user_id}{index:03}")
