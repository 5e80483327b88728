import Big from "big.js";
import fc from "fast-check";

import cases from "../../../../test-cases/pricing.json";
import type { ProductResponse } from "../protocol";
import { convertAmount, type Currency, roundAmount } from "./currency";
import {
  calculateFinalPrice,
  calculateLineTotal,
  calculateOrderTotal,
  calculateUnitPrice,
} from "./pricing";

const currencies = fc.constantFrom("USD", "KHR");

function createAmounts(min: number, max: number) {
  return fc
    .integer({ max: max * 1000, min: min * 1000 })
    .map((value) => Big(value).div(1000).toFixed());
}

test.each(cases.unitPrices)("$currency unit price: $name", (testCase) => {
  const product = {
    ...testCase,
    discountType: testCase.discountType as ProductResponse["discountType"],
    options: testCase.priceDeltas.map((priceDelta) => ({
      name: "Size",
      values: [{ label: "M", priceDelta }],
    })),
  };

  const unitPrice = calculateUnitPrice(
    product,
    testCase.currency as Currency,
    product.options.map(() => "M"),
  );

  expect(unitPrice).toBe(testCase.expected);
});

test.each(cases.orderTotals)(
  "$currency total: $name",
  ({ currency, deliveryFee, expected, lines }) => {
    expect(calculateOrderTotal(lines, deliveryFee, currency as Currency)).toBe(expected);
  },
);

test.each(cases.conversions)(
  "$amount $currency at $exchangeRate converts to $expected",
  ({ amount, currency, exchangeRate, expected }) => {
    expect(convertAmount(amount, currency as Currency, exchangeRate)).toBe(expected);
  },
);

test("no unit price is negative", () => {
  const products = fc.record({
    discountType: fc.constantFrom("none", "percent", "fixed"),
    discountValue: createAmounts(0, 100),
    price: createAmounts(0, 200),
  });
  const property = fc.property(
    products,
    currencies,
    createAmounts(-200, 200),
    (product, currency, priceDelta) => {
      expect(calculateFinalPrice(product, currency, priceDelta)).toMatch(/^\d/);
    },
  );

  fc.assert(property, { numRuns: 500, seed: 1 });
});

test("the lines and the delivery fee, as shown, add up to the total", () => {
  const line = fc.record({
    qty: fc.integer({ max: 999, min: 1 }),
    unitPrice: createAmounts(0, 100_000),
  });
  const property = fc.property(
    fc.array(line, { minLength: 1 }),
    createAmounts(0, 10_000),
    currencies,
    (lines, deliveryFee, currency) => {
      const remainder = lines.reduce(
        (amount, item) => amount.minus(calculateLineTotal(item, currency)),
        Big(calculateOrderTotal(lines, deliveryFee, currency)).minus(
          roundAmount(deliveryFee, currency),
        ),
      );
      expect(remainder.toFixed()).toBe("0");
    },
  );

  fc.assert(property, { numRuns: 500, seed: 1 });
});
