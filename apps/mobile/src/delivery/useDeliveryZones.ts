import { useQuery, useQueryClient } from "@tanstack/react-query";

import { unwrapData } from "../api";
import type { DeliveryZoneResponse } from "../protocol";
import { updateQueryData, useApi } from "../state";
import { useQueuedOperations, useSyncedListener } from "../sync";
import { applyZoneOperation } from "./zoneOperations";

const ZONES_KEY = ["deliveryZones"];

function useZonesQuery() {
  const api = useApi();
  return useQuery({
    meta: { persist: true },
    queryFn: async ({ signal }) => (await unwrapData(api.GET("/delivery-zones", { signal }))).items,
    queryKey: ZONES_KEY,
  });
}

/** The shop's zones, with queued edits applied. */
export function useDeliveryZones() {
  const query = useZonesQuery();
  return { query, zones: useQueuedOperations().reduce(applyZoneOperation, query.data ?? []) };
}

/** Keeps the phone's copy of the zones current, whichever screen shows. */
export function DeliveryZonesListener() {
  const queryClient = useQueryClient();
  useZonesQuery();
  useSyncedListener((operation) =>
    updateQueryData<DeliveryZoneResponse[]>(queryClient, ZONES_KEY, (zones) =>
      applyZoneOperation(zones, operation),
    ),
  );
  return null;
}
