import type { TFunction } from "i18next";

import { formatPhone } from "../../delivery";
import { calculateLineTotal, formatAmount, formatDualAmount } from "../../money";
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

/** The courier collects the total of any unpaid order, whatever its payment method. */
export function formatCourierNote(t: TFunction, order: Order, { currency, name }: Shop): string {
  const total = formatDualAmount(order.total, currency, order.exchangeRate);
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
    [
      order.status === "paid"
        ? t("orders.courierNote.alreadyPaid")
        : formatField(t("orders.courierNote.collect"), total),
    ],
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
