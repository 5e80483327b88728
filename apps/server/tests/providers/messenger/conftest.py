import pytest

from mouy.providers.messenger import MessengerProvider


@pytest.fixture
def page(fake_graph):
    """A Page that is not linked to any shop."""
    return fake_graph.create_page()


@pytest.fixture
def provider(context, page):
    return MessengerProvider(context.settings, context.http_client, page.token, page.id)
