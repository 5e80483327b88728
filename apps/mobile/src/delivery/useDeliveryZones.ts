import { useQuery } from "@tanstack/react-query";

import { unwrapData } from "../api";
import { useApi } from "../state";
import { useQueuedOperations } from "../sync";
import { applyZoneOperation } from "./zoneOperations";

export const ZONES_QUERY_KEY = ["deliveryZones"];

export function useZonesQuery() {
  const api = useApi();
  return useQuery({
    meta: { persist: true },
    queryFn: async ({ signal }) => (await unwrapData(api.GET("/delivery-zones", { signal }))).items,
    queryKey: ZONES_QUERY_KEY,
  });
}

/** The shop's zones, with queued edits applied. */
export function useDeliveryZones() {
  const query = useZonesQuery();
  return { query, zones: useQueuedOperations().reduce(applyZoneOperation, query.data ?? []) };
}
