import { z } from "zod";

import cases from "../../../../test-cases/pricing.json";
import { CURRENCIES } from "./currency";
import { formatAmount, formatAmountInput, formatDualAmount } from "./formatting";

test.each(cases.formats)(
  "formats $amount $currency as $expected",
  ({ amount, currency, expected }) => {
    expect(formatAmount(amount, z.enum(CURRENCIES).parse(currency))).toBe(expected);
  },
);

test("puts the minus before the dollar sign", () => {
  expect(formatAmount("-2", "USD")).toBe("-$2.00");
});

test.each([
  ["10.80", "USD", "4100", "$10.80 (44,300៛)"],
  ["44000", "KHR", "4100", "44,000៛ ($10.73)"],
  ["10.80", "USD", null, "$10.80"],
] as const)("formats %s %s at the rate %s as %s", (amount, currency, exchangeRate, expected) => {
  expect(formatDualAmount(amount, currency, exchangeRate)).toBe(expected);
});

test.each([
  ["12.00", "USD", "12"],
  ["12.5", "USD", "12.50"],
  ["44000.00", "KHR", "44000"],
] as const)("fills a field with %s %s as %s", (amount, currency, expected) => {
  expect(formatAmountInput(amount, currency)).toBe(expected);
});
