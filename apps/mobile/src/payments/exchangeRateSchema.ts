import type { TFunction } from "i18next";
import { z } from "zod";

import { parseAmount } from "../money";

const MIN_EXCHANGE_RATE = 1_000;
const MAX_EXCHANGE_RATE = 10_000;

function isValidRate(rate: string): boolean {
  return Number(rate) >= MIN_EXCHANGE_RATE && Number(rate) <= MAX_EXCHANGE_RATE;
}

export function createExchangeRateSchema(t: TFunction) {
  return z.object({
    exchangeRate: z
      .string()
      .transform((text) => parseAmount(text, "KHR").amount ?? "")
      .refine(isValidRate, t("payments.rate.invalid")),
  });
}
