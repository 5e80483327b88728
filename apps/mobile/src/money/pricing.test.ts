import Big from "big.js";
import fc from "fast-check";
import { z } from "zod";

import cases from "../../../../test-cases/pricing.json";
import { convertAmount, CURRENCIES, roundAmount } from "./currency";
import {
  calculateFinalPrice,
  calculateLineTotal,
  calculateOrderTotal,
  calculateUnitPrice,
  DISCOUNT_TYPES,
} from "./pricing";

const currencies = fc.constantFrom(...CURRENCIES);

function createAmounts(min: number, max: number) {
  return fc
    .integer({ max: max * 1000, min: min * 1000 })
    .map((value) => Big(value).div(1000).toFixed());
}

test.each(cases.unitPrices)("$currency unit price: $name", (testCase) => {
  const product = {
    ...testCase,
    discountType: z.enum(DISCOUNT_TYPES).parse(testCase.discountType),
    options: testCase.priceDeltas.map((priceDelta) => ({
      name: "Size",
      values: [{ label: "M", priceDelta }],
    })),
  };

  const unitPrice = calculateUnitPrice(
    product,
    z.enum(CURRENCIES).parse(testCase.currency),
    product.options.map(() => "M"),
  );

  expect(unitPrice).toBe(testCase.expected);
});

test.each(cases.orderTotals)(
  "$currency total: $name",
  ({ currency, deliveryFee, expected, lines }) => {
    expect(calculateOrderTotal(lines, deliveryFee, z.enum(CURRENCIES).parse(currency))).toBe(
      expected,
    );
  },
);

test.each(cases.conversions)(
  "$amount $currency at $exchangeRate converts to $expected",
  ({ amount, currency, exchangeRate, expected }) => {
    expect(convertAmount(amount, z.enum(CURRENCIES).parse(currency), exchangeRate)).toBe(expected);
  },
);

test("no unit price is negative", () => {
  const products = fc.record({
    discountType: fc.constantFrom(...DISCOUNT_TYPES),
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
