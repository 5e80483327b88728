export { ContactFields } from "./ContactFields";
export { AddressRow, PhoneRow } from "./contactRows";
export { createContactSchema } from "./contactSchema";
export { DeliveryZonesListener } from "./DeliveryZonesListener";
export { formatPhone } from "./phone";
export { useDeliveryZones } from "./useDeliveryZones";
export { ZoneRow } from "./ZoneRow";
export { MAX_ZONE_COUNT } from "./zoneSchema";
export { ZoneSheet } from "./ZoneSheet";
