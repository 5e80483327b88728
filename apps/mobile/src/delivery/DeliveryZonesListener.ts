import { useQueryClient } from "@tanstack/react-query";

import type { DeliveryZoneResponse } from "../protocol";
import { updateQueryData } from "../state";
import { useSyncedListener } from "../sync";
import { useZonesQuery, ZONES_QUERY_KEY } from "./useDeliveryZones";
import { applyZoneOperation } from "./zoneOperations";

/** Keeps the phone's copy of the zones current, whichever screen shows. */
export function DeliveryZonesListener() {
  const queryClient = useQueryClient();
  useZonesQuery();
  useSyncedListener((operation) =>
    updateQueryData<DeliveryZoneResponse[]>(queryClient, ZONES_QUERY_KEY, (zones) =>
      applyZoneOperation(zones, operation),
    ),
  );
  return null;
}
