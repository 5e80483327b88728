import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { DeliveryZonesListener } from "../../delivery";
import { showToast } from "../../design";
import type { OrderWriteResponse } from "../../protocol";
import { useApi, useCatchUp } from "../../state";
import { useSyncedListener } from "../../sync";
import { formatStockLevels } from "../negativeStock";
import { ORDER_STATUSES } from "../order";
import { cacheOrder } from "./orderCache";
import { isOrderOperation } from "./orderOperations";
import { createListOptions } from "./queries";

// A weak connection reconnects often, and each download costs the seller mobile data.
const PREFETCH_STALE_TIME_MS = 15 * 60_000;

/** Keeps the phone's copy of the orders and delivery zones current, whichever screen shows. */
export function OrdersListener() {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();

  useCatchUp(() => {
    for (const status of ORDER_STATUSES) {
      const options = createListOptions(api, { status });
      void queryClient.prefetchInfiniteQuery({ ...options, staleTime: PREFETCH_STALE_TIME_MS });
    }
  });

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

  return <DeliveryZonesListener />;
}
