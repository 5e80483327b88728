import { findDiallableNumber, formatPhone } from "./phone";

test.each([
  ["+85512345678", "012 345 678"],
  ["+855962345678", "096 234 5678"],
  ["+66812345678", "+66812345678"],
])("formats %s as %s", (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test.each([
  ["០១២ ៣៤៥ ៦៧៨", "012345678"],
  ["+855 (0)12-345-678", "+85512345678"],
  ["012.345.678 / 096 234 5678", "012345678"],
  ["012 345 678 096 234 5678", "012345678"],
  ["096 234 56 78", "0962345678"],
  ["012 345", undefined],
])("dials %s as %s", (text, expected) => {
  expect(findDiallableNumber(text)).toBe(expected);
});
