import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import { unwrapData } from "../api";
import type { DashboardResponse } from "../protocol";
import { useApi } from "../state";
import { useSyncedListener } from "../sync";

export type DashboardPeriod = DashboardResponse["period"];

/** Any sale or message changes the figures, so they are refetched each time the tab is opened. */
export function useDashboard(period: DashboardPeriod) {
  const api = useApi();
  const queryClient = useQueryClient();
  useSyncedListener(() => queryClient.invalidateQueries({ queryKey: ["dashboard"] }));
  return useQuery({
    enabled: useIsFocused(),
    meta: { persist: true },
    queryFn: ({ signal }) =>
      unwrapData(api.GET("/dashboard", { params: { query: { period } }, signal })),
    queryKey: ["dashboard", period],
    staleTime: 0,
  });
}
