"""Each test starts at noon on 2027-01-08 in Phnom Penh."""

from datetime import datetime

import pytest


async def test_days_without_sales_are_included(create_order, get_dashboard):
    await create_order(status="paid", createdAt="2027-01-06T10:00+07:00")

    daily_sales = (await get_dashboard("7d"))["dailySales"]

    assert [sales["total"] for sales in daily_sales] == ["0", "0", "0", "0", "12.00", "0", "0"]


async def test_sale_paid_at_0630_in_phnom_penh_counts_for_that_day(create_order, get_dashboard):
    await create_order(status="paid", createdAt="2027-01-08T06:30+07:00")

    dashboard = await get_dashboard("today")

    assert dashboard["dailySales"] == [{"date": "2027-01-08", "total": "12.00", "orderCount": 1}]


async def test_today_changes_at_midnight_in_phnom_penh(clock, get_dashboard):
    clock.move_to(datetime.fromisoformat("2027-01-08T17:00Z"))

    assert (await get_dashboard("today"))["dailySales"][0]["date"] == "2027-01-09"


@pytest.mark.parametrize(
    ("period", "paid_at", "expected_count"),
    [
        ("today", "2027-01-07T23:59+07:00", 0),
        ("7d", "2027-01-02T00:00+07:00", 1),
        ("7d", "2027-01-01T23:59+07:00", 0),
        ("30d", "2026-12-10T00:00+07:00", 1),
        ("30d", "2026-12-09T23:59+07:00", 0),
    ],
)
async def test_period_starts_at_midnight_of_its_first_day(
    create_order, get_dashboard, period, paid_at, expected_count
):
    await create_order(status="paid", createdAt=paid_at)

    assert (await get_dashboard(period))["paidOrderCount"] == expected_count


async def test_older_order_counts_on_the_day_it_is_paid(create_order, change_status, get_dashboard):
    order = await create_order(createdAt="2026-12-01T10:00+07:00")

    await change_status(order, "paid")

    assert (await get_dashboard("today"))["paidSalesTotal"] == "12.00"


async def test_total_sums_only_paid_orders(create_order, get_dashboard):
    await create_order(status="paid", qty=2, deliveryFee="1.50")
    await create_order(status="paid", createdAt="2027-01-05T10:00+07:00")
    await create_order()

    assert (await get_dashboard())["paidSalesTotal"] == "37.50"


async def test_orders_of_the_period_are_counted_by_status(
    create_order, change_status, get_dashboard
):
    await create_order(createdAt="2026-12-01T10:00+07:00")
    await create_order()
    await create_order()
    await change_status(await create_order(), "cancelled")

    order_counts = (await get_dashboard())["orderCounts"]

    assert order_counts == {"pending": 2, "confirmed": 0, "paid": 0, "cancelled": 1}


async def test_sale_does_not_change_another_shop(create_order, get_dashboard, other_client):
    await create_order(status="paid")

    dashboard = await get_dashboard(client=other_client)

    assert dashboard["paidSalesTotal"] == "0"
    assert dashboard["orderCounts"]["paid"] == 0
    assert dashboard["topProducts"] == []
