import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showToast } from "../../design";
import { useShop } from "../../state";
import { listBlockedOperations, useQueuedOperations, useWriteQueue } from "../../sync";
import { buildCreateOperation, buildUpdateOperation, WRITE_KIND } from "../data/orderOperations";
import type { Order } from "../order";
import { applyFields, applyInitialStatus } from "./formValues";
import type { OrderFields } from "./orderSchema";

/** Enqueues the form's fields, and resolves with the saved order. Supersedes rejected writes. */
export function useSaveOrder(initialOrder: Order, isNew: boolean) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const queue = useWriteQueue();
  const blockedWrites = listBlockedOperations(useQueuedOperations()).filter(
    ({ entityId, kind }) => entityId === initialOrder.id && kind === WRITE_KIND,
  );

  function buildOperation(order: Order) {
    if (isNew || blockedWrites.some((operation) => operation.isCreation)) {
      return buildCreateOperation(t, order);
    }
    // initialOrder includes the rejected changes, so a difference from it would omit them.
    return buildUpdateOperation(t, order, blockedWrites.length > 0 ? undefined : initialOrder);
  }

  return useMutation({
    async mutationFn(fields: OrderFields) {
      const editedOrder = applyFields(initialOrder, fields, currency);
      const order = isNew ? applyInitialStatus(editedOrder, fields.isPaid) : editedOrder;
      const replacedIds = blockedWrites.map(({ id }) => id);
      const operation = buildOperation(order);
      if (operation) {
        await queue.enqueueOperations([operation], replacedIds);
      }
      return order;
    },
    onError: () => showToast(t("sync.storageFailed"), "danger"),
  });
}
