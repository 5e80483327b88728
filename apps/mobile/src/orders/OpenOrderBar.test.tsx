import { screen } from "@testing-library/react-native";

import type { OrderResponse } from "../protocol";
import { createConversation, createPage, pressButton } from "../testing";
import { OpenOrderBar } from "./OpenOrderBar";
import { createOrder, renderOrderScreen } from "./testing";

function renderBar(orders: OrderResponse[]) {
  return renderOrderScreen(() => <OpenOrderBar conversation={createConversation()} />, {
    routes: { "GET /orders": createPage(orders) },
  });
}

test("shows the open order, not a newer paid one", async () => {
  await renderBar([createOrder({ id: "order-2", number: 8, status: "paid" }), createOrder()]);

  expect(await screen.findByRole("button")).toHaveAccessibleName("Order #7, Pending, $23.10");
});

test("counts the customer's other open orders", async () => {
  await renderBar([createOrder({ id: "order-2", number: 8 }), createOrder()]);

  expect(await screen.findByText("+1 more")).toBeOnTheScreen();
});

test("opens the order", async () => {
  const { getCurrentRoute } = await renderBar([createOrder()]);

  await pressButton(/Order #7/);

  expect(getCurrentRoute()).toEqual({ name: "OrderDetail", params: { orderId: "order-1" } });
});
