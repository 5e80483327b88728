import { useTranslation } from "react-i18next";

import { formatDualAmount } from "../../money";
import { useCatalogue } from "../../products";
import { useConfirm, useShop } from "../../state";
import { buildStatusOperation } from "../data/orderOperations";
import { useOrderWrite } from "../data/useOrderWrite";
import { formatStockLevels, listNegativeStocks } from "../negativeStock";
import type { Order, OrderStatus } from "../order";

/** The status transitions of an open order. The two final ones ask for confirmation. */
export function useStatusChange(order: Order) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { currency } = useShop();
  const { products } = useCatalogue();
  const { isPending, mutate } = useOrderWrite();
  const changeStatus = (status: OrderStatus) => mutate(buildStatusOperation(t, order, status));

  async function markPaid() {
    const total = formatDualAmount(order.total, currency, order.exchangeRate);
    const levels = formatStockLevels(listNegativeStocks(order.lines, products));
    const message = t("orders.detail.markPaidMessage", { total });
    const isConfirmed = await confirmAction({
      cancelLabel: t("orders.detail.goBack"),
      confirmLabel: t("orders.detail.markPaid"),
      isDestructive: false,
      message: levels ? `${message}\n\n${t("orders.stock.willBeNegative", { levels })}` : message,
      title: t("orders.detail.markPaidTitle"),
    });
    if (isConfirmed) {
      changeStatus("paid");
    }
  }

  async function cancelOrder() {
    const isConfirmed = await confirmAction({
      cancelLabel: t("orders.detail.goBack"),
      confirmLabel: t("orders.detail.cancel"),
      message: t("orders.detail.cancelMessage"),
      title: t("orders.detail.cancelTitle"),
    });
    if (isConfirmed) {
      changeStatus("cancelled");
    }
  }

  return { cancelOrder, confirmOrder: () => changeStatus("confirmed"), isPending, markPaid };
}
