import { useEffect } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import { formatPhone } from "../../delivery";
import { formatAmountInput } from "../../money";
import { useShop } from "../../state";
import { useCustomerOrders } from "../data/queries";
import { useRecipient } from "../data/useRecipient";
import type { OrderFields, OrderFormValues } from "./orderSchema";

type PrefilledField = "address" | "deliveryFee" | "deliveryZoneName" | "paymentMethod" | "phone";

/** Fills a new order with what is known of its customer, except where the seller has typed. */
export function usePrefill(
  { control, getFieldState, resetField }: UseFormReturn<OrderFormValues, unknown, OrderFields>,
  isNew: boolean,
): void {
  const { currency } = useShop();
  const customer = useWatch({ control, name: "customer" });
  const customerId = isNew && customer ? customer.id : null;
  const { address, phone, zone } = useRecipient(customerId);
  const [lastOrder] = useCustomerOrders(customerId).orders;
  const paymentMethod = lastOrder?.paymentMethod ?? (customer ? "bank_transfer" : "cash");

  useEffect(() => {
    // A default value leaves the form clean, so that closing it asks nothing.
    function setDefaultValue(name: PrefilledField, defaultValue: string) {
      if (!getFieldState(name).isDirty) {
        resetField(name, { defaultValue });
      }
    }

    if (isNew) {
      setDefaultValue("address", address);
      setDefaultValue("deliveryFee", zone ? formatAmountInput(zone.fee, currency) : "");
      setDefaultValue("deliveryZoneName", zone?.name ?? "");
      setDefaultValue("paymentMethod", paymentMethod);
      setDefaultValue("phone", formatPhone(phone));
    }
  }, [address, currency, getFieldState, isNew, paymentMethod, phone, resetField, zone]);
}
