import Big, { type BigSource } from "big.js";

import type { ShopResponse } from "../protocol";

export type Currency = ShopResponse["currency"];

export const CURRENCIES = ["USD", "KHR"] as const;
export const CURRENCY_SIGNS: Record<Currency, string> = { KHR: "៛", USD: "$" };
export const FRACTION_DIGITS: Record<Currency, number> = { KHR: 0, USD: 2 };
const ROUNDING_DECIMAL_PLACES: Record<Currency, number> = { KHR: -2, USD: 2 };

/** Rounds half-up to the cent or to 100 riel. */
export function roundAmount(amount: BigSource, currency: Currency): string {
  return Big(amount)
    .round(ROUNDING_DECIMAL_PLACES[currency], Big.roundHalfUp)
    .toFixed(FRACTION_DIGITS[currency]);
}

export function getOtherCurrency(currency: Currency): Currency {
  return currency === "USD" ? "KHR" : "USD";
}

/** Converts `amount` from `currency` to the other one. `exchangeRate` is riel per dollar. */
export function convertAmount(
  amount: BigSource,
  currency: Currency,
  exchangeRate: BigSource,
): string {
  const converted =
    currency === "USD" ? Big(amount).times(exchangeRate) : Big(amount).div(exchangeRate);
  return roundAmount(converted, getOtherCurrency(currency));
}
