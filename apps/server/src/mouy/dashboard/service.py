from datetime import datetime, time, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.clock import CAMBODIA_TIMEZONE, get_current_time
from mouy.dashboard import queries
from mouy.dashboard.schemas import DailySales, DashboardPeriod, DashboardResponse

DAY_COUNTS: dict[DashboardPeriod, int] = {"today": 1, "7d": 7, "30d": 30}


async def build_dashboard(
    session: AsyncSession, shop_id: UUID, period: DashboardPeriod
) -> DashboardResponse:
    now = get_current_time()
    today = now.astimezone(CAMBODIA_TIMEZONE).date()
    dates = [today - timedelta(days=offset) for offset in reversed(range(DAY_COUNTS[period]))]
    start_time = datetime.combine(dates[0], time.min, CAMBODIA_TIMEZONE)

    sales_by_date = await queries.sum_sales_by_date(session, shop_id, start_time)
    daily_sales = [
        sales_by_date.get(date, DailySales(date=date, total=Decimal(0), order_count=0))
        for date in dates
    ]
    conversation_count, message_count = await queries.count_inbound_activity(
        session, shop_id, start_time
    )
    return DashboardResponse(
        period=period,
        generated_at=now,
        paid_sales_total=sum((sales.total for sales in daily_sales), Decimal(0)),
        paid_order_count=sum(sales.order_count for sales in daily_sales),
        daily_sales=daily_sales,
        order_counts=await queries.count_orders_by_status(session, shop_id, start_time),
        top_products=await queries.list_top_products(session, shop_id, start_time),
        conversation_count=conversation_count,
        received_message_count=message_count,
    )
