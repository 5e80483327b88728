import { useTranslation } from "react-i18next";

import { useShop } from "../../state";
import { useBlockedOperations } from "../../sync";
import { buildCreateOperation, buildUpdateOperation, WRITE_KIND } from "../data/orderOperations";
import { useOrderWrite } from "../data/useOrderWrite";
import type { Order } from "../order";
import { applyFields, applyInitialStatus } from "./formValues";
import type { OrderFields } from "./orderSchema";

/** Enqueues the form's fields, superseding the order's rejected writes. */
export function useSaveOrder(initialOrder: Order, isNew: boolean, onSaved: (order: Order) => void) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const blockedWrites = useBlockedOperations(initialOrder.id).filter(
    ({ kind }) => kind === WRITE_KIND,
  );
  const write = useOrderWrite(blockedWrites.map(({ id }) => id));

  function buildOperation(order: Order) {
    if (isNew || blockedWrites.some((operation) => operation.isCreation)) {
      return buildCreateOperation(t, order);
    }
    // initialOrder includes the rejected changes, so a difference from it would omit them.
    return buildUpdateOperation(t, order, blockedWrites.length > 0 ? undefined : initialOrder);
  }

  function saveOrder(fields: OrderFields) {
    const editedOrder = applyFields(initialOrder, fields, currency);
    const order = isNew ? applyInitialStatus(editedOrder, fields.isPaid) : editedOrder;
    write.mutate(buildOperation(order), { onSuccess: () => onSaved(order) });
  }

  // The editor stays on screen while it closes, when a second press would queue the sale again.
  return { isSaving: write.isPending || write.isSuccess, saveOrder };
}
