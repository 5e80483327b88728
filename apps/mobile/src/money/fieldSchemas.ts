import type { TFunction } from "i18next";
import { z } from "zod";

import { normalizeInput } from "../text";
import type { Currency } from "./currency";
import { formatAmount } from "./formatting";
import {
  type AmountError,
  type AmountOptions,
  MAX_AMOUNT,
  parseAmount,
  parseNumber,
} from "./parsing";

interface AmountSchemaOptions extends AmountOptions {
  /** Reads an empty field as zero. */
  isOptional?: boolean;
}

interface NumberSchemaOptions {
  decimalPlaces?: number;
  max: number;
  min: number;
}

function translateAmountError(t: TFunction, error: AmountError, currency: Currency): string {
  switch (error) {
    case "invalid":
    case "wrongCurrency":
      return t(`money.${error}.${currency}`);
    case "tooLarge":
      return t("money.tooLarge", { max: formatAmount(MAX_AMOUNT, currency) });
    default:
      return t(`money.${error}`);
  }
}

/** Turns the text of an amount field into a decimal string, or a message that names the cause. */
export function createAmountSchema(
  t: TFunction,
  currency: Currency,
  options: AmountSchemaOptions = {},
) {
  return z.string().transform((text, context) => {
    const { amount, error } = parseAmount(text, currency, options);
    if (error === undefined) {
      return amount;
    }
    if (error === "empty" && options.isOptional) {
      return "0";
    }
    context.addIssue({ code: "custom", message: translateAmountError(t, error, currency) });
    return z.NEVER;
  });
}

/** Turns the text of a count, percentage or rate field into a number. Whole numbers by default. */
export function createNumberSchema(
  t: TFunction,
  { decimalPlaces = 0, max, min }: NumberSchemaOptions,
) {
  const precisionMessage =
    decimalPlaces === 0 ? t("money.notWholeNumber") : t("money.tooManyDecimals", { decimalPlaces });
  return z
    .string()
    .refine((text) => normalizeInput(text) !== "", t("money.numberRequired"))
    .transform(parseNumber)
    .pipe(
      z
        .number(t("money.notNumber"))
        .min(min, t("money.tooSmall", { min }))
        .max(max, t("money.tooLarge", { max }))
        .refine((value) => Number(value.toFixed(decimalPlaces)) === value, precisionMessage),
    );
}
