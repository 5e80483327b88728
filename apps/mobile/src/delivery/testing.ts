import type { DeliveryZoneResponse } from "../protocol";

export function createZone(overrides: Partial<DeliveryZoneResponse> = {}): DeliveryZoneResponse {
  return { fee: "1.50", id: "zone-1", name: "Phnom Penh", usualTime: "Same day", ...overrides };
}
