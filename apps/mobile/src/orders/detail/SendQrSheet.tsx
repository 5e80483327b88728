import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSendMessage } from "../../chat";
import { Banner, Button, Panel, SegmentedControl, Sheet, Text } from "../../design";
import { type Currency, formatAmount, formatConvertedAmount } from "../../money";
import { formatKhqrCaption, useCreateOrderKhqr, useKhqrCurrencies } from "../../payments";
import type { ConversationResponse, OrderKhqrResponse } from "../../protocol";
import { useShop } from "../../state";
import { buildUpdateOperation } from "../data/orderOperations";
import { useOrderWrite } from "../data/useOrderWrite";
import type { Order } from "../order";
import { formatSummary, splitMessage } from "./orderTexts";

interface SendQrSheetProps {
  conversation: ConversationResponse;
  defaultCurrency: Currency;
  onClose: () => void;
  onSent: () => void;
  order: Order;
}

/** Sends nothing unless the QR image is created while the sheet is still open. */
export function SendQrSheet({
  conversation,
  defaultCurrency,
  onClose,
  onSent,
  order,
}: SendQrSheetProps) {
  const { t } = useTranslation();
  const shop = useShop();
  const currencies = useKhqrCurrencies(order.exchangeRate);
  const [currency, setCurrency] = useState(defaultCurrency);
  const createKhqr = useCreateOrderKhqr();
  const orderWrite = useOrderWrite();
  const sendMessage = useSendMessage(conversation.id);
  const transferOrder: Order = { ...order, paymentMethod: "bank_transfer" };
  const summary = formatSummary(t, transferOrder, shop);

  function formatTotal(qrCurrency: Currency): string {
    return qrCurrency !== shop.currency && order.exchangeRate !== null
      ? formatConvertedAmount(order.total, shop.currency, order.exchangeRate)
      : formatAmount(order.total, shop.currency);
  }

  function sendMessages(khqr: OrderKhqrResponse) {
    const texts = splitMessage(summary, conversation.maxTextLength);
    const caption = formatKhqrCaption(t, khqr);
    const textMessages = texts.map((text) => ({ kind: "text" as const, text }));
    void sendMessage(...textMessages, { kind: "image", media: khqr, text: caption });
    onSent();
  }

  /** The payment method is saved first, so that no courier note asks for the total as well. */
  function requestTransfer(khqr: OrderKhqrResponse) {
    const operation = buildUpdateOperation(t, transferOrder, order);
    orderWrite.mutate(operation, { onSuccess: () => sendMessages(khqr) });
  }

  const footer = (
    <>
      <Text align="center" variant="caption" weight="semibold">
        {t("orders.detail.qrFollows", { amount: formatTotal(currency) })}
      </Text>
      <Button
        isLoading={createKhqr.isPending || orderWrite.isPending}
        label={t("common.send")}
        onPress={() =>
          createKhqr.mutate({ currency, orderId: order.id }, { onSuccess: requestTransfer })
        }
      />
    </>
  );
  return (
    <Sheet footer={footer} isVisible onClose={onClose} title={t("orders.detail.sendSummaryAndQr")}>
      {currencies.length > 1 && (
        <SegmentedControl
          label={t("orders.detail.qrCurrency")}
          onChange={setCurrency}
          options={currencies.map((value) => ({ label: formatTotal(value), value }))}
          value={currency}
        />
      )}
      {order.paymentMethod !== "bank_transfer" && (
        <Banner
          isRounded
          message={t("orders.detail.paymentMethodChanges", {
            method: t(`orders.paymentMethods.${order.paymentMethod}`),
          })}
          tone="warning"
        />
      )}
      <Panel>
        <Text variant="secondary">{summary}</Text>
      </Panel>
    </Sheet>
  );
}
