import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showToast } from "../../design";
import type { OrderWriteResponse } from "../../protocol";
import { PREFETCH_STALE_TIME_MS, useApi, useCatchUp } from "../../state";
import { useSyncedListener } from "../../sync";
import { formatStockLevels } from "../negativeStock";
import { ORDER_STATUSES } from "../order";
import { cacheOrder } from "./orderCache";
import { isOrderOperation } from "./orderOperations";
import { createOrderListOptions } from "./queries";

/** Keeps the phone's copy of the orders current, whichever screen shows. */
export function OrdersListener() {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();

  useCatchUp(() =>
    Promise.all(
      ORDER_STATUSES.map((status) =>
        queryClient.fetchInfiniteQuery({
          ...createOrderListOptions(api, { status }),
          staleTime: PREFETCH_STALE_TIME_MS,
        }),
      ),
    ),
  );

  useSyncedListener((operation, response) => {
    if (!isOrderOperation(operation)) {
      return;
    }
    // The catalogue stores `changedProducts`, so the persisted order lists omit them.
    const order = { ...(response as OrderWriteResponse), changedProducts: [] };
    cacheOrder(queryClient, order);
    if (order.negativeStocks.length > 0) {
      const levels = formatStockLevels(order.negativeStocks);
      showToast(t("orders.stock.isNegative", { levels }), "warning");
    }
  });

  return null;
}
