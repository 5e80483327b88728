export { ContactFields } from "./ContactFields";
export { AddressRow, PhoneRow } from "./contactRows";
export { createPhoneSchema, formatPhone } from "./phone";
export { DeliveryZonesListener, useDeliveryZones } from "./useDeliveryZones";
export { ZoneRow } from "./ZoneRow";
export { ZoneSheet } from "./ZoneSheet";
export { MAX_ZONE_COUNT } from "./zoneSchema";
