import pytest


@pytest.fixture
def get_dashboard(client):
    async def get_dashboard(period="7d", client=client):
        response = await client.get("/dashboard", params={"period": period})
        return response.raise_for_status().json()

    return get_dashboard
