import fc from "fast-check";

import { roundAmount } from "./currency";
import { formatAmount, formatAmountInput } from "./formatting";
import { parseAmount, parseNumber } from "./parsing";

test.each([
  ["12", "12.00"],
  ["$12", "12.00"],
  ["12$", "12.00"],
  ["12,50", "12.50"],
  ["១២.៥០", "12.50"],
  ["12.", "12.00"],
  [".5", "0.50"],
  [" 12\u200b.5 USD ", "12.50"],
  ["១២ដុល្លារ", "12.00"],
  ["1,250.50", "1250.50"],
  ["1.250,50", "1250.50"],
  ["1 250", "1250.00"],
  ["1,250,000", "1250000.00"],
])("reads '%s' as %s dollars", (text, amount) => {
  expect(parseAmount(text, "USD")).toEqual({ amount });
});

test.each(["44000", "44,000៛", "44.000", "44 000", "៤៤,០០០ រៀល", "44000R", "KHR 44,000.00"])(
  "reads '%s' as 44000 riel",
  (text) => {
    expect(parseAmount(text, "KHR")).toEqual({ amount: "44000" });
  },
);

test.each([
  ["\u200b ", "USD", "empty"],
  ["1,250", "USD", "ambiguous"],
  ["12.500", "USD", "ambiguous"],
  ["44,000៛", "USD", "wrongCurrency"],
  ["$12", "KHR", "wrongCurrency"],
  ["12", "KHR", "belowMinimumRiel"],
  ["12,50", "KHR", "fractionalRiel"],
  ["44,00", "KHR", "fractionalRiel"],
  ["44,0000", "KHR", "fractionalRiel"],
  ["1500,000", "KHR", "fractionalRiel"],
  ["1250,000", "USD", "ambiguous"],
  ["0.125", "USD", "tooPrecise"],
  ["-5", "USD", "negative"],
  ["1000000001", "KHR", "tooLarge"],
  ["$", "USD", "invalid"],
  [".", "USD", "invalid"],
  ["12 50", "USD", "invalid"],
  ["12$50", "USD", "invalid"],
  ["12$500", "USD", "invalid"],
  ["1.2.3", "USD", "invalid"],
  ["1e3", "USD", "invalid"],
  ["44k", "KHR", "invalid"],
] as const)("refuses '%s' in %s as %s", (text, currency, error) => {
  expect(parseAmount(text, currency)).toEqual({ error });
});

test.each([
  ["-$2", "-2.00"],
  ["−2", "-2.00"],
  ["+2", "2.00"],
])("reads '%s' in a signed field as %s", (text, amount) => {
  expect(parseAmount(text, "USD", { isSigned: true })).toEqual({ amount });
});

test.each([
  ["១២", 12],
  ["12,5 %", 12.5],
  ["4,100", 4100],
  ["-3", -3],
  ["twelve", null],
])("reads the number '%s' as %s", (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([formatAmount, formatAmountInput])("reads back every amount from %p", (format) => {
  const property = fc.property(fc.nat(), fc.constantFrom("USD", "KHR"), (cents, currency) => {
    const amount = roundAmount(cents / 100, currency);
    expect(parseAmount(format(amount, currency), currency)).toEqual({ amount });
  });

  fc.assert(property, { numRuns: 500, seed: 1 });
});
