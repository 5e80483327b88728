import type { TFunction } from "i18next";

import { formatPhone } from "../../delivery";
import { calculateLineTotal, type Currency, formatAmount, formatDualAmount } from "../../money";
import type { ShopResponse } from "../../protocol";
import { hasDeliveryLine, isOpenOrder, type Order } from "../order";
import {
  formatDeliveryLabel,
  formatItemList,
  formatItemName,
  formatOrderTitle,
} from "../orderLabels";

type Shop = Pick<ShopResponse, "currency" | "name">;
type OptionalLine = string | false | null;

/** Omits empty lines and paragraphs. */
function joinParagraphs(...paragraphs: OptionalLine[][]): string {
  return paragraphs
    .map((lines) => lines.filter(Boolean).join("\n"))
    .filter(Boolean)
    .join("\n\n");
}

function formatField(label: string, value: OptionalLine): OptionalLine {
  return value && `${label}: ${value}`;
}

/** The text that the customer receives. It leaves out the seller's note. */
export function formatSummary(t: TFunction, order: Order, { currency, name }: Shop): string {
  const itemLines = order.lines.flatMap((line) => {
    const lineTotal = formatAmount(calculateLineTotal(line, currency), currency);
    const unitPrice = formatAmount(line.unitPrice, currency);
    return [formatItemName(line), `${line.qty} × ${unitPrice} = ${lineTotal}`];
  });
  const deliveryFee = hasDeliveryLine(order) && formatAmount(order.deliveryFee, currency);
  return joinParagraphs(
    [
      `${name} · ${formatOrderTitle(t, order)}`,
      !isOpenOrder(order) && t(`orders.statuses.${order.status}`),
    ],
    itemLines,
    [
      formatField(formatDeliveryLabel(t, order), deliveryFee),
      formatField(t("orders.total"), formatDualAmount(order.total, currency, order.exchangeRate)),
      formatField(t("orders.payment"), t(`orders.paymentMethods.${order.paymentMethod}`)),
    ],
    [
      formatField(t("delivery.phone"), formatPhone(order.recipientPhone)),
      formatField(t("delivery.address"), order.recipientAddress),
    ],
    [t("orders.summary.thanks")],
  );
}

/** A transfer can arrive before the order is marked paid, so the courier never collects it. */
export function formatCollectionLine(t: TFunction, order: Order, currency: Currency): string {
  if (order.status === "paid") {
    return t("orders.courierNote.alreadyPaid");
  }
  if (order.paymentMethod === "bank_transfer") {
    return t("orders.courierNote.paysByTransfer");
  }
  const total = formatDualAmount(order.total, currency, order.exchangeRate);
  return t("orders.courierNote.collect", { total });
}

export function formatCourierNote(t: TFunction, order: Order, { currency, name }: Shop): string {
  return joinParagraphs(
    [`${name} · ${formatOrderTitle(t, order)}`],
    [
      formatField(t("orders.courierNote.recipient"), order.customerName),
      formatField(t("delivery.phone"), formatPhone(order.recipientPhone)),
      formatField(t("delivery.address"), order.recipientAddress),
      formatField(t("orders.courierNote.zone"), order.deliveryZoneName),
      formatField(t("orders.note"), order.note),
    ],
    [formatItemList(order, "\n")],
    [formatCollectionLine(t, order, currency)],
  );
}

/** Splits `text` between lines into as few messages of at most `maxLength` as possible. */
export function splitMessage(text: string, maxLength: number): string[] {
  const messages: string[] = [];
  for (const line of text.split("\n")) {
    const lastMessage = messages.at(-1);
    if (lastMessage !== undefined && lastMessage.length + 1 + line.length <= maxLength) {
      messages[messages.length - 1] = `${lastMessage}\n${line}`;
    } else {
      messages.push(line);
    }
  }
  return messages;
}
