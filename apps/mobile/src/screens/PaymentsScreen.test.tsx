import { screen } from "@testing-library/react-native";

import { createKhqrCode } from "../payments/testing";
import {
  createErrorResponse,
  createFakeDialogs,
  createFakePhotoPicker,
  createPage,
  createShop,
  fillField,
  pressButton,
  type RenderOptions,
  renderScreen,
} from "../testing";
import { PaymentsScreen } from "./PaymentsScreen";

const code = createKhqrCode();
const savedCodeRoutes = { "GET /shop/khqr-codes": createPage([code]) };

async function renderPayments({ routes, ...options }: RenderOptions = {}) {
  const view = await renderScreen(PaymentsScreen, {
    ...options,
    routes: {
      "DELETE /shop/khqr-codes/{code_id}": {},
      "GET /shop/khqr-codes": createPage([]),
      "PATCH /shop": createShop({ exchangeRate: "4100" }),
      "POST /media": {},
      "POST /shop/khqr-codes": code,
      "POST /shop/khqr-previews": code,
      ...routes,
    },
  });
  await screen.findByText("Dollar account");
  return view;
}

async function saveRate(text: string) {
  await pressButton(/Set a rate/);
  await fillField("Riel per dollar", text);
  await pressButton("Save");
}

describe("KHQR codes", () => {
  test("shows the payee before saving anything", async () => {
    const { api } = await renderPayments();

    await pressButton("Add QR screenshot");

    expect(await screen.findByText("SOKHA CHAN")).toBeOnTheScreen();
    expect(api.getRequests("POST /shop/khqr-codes")).toEqual([]);
  });

  test("lists the code once its payee is confirmed", async () => {
    const { api } = await renderPayments();
    await pressButton("Add QR screenshot");
    api.setRoute("GET /shop/khqr-codes", createPage([code]));

    await pressButton("Yes, save this QR");

    expect(await screen.findByText("Test Bank · 000111222")).toBeOnTheScreen();
  });

  test("warns that a code in the same currency will be replaced", async () => {
    await renderPayments({ routes: savedCodeRoutes });

    await pressButton("Add QR screenshot");

    expect(await screen.findByText(/replaces your saved QR/)).toBeOnTheScreen();
  });

  test.each([
    ["qr_not_found", /no QR code in this photo/],
    ["qr_not_khqr", /isn't a KHQR/],
  ] as const)("explains %s", async (errorCode, expectedMessage) => {
    await renderPayments({
      routes: { "POST /shop/khqr-previews": createErrorResponse(422, errorCode) },
    });

    await pressButton("Add QR screenshot");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test("uploads nothing when the picker is cancelled", async () => {
    const photoPicker = createFakePhotoPicker({ photoCount: 0 });
    const { api } = await renderPayments({ services: { photoPicker } });

    await pressButton("Add QR screenshot");

    expect(api.getRequests("POST /media")).toEqual([]);
  });

  test.each([
    ["removes a code after confirmation", true, 1],
    ["keeps a code when its removal is cancelled", false, 0],
  ])("%s", async (_name, isConfirmed, expectedRequestCount) => {
    const dialogs = createFakeDialogs({ isConfirmed });
    const { api } = await renderPayments({ routes: savedCodeRoutes, services: { dialogs } });

    await pressButton("Remove QR: Dollar account");

    expect(api.getRequests("DELETE /shop/khqr-codes/{code_id}")).toHaveLength(expectedRequestCount);
  });
});

describe("exchange rate", () => {
  test.each(["4100", "4,100៛", "៤១០០"])("reads %s as 4100", async (text) => {
    const { api } = await renderPayments();

    await saveRate(text);

    await screen.findByText("$1 = 4,100៛");
    expect(api.getRequests("PATCH /shop")[0]?.body).toEqual({ exchangeRate: "4100" });
  });

  test.each(["", "410", "41000"])("refuses '%s'", async (text) => {
    await renderPayments();

    await saveRate(text);

    expect(await screen.findByText(/from 1,000 to 10,000/)).toBeOnTheScreen();
  });

  test("removes the rate", async () => {
    const { api } = await renderPayments({ shop: { exchangeRate: "4100" } });
    await pressButton(/4,100៛/);

    await pressButton("Remove rate");

    expect(api.getRequests("PATCH /shop")[0]?.body).toEqual({ exchangeRate: null });
  });
});
