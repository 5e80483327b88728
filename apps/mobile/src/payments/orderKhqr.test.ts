import { waitFor } from "@testing-library/react-native";

import { createI18n } from "../i18n";
import { createPage, renderHookWithProviders } from "../testing";
import { formatKhqrCaption, useKhqrCurrencies } from "./orderKhqr";
import { createKhqrCode } from "./testing";

const { t } = createI18n("en");
const khqr = { amount: "23.10", currency: "USD", payeeName: "SOKHA CHAN" } as const;

test("the caption gives the expiry in Cambodian time", () => {
  const caption = formatKhqrCaption(t, { ...khqr, expiresAt: "2020-01-09T18:30:00Z" });

  expect(caption).toBe("Scan to pay $23.10 to SOKHA CHAN. Valid until 10 Jan 2020, 01:30.");
});

test("the caption of a merchant code asks the customer to enter the amount", () => {
  const caption = formatKhqrCaption(t, { ...khqr, expiresAt: null });

  expect(caption).toBe("Scan and enter $23.10 to pay SOKHA CHAN.");
});

test.each([
  [null, ["USD"]],
  ["4100", ["USD", "KHR"]],
])("an order with the rate %s can get a code in %j", async (exchangeRate, expected) => {
  const items = [createKhqrCode(), createKhqrCode({ currency: "KHR" })];

  const { result } = await renderHookWithProviders(() => useKhqrCurrencies(exchangeRate), {
    routes: { "GET /shop/khqr-codes": createPage(items) },
  });

  await waitFor(() => expect(result.current).toEqual(expected));
});
