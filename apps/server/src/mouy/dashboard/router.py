from fastapi import APIRouter

from mouy.core.dependencies import DatabaseSession
from mouy.dashboard import service
from mouy.dashboard.schemas import DashboardPeriod, DashboardResponse
from mouy.shops.dependencies import CurrentShop

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(
    shop: CurrentShop, session: DatabaseSession, period: DashboardPeriod = "7d"
) -> DashboardResponse:
    return await service.build_dashboard(session, shop.id, period)
