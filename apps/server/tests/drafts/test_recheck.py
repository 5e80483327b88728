import pytest


@pytest.mark.parametrize(
    ("changes", "expected_amounts"),
    [({"price": "15"}, [{"currency": "USD", "amount": "12.00"}]), ({"stock": 4}, [])],
)
async def test_proposed_draft_is_checked_against_the_edited_product(
    client,
    create_product,
    receive_message,
    generate_draft,
    get_current_draft,
    changes,
    expected_amounts,
):
    product = await create_product(name="Silk scarf", price="12")
    conversation = await receive_message("how much is the silk scarf?")
    await generate_draft(conversation)

    await client.patch(f"/products/{product['id']}", json=changes)

    draft = await get_current_draft(conversation)
    assert draft["unverifiedAmounts"] == expected_amounts
