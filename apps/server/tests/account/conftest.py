import pytest


@pytest.fixture
def delete_account(client):
    return lambda name="Sokha Silk": client.post("/account/deletion", json={"shopName": name})
