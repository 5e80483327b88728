import { screen } from "@testing-library/react-native";

import { createLine, createOrder, renderOrderScreen } from "../orders/testing";
import { createFakeDialogs, findRequestBody, pressButton, type RenderOptions } from "../testing";
import { OrderDetailScreen } from "./OrderDetailScreen";

const STATUS_ROUTE = "POST /orders/{order_id}/status";

async function renderDetail(order = createOrder(), options: RenderOptions = {}) {
  const result = await renderOrderScreen(OrderDetailScreen, {
    ...options,
    params: { orderId: order.id },
    routes: { "GET /orders/{order_id}": order, ...options.routes },
  });
  await screen.findByText("History");
  return result;
}

test.each([
  ["Confirm", "confirmed"],
  ["Mark paid", "paid"],
  ["Cancel order", "cancelled"],
])("%s requests the status %s", async (label, status) => {
  const { api } = await renderDetail();

  await pressButton(label);

  expect(await findRequestBody(api, STATUS_ROUTE)).toMatchObject({ status });
});

test.each(["Mark paid", "Cancel order"])(
  "%s does nothing unless it is confirmed",
  async (label) => {
    const services = { dialogs: createFakeDialogs({ isConfirmed: false }) };
    await renderDetail(createOrder(), { services });

    await pressButton(label);

    expect(screen.getByRole("button", { name: "Confirm" })).toBeEnabled();
  },
);

test.each(["paid", "cancelled"] as const)("a %s order offers no status change", async (status) => {
  await renderDetail(createOrder({ status }));

  expect(
    screen.queryByRole("button", { name: /Confirm|Mark paid|Cancel order/ }),
  ).not.toBeOnTheScreen();
});

test("the payment confirmation warns of stock that will go below zero", async () => {
  const { services } = await renderDetail(createOrder({ lines: [createLine({ qty: 7 })] }));

  await pressButton("Mark paid");

  expect(services.dialogs.confirmations[0]?.message).toContain(
    "Stock will go below zero:\nSilk scarf: -2",
  );
});

test("shows the negative stock that the server reports", async () => {
  const negativeStocks = [{ name: "Shirt", optionLabels: ["M"], productId: "shirt-1", stock: -1 }];
  await renderDetail(createOrder(), {
    routes: { [STATUS_ROUTE]: createOrder({ negativeStocks }) },
  });

  await pressButton("Mark paid");

  expect(await screen.findByText("Stock is below zero: Shirt (M): -1")).toBeOnTheScreen();
});

test("calls the recipient", async () => {
  const { services } = await renderDetail();

  await pressButton("Call");

  expect(services.links.openedUrls).toEqual(["tel:+85512345678"]);
});

test("opens a map pin in the address", async () => {
  const recipientAddress = "Blue gate https://maps.google.com/?q=11.5,104.9";
  const { services } = await renderDetail(createOrder({ recipientAddress }));

  await pressButton("Open map");

  expect(services.links.openedUrls).toEqual(["https://maps.google.com/?q=11.5,104.9"]);
});

test("shares a courier note with the amount to collect", async () => {
  const { services } = await renderDetail(createOrder({ paymentMethod: "cash_on_delivery" }));

  await pressButton("Share courier note");

  expect(services.share.sharedTexts[0]).toContain("Collect: $23.10");
});
