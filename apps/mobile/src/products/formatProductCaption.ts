import Big from "big.js";

import { calculateFinalPrice, formatAmount, formatDualAmount } from "../money";
import type { OptionValueOutput, ProductResponse, ShopResponse } from "../protocol";

/** The text that a customer receives with a product's photo: name, final price and options. */
export function formatProductCaption(
  product: ProductResponse,
  { currency, exchangeRate }: Pick<ShopResponse, "currency" | "exchangeRate">,
): string {
  const finalPrice = calculateFinalPrice(product, currency);

  function formatValue({ label, priceDelta }: OptionValueOutput): string {
    // After rounding, the difference that the customer pays can differ from `priceDelta`.
    const difference = Big(calculateFinalPrice(product, currency, priceDelta)).minus(finalPrice);
    const sign = difference.gt(0) ? "+" : "";
    return difference.eq(0) ? label : `${label} (${sign}${formatAmount(difference, currency)})`;
  }

  return [
    product.name,
    formatDualAmount(finalPrice, currency, exchangeRate),
    ...product.options.map(({ name, values }) => `${name}: ${values.map(formatValue).join(", ")}`),
  ].join("\n");
}
