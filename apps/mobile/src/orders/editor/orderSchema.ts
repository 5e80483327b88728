import type { TFunction } from "i18next";
import { z } from "zod";

import { createContactSchema } from "../../delivery";
import { createAmountSchema, createNumberSchema, type Currency, roundAmount } from "../../money";
import { createTextSchema } from "../../text";
import { PAYMENT_METHODS } from "../order";

export const MAX_QUANTITY = 999;
const MAX_LINE_COUNT = 100;
const MAX_NOTE_LENGTH = 300;

export interface OrderCustomer {
  conversationId: string | null;
  id: string;
  name: string;
}

export function createOrderSchema(t: TFunction, currency: Currency) {
  const roundToCurrency = (amount: string) => roundAmount(amount, currency);
  const lineSchema = z.object({
    name: z.string(),
    optionLabels: z.array(z.string()),
    productId: z.string(),
    qty: createNumberSchema(t, { max: MAX_QUANTITY, min: 1 }),
    unitPrice: createAmountSchema(t, currency).transform(roundToCurrency),
  });
  return createContactSchema(t).extend({
    customer: z.custom<OrderCustomer | null>(),
    isPaid: z.boolean(),
    lines: z
      .array(lineSchema)
      .min(1, t("orders.editor.linesRequired"))
      .max(MAX_LINE_COUNT, t("orders.editor.tooManyLines", { maximum: MAX_LINE_COUNT })),
    deliveryZoneName: z.string(),
    deliveryFee: createAmountSchema(t, currency, { isOptional: true }).transform(roundToCurrency),
    paymentMethod: z.enum(PAYMENT_METHODS),
    note: createTextSchema(t, MAX_NOTE_LENGTH),
  });
}

type OrderSchema = ReturnType<typeof createOrderSchema>;
export type OrderFormValues = z.input<OrderSchema>;
export type OrderFields = z.output<OrderSchema>;
export type LineValues = OrderFormValues["lines"][number];
