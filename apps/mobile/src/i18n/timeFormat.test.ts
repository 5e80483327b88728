import { createI18n } from "./createI18n";
import { formatDateTime, formatDuration, formatListTime } from "./timeFormat";

const { t } = createI18n("en");
const NOON_IN_PHNOM_PENH = Date.parse("2027-01-08T05:00:00Z");

test.each([
  ["2027-01-07T17:00:00Z", "00:00"],
  ["2027-01-07T16:59:00Z", "Yesterday"],
  ["2027-01-06T16:59:00Z", "6 Jan"],
  ["2026-12-31T05:00:00Z", "31 Dec 2026"],
])("lists %s as %s in Cambodian time", (time, expected) => {
  expect(formatListTime(t, time, NOON_IN_PHNOM_PENH)).toBe(expected);
});

test("formats a date and time in Khmer", () => {
  expect(formatDateTime(createI18n("km").t, "2027-01-02T07:05:00Z", NOON_IN_PHNOM_PENH)).toBe(
    "2 មករា ម៉ោង 14:05",
  );
});

test.each([
  [1_000, "1 min"],
  [3_599_000, "1 h"],
  [7_500_000, "2 h 5 min"],
])("formats %i ms as %s", (durationMs, expected) => {
  expect(formatDuration(t, durationMs)).toBe(expected);
});
