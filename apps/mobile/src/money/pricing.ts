import Big, { type BigSource } from "big.js";

import type { ProductResponse } from "../protocol";
import { type Currency, roundAmount } from "./currency";

// The server has the same rules; test-cases/pricing.json tests both.

type DiscountedPrice = Pick<ProductResponse, "discountType" | "discountValue" | "price">;
type PricedProduct = DiscountedPrice & Pick<ProductResponse, "options">;

export const DISCOUNT_TYPES = ["none", "percent", "fixed"] as const;

interface PricedLine {
  qty: number;
  unitPrice: BigSource;
}

function sumAmounts(amounts: BigSource[]): Big {
  return amounts.reduce<Big>((sum, amount) => sum.plus(amount), Big(0));
}

function calculateDiscount({ discountType, discountValue, price }: DiscountedPrice): Big {
  switch (discountType) {
    case "none":
      return Big(0);
    case "fixed":
      return Big(discountValue);
    case "percent":
      // The percentage applies to the base price, not to option deltas.
      return Big(price).times(discountValue).div(100);
  }
}

/** Returns price + `priceDelta` - discount, floored at zero and rounded. */
export function calculateFinalPrice(
  product: DiscountedPrice,
  currency: Currency,
  priceDelta: BigSource = 0,
): string {
  const price = Big(product.price).plus(priceDelta).minus(calculateDiscount(product));
  return roundAmount(price.lt(0) ? 0 : price, currency);
}

/** `optionLabels` has one label per option, in order. A missing or unknown label adds nothing. */
export function calculateUnitPrice(
  product: PricedProduct,
  currency: Currency,
  optionLabels: readonly string[],
): string {
  const priceDeltas = product.options.map(
    (option, index) =>
      option.values.find((value) => value.label === optionLabels[index])?.priceDelta ?? 0,
  );
  return calculateFinalPrice(product, currency, sumAmounts(priceDeltas));
}

export function calculateLineTotal({ qty, unitPrice }: PricedLine, currency: Currency): string {
  return roundAmount(Big(roundAmount(unitPrice, currency)).times(qty), currency);
}

export function calculateOrderTotal(
  lines: readonly PricedLine[],
  deliveryFee: BigSource,
  currency: Currency,
): string {
  const lineTotals = lines.map((line) => calculateLineTotal(line, currency));
  return roundAmount(sumAmounts([...lineTotals, roundAmount(deliveryFee, currency)]), currency);
}
