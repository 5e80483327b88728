import { useIsFocused } from "@react-navigation/native";
import { queryOptions, useQuery } from "@tanstack/react-query";

import { type ApiClient, unwrapData } from "../api";
import type { DailySales, DashboardResponse } from "../protocol";
import { useApi } from "../state";

export type DashboardPeriod = DashboardResponse["period"];

export const DASHBOARD_PERIODS: DashboardPeriod[] = ["today", "7d", "30d"];
export const DASHBOARD_QUERY_KEY = ["dashboard"];

export function createDashboardOptions(api: ApiClient, period: DashboardPeriod) {
  return queryOptions({
    meta: { persist: true },
    queryFn: ({ signal }) =>
      unwrapData(api.GET("/dashboard", { params: { query: { period } }, signal })),
    queryKey: [...DASHBOARD_QUERY_KEY, period],
    // Any sale or message changes the figures, so they are refetched each time the tab is opened.
    staleTime: 0,
  });
}

function prependEarlierDays(days: DailySales[], otherDays: DailySales[]): DailySales[] {
  const firstDate = days[0]?.date ?? "";
  return [...otherDays.filter(({ date }) => date < firstDate), ...days];
}

/** A single bar has no scale, so the `chartDays` of "today" start with the six days before it. */
export function useDashboard(period: DashboardPeriod) {
  const api = useApi();
  const isFocused = useIsFocused();
  const isToday = period === "today";
  const query = useQuery({ ...createDashboardOptions(api, period), enabled: isFocused });
  const weekQuery = useQuery({
    ...createDashboardOptions(api, "7d"),
    enabled: isFocused && isToday,
  });

  const days = query.data?.dailySales ?? [];
  const chartDays = isToday ? prependEarlierDays(days, weekQuery.data?.dailySales ?? []) : days;
  return { chartDays, query };
}
