import pytest


@pytest.mark.parametrize(
    ("changes", "expected_amounts"),
    [({"price": "15"}, [{"currency": "USD", "amount": "12.00"}]), ({"stock": 4}, [])],
)
async def test_waiting_draft_is_checked_against_the_edited_product(
    client, create_product, receive_message, run_jobs, changes, expected_amounts
):
    product = await create_product(name="Silk scarf", price="12")
    conversation = await receive_message("how much is the silk scarf?")
    await client.post(f"/conversations/{conversation['id']}/draft")
    await run_jobs()

    await client.patch(f"/products/{product['id']}", json=changes)

    response = await client.get(f"/conversations/{conversation['id']}/draft")
    assert response.json()["draft"]["unverifiedAmounts"] == expected_amounts
