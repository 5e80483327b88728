export { ActivityPanel } from "./ActivityPanel";
export { DashboardListener } from "./DashboardListener";
export { OrderCountsPanel } from "./OrderCountsPanel";
export { SalesPanel } from "./SalesPanel";
export { TopProductsPanel } from "./TopProductsPanel";
export { DASHBOARD_PERIODS, type DashboardPeriod, useDashboard } from "./useDashboard";
