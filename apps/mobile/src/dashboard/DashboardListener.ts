import { useQueryClient } from "@tanstack/react-query";

import { PREFETCH_STALE_TIME_MS, useApi, useCatchUp } from "../state";
import { useSyncedListener } from "../sync";
import { createDashboardOptions, DASHBOARD_PERIODS, DASHBOARD_QUERY_KEY } from "./useDashboard";

/** Keeps recent figures on the phone, whether or not the seller opens the dashboard. */
export function DashboardListener() {
  const api = useApi();
  const queryClient = useQueryClient();

  useCatchUp(() =>
    Promise.all(
      DASHBOARD_PERIODS.map((period) =>
        queryClient.fetchQuery({
          ...createDashboardOptions(api, period),
          staleTime: PREFETCH_STALE_TIME_MS,
        }),
      ),
    ),
  );
  useSyncedListener(() => queryClient.invalidateQueries({ queryKey: DASHBOARD_QUERY_KEY }));

  return null;
}
