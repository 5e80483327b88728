import type { TFunction } from "i18next";

import { unwrapData } from "../api";
import { formatDate, formatTime } from "../i18n";
import { type Currency, formatAmount } from "../money";
import type { OrderKhqrResponse } from "../protocol";
import { useApi, useOnlineMutation, useShop } from "../state";
import { useKhqrCodes } from "./khqrCodes";

/** The currencies in which an order with `exchangeRate` can get a code, the shop's first. */
export function useKhqrCurrencies(exchangeRate: string | null): Currency[] {
  const shop = useShop();
  const { data: codes = [] } = useKhqrCodes();
  return codes
    .map((code) => code.currency)
    .filter((currency) => currency === shop.currency || exchangeRate !== null);
}

export function useCreateOrderKhqr() {
  const api = useApi();
  return useOnlineMutation({
    mutationFn: ({ orderId, currency }: { orderId: string; currency?: Currency }) =>
      unwrapData(
        api.POST("/orders/{order_id}/khqr-code", {
          params: { path: { order_id: orderId }, query: { currency } },
        }),
      ),
  });
}

/** The text that the customer receives with the image. */
export function formatKhqrCaption(
  t: TFunction,
  khqr: Pick<OrderKhqrResponse, "amount" | "currency" | "expiresAt" | "payeeName">,
): string {
  const { expiresAt, payeeName } = khqr;
  const amount = formatAmount(khqr.amount, khqr.currency);
  if (expiresAt === null) {
    return t("payments.caption.withoutAmount", { amount, payeeName });
  }
  const expiry = { date: formatDate(t, expiresAt), time: formatTime(expiresAt) };
  return t("payments.caption.withAmount", { amount, payeeName, ...expiry });
}
