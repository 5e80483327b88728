import Big, { type BigSource } from "big.js";

import { convertAmount, type Currency, FRACTION_DIGITS, getOtherCurrency } from "./currency";

const GROUP_BOUNDARY = /\B(?=(\d{3})+(?!\d))/g;

/** `$1,250.00` or `44,000៛` in both languages, as in the text that the server sends customers. */
export function formatAmount(amount: BigSource, currency: Currency): string {
  const sign = Big(amount).lt(0) ? "-" : "";
  const digits = Big(amount).abs().toFixed(FRACTION_DIGITS[currency]).replace(GROUP_BOUNDARY, ",");
  return currency === "USD" ? `${sign}$${digits}` : `${sign}${digits}៛`;
}

/** Formats `amount`, which is in `currency`, in the other currency. */
export function formatConvertedAmount(
  amount: BigSource,
  currency: Currency,
  exchangeRate: BigSource,
): string {
  return formatAmount(convertAmount(amount, currency, exchangeRate), getOtherCurrency(currency));
}

/** `$10.80 (44,300៛)`, or `$10.80` without an exchange rate. */
export function formatDualAmount(
  amount: BigSource,
  currency: Currency,
  exchangeRate: string | null | undefined,
): string {
  const text = formatAmount(amount, currency);
  return exchangeRate ? `${text} (${formatConvertedAmount(amount, currency, exchangeRate)})` : text;
}

/** The initial text of an amount field: `12`, `12.50` or `44000`. */
export function formatAmountInput(amount: BigSource, currency: Currency): string {
  return Big(amount).toFixed(FRACTION_DIGITS[currency]).replace(/\.00$/, "");
}
