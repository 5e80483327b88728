import Big from "big.js";

import { normalizeInput } from "../text";
import { type Currency, FRACTION_DIGITS, getOtherCurrency } from "./currency";

export const MAX_AMOUNT = 1_000_000_000;
const MIN_RIEL_AMOUNT = 100;

const CURRENCY_MARKERS: Record<Currency, RegExp> = {
  KHR: /៛|រៀល|khr|riels?|\br\b|(?<=\d)r$/g,
  USD: /(us)?\$|ដុល្លារ?|usd|dollars?/g,
};
const SIGN = /^[-−+]\s*/;
// Cambodians use both "." and "," for either purpose, so a separator is told by its position.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED_NUMBER = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;
const GROUP_OR_FRACTION = /^[1-9]\d*[.,]\d{3}$/;

export type AmountError =
  | "ambiguous"
  | "belowMinimumRiel"
  | "empty"
  | "fractionalRiel"
  | "invalid"
  | "negative"
  | "tooLarge"
  | "tooPrecise"
  | "wrongCurrency";

type ParsedAmount =
  { amount: string; error?: undefined } | { amount?: undefined; error: AmountError };

export interface AmountOptions {
  /** Accepts a negative amount. */
  isSigned?: boolean;
}

interface NumberParts {
  hasFraction: boolean;
  /** The only separator precedes three digits, so it can separate a group or a fraction. */
  isAmbiguous: boolean;
  value: Big;
}

function parseNumberParts(text: string): NumberParts | null {
  const sign = /^[-−]/.test(text) ? "-" : "";
  const unsignedText = text.replace(SIGN, "");
  const match = GROUPED_NUMBER.exec(unsignedText) ?? UNGROUPED_NUMBER.exec(unsignedText);
  if (match === null) {
    return null;
  }
  const integer = match[1]?.replace(/\D/g, "");
  const fraction = match.at(-1);
  return {
    hasFraction: !!fraction,
    isAmbiguous: GROUP_OR_FRACTION.test(unsignedText),
    value: Big(`${sign}${integer || 0}.${fraction || 0}`),
  };
}

function findAmountError(
  { hasFraction, isAmbiguous, value }: NumberParts,
  currency: Currency,
): AmountError | null {
  // Riel has no fraction, so a well-formed group such as "44.000" has one reading.
  if (isAmbiguous && currency === "USD") {
    return "ambiguous";
  }
  if (!value.round(FRACTION_DIGITS[currency]).eq(value)) {
    return currency === "USD" ? "tooPrecise" : "fractionalRiel";
  }
  // "44,00" is a mistyped 44,000, whereas "44,000.00" is how bank apps print riel.
  if (currency === "KHR" && hasFraction && (isAmbiguous || value.abs().lt(1000))) {
    return "fractionalRiel";
  }
  // "12" is a price in dollars, which rounding to 100 riel would make free.
  if (currency === "KHR" && !value.eq(0) && value.abs().lt(MIN_RIEL_AMOUNT)) {
    return "belowMinimumRiel";
  }
  return value.abs().gt(MAX_AMOUNT) ? "tooLarge" : null;
}

/** Reads an amount as sellers type it: `12`, `$12`, `12,50`, `១២.៥០` or `44,000៛`. */
export function parseAmount(
  text: string,
  currency: Currency,
  { isSigned = false }: AmountOptions = {},
): ParsedAmount {
  const input = normalizeInput(text);
  if (input === "") {
    return { error: "empty" };
  }
  if (input.match(CURRENCY_MARKERS[getOtherCurrency(currency)])) {
    return { error: "wrongCurrency" };
  }
  // Unlike a space, a tab cannot separate groups, so a marker between digits is invalid.
  const parts = parseNumberParts(input.replace(CURRENCY_MARKERS[currency], "\t").trim());
  if (parts === null) {
    return { error: "invalid" };
  }
  const error = parts.value.lt(0) && !isSigned ? "negative" : findAmountError(parts, currency);
  return error ? { error } : { amount: parts.value.toFixed(FRACTION_DIGITS[currency]) };
}

/** Reads a count, percentage or rate. `1,250` and `1.250` are both 1250. */
export function parseNumber(text: string): number | null {
  return parseNumberParts(normalizeInput(text).replace(/ ?%$/, ""))?.value.toNumber() ?? null;
}
