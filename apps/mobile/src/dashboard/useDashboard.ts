import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import { unwrapData } from "../api";
import type { DailySales, DashboardResponse } from "../protocol";
import { useApi } from "../state";
import { useSyncedListener } from "../sync";

export type DashboardPeriod = DashboardResponse["period"];

/** Any sale or message changes the figures, so they are refetched each time the tab is opened. */
function useDashboardQuery(period: DashboardPeriod, enabled: boolean) {
  const api = useApi();
  return useQuery({
    enabled,
    meta: { persist: true },
    queryFn: ({ signal }) =>
      unwrapData(api.GET("/dashboard", { params: { query: { period } }, signal })),
    queryKey: ["dashboard", period],
    staleTime: 0,
  });
}

function prependEarlierDays(days: DailySales[], otherDays: DailySales[]): DailySales[] {
  const firstDate = days[0]?.date ?? "";
  return [...otherDays.filter(({ date }) => date < firstDate), ...days];
}

/** A single bar has no scale, so the `chartDays` of "today" start with the six days before it. */
export function useDashboard(period: DashboardPeriod) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isToday = period === "today";
  const query = useDashboardQuery(period, isFocused);
  const weekQuery = useDashboardQuery("7d", isFocused && isToday);
  useSyncedListener(() => queryClient.invalidateQueries({ queryKey: ["dashboard"] }));

  const days = query.data?.dailySales ?? [];
  const chartDays = isToday ? prependEarlierDays(days, weekQuery.data?.dailySales ?? []) : days;
  return { chartDays, query };
}
