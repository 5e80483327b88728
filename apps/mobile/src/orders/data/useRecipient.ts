import { skipToken, useQuery } from "@tanstack/react-query";

import { unwrapData } from "../../api";
import { useDeliveryZones } from "../../delivery";
import type { DeliveryZoneResponse } from "../../protocol";
import { useApi } from "../../state";
import { useCustomerOrders } from "./queries";

interface Recipient {
  address: string;
  phone: string;
  zone: DeliveryZoneResponse | undefined;
}

/** The server's suggestion, which also reads the chat. Without it, the last order on the phone. */
export function useRecipient(customerId: string | null): Recipient {
  const api = useApi();
  const { zones } = useDeliveryZones();
  const [lastOrder] = useCustomerOrders(customerId).orders;
  const { data: suggestion } = useQuery({
    // Any message or order can change the suggestion.
    gcTime: 0,
    queryFn: customerId
      ? ({ signal }) =>
          unwrapData(
            api.GET("/customers/{customer_id}/recipient-suggestion", {
              params: { path: { customer_id: customerId } },
              signal,
            }),
          )
      : skipToken,
    queryKey: ["recipientSuggestion", customerId],
  });

  if (suggestion) {
    return {
      address: suggestion.address ?? "",
      phone: suggestion.phone ?? "",
      zone: zones.find(({ id }) => id === suggestion.deliveryZoneId),
    };
  }
  return {
    address: lastOrder?.recipientAddress ?? "",
    phone: lastOrder?.recipientPhone ?? "",
    zone: zones.find(({ name }) => name === lastOrder?.deliveryZoneName),
  };
}
