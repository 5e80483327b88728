from datetime import datetime

import pytest

from mouy.core.clock import get_current_time


@pytest.mark.parametrize("status", ["confirmed", "paid", "cancelled"])
async def test_pending_order_moves_to_any_later_status(create_order, change_status, status):
    order = await create_order()

    response = await change_status(order, status)

    assert response.json()["status"] == status


@pytest.mark.parametrize("status", ["paid", "cancelled"])
async def test_confirmed_order_moves_to_a_final_status(create_order, change_status, status):
    order = await create_order()
    await change_status(order, "confirmed")

    response = await change_status(order, status)

    assert response.json()["status"] == status


@pytest.mark.parametrize(
    ("current_status", "next_status", "expected_code"),
    [
        ("confirmed", "pending", "invalid_status_change"),
        ("confirmed", "confirmed", "invalid_status_change"),
        ("paid", "pending", "order_already_paid"),
        ("paid", "confirmed", "order_already_paid"),
        ("paid", "paid", "order_already_paid"),
        ("paid", "cancelled", "order_already_paid"),
        ("cancelled", "pending", "order_already_cancelled"),
        ("cancelled", "confirmed", "order_already_cancelled"),
        ("cancelled", "paid", "order_already_cancelled"),
        ("cancelled", "cancelled", "order_already_cancelled"),
    ],
)
async def test_unspecified_status_change_is_refused(
    create_order, change_status, current_status, next_status, expected_code
):
    order = await create_order()
    await change_status(order, current_status)

    response = await change_status(order, next_status)

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


async def test_history_lists_each_status_at_its_client_time(create_order, change_status):
    order = await create_order(createdAt="2026-03-01T08:00:00+07:00")
    await change_status(order, "confirmed", changedAt="2026-03-01T09:00:00+07:00")

    response = await change_status(order, "paid", changedAt="2026-03-02T06:30:00+07:00")

    assert response.json()["history"] == [
        {"status": "pending", "at": "2026-03-01T01:00:00Z"},
        {"status": "confirmed", "at": "2026-03-01T02:00:00Z"},
        {"status": "paid", "at": "2026-03-01T23:30:00Z"},
    ]


async def test_paid_walk_in_has_one_history_entry(create_order):
    order = await create_order(status="paid", createdAt="2026-03-01T01:00:00Z")

    assert order["history"] == [{"status": "paid", "at": "2026-03-01T01:00:00Z"}]


async def test_future_creation_time_is_capped_at_the_server_time(create_order):
    order = await create_order(createdAt="9999-12-31T23:59:59-12:00")

    assert datetime.fromisoformat(order["createdAt"]) <= get_current_time()


async def test_future_change_time_is_capped_at_the_server_time(create_order, change_status):
    order = await create_order()

    response = await change_status(order, "paid", changedAt="2999-01-01T00:00:00Z")

    assert datetime.fromisoformat(response.json()["history"][-1]["at"]) <= get_current_time()


async def test_sale_from_a_phone_with_a_reset_clock_is_accepted(create_order):
    order = await create_order(createdAt="1970-01-01T00:00:00+07:00")

    assert order["createdAt"] == "1969-12-31T17:00:00Z"
