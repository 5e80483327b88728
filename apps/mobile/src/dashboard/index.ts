export { ActivityPanel } from "./ActivityPanel";
export { OrderCountsPanel } from "./OrderCountsPanel";
export { SalesPanel } from "./SalesPanel";
export { TopProductsPanel } from "./TopProductsPanel";
export { type DashboardPeriod, useDashboard } from "./useDashboard";
