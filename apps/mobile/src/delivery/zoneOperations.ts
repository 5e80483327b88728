import type { TFunction } from "i18next";

import type { DeliveryZoneInput, DeliveryZoneResponse } from "../protocol";
import { upsertItem } from "../state";
import type { OperationInput } from "../sync";

const SAVE_KIND = "deliveryZone.save";
const DELETE_KIND = "deliveryZone.delete";

export function buildSaveOperation(t: TFunction, zone: DeliveryZoneResponse): OperationInput {
  const { id, ...fields } = zone;
  const body: DeliveryZoneInput = fields;
  return {
    editorRoute: { name: "DeliveryZones", params: undefined },
    entityId: id,
    kind: SAVE_KIND,
    metadata: zone,
    request: { body, method: "PUT", path: `/delivery-zones/${id}` },
    title: t("delivery.operations.save", { name: zone.name }),
  };
}

export function buildDeleteOperation(t: TFunction, zone: DeliveryZoneResponse): OperationInput {
  return {
    entityId: zone.id,
    kind: DELETE_KIND,
    request: { method: "DELETE", path: `/delivery-zones/${zone.id}` },
    title: t("delivery.operations.delete", { name: zone.name }),
  };
}

/** Returns `zones` unchanged for an operation of another feature. */
export function applyZoneOperation(
  zones: DeliveryZoneResponse[],
  { entityId, kind, metadata }: OperationInput,
): DeliveryZoneResponse[] {
  if (kind === SAVE_KIND) {
    // buildSaveOperation stored the zone.
    return upsertItem(zones, metadata as DeliveryZoneResponse);
  }
  return kind === DELETE_KIND ? zones.filter((zone) => zone.id !== entityId) : zones;
}
