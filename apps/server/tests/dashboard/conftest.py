from datetime import datetime

import pytest


@pytest.fixture(autouse=True)
def fix_current_time(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-08T12:00+07:00"))


@pytest.fixture
def get_dashboard(client):
    async def get_dashboard(period="7d", client=client):
        response = await client.get("/dashboard", params={"period": period})
        return response.raise_for_status().json()

    return get_dashboard
