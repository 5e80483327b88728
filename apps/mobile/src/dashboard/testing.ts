import type { DashboardResponse } from "../protocol";

export function createDashboard(): DashboardResponse {
  return {
    conversationCount: 4,
    dailySales: [
      { date: "2020-01-06", orderCount: 2, total: "23.10" },
      { date: "2020-01-07", orderCount: 0, total: "0" },
      { date: "2020-01-08", orderCount: 1, total: "12.00" },
    ],
    generatedAt: "2020-01-08T05:00:00Z",
    orderCounts: { cancelled: 0, confirmed: 1, paid: 3, pending: 2 },
    paidOrderCount: 3,
    paidSalesTotal: "35.10",
    period: "7d",
    receivedMessageCount: 19,
    topProducts: [{ name: "Silk scarf", productId: "product-1", qty: 3, total: "33.60" }],
  };
}
