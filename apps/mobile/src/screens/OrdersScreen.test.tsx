import { screen } from "@testing-library/react-native";

import { createOrder, renderOrderScreen } from "../orders/testing";
import { createPage, failConnection, type FakeRoutes, pressButton, pressControl } from "../testing";
import { OrdersScreen } from "./OrdersScreen";

const ORDERS = [
  createOrder(),
  createOrder({ customerName: "Bopha", id: "order-2", status: "paid" }),
];
const routes: FakeRoutes = {
  "GET /orders": ({ query }) => createPage(ORDERS.filter(({ status }) => status === query.status)),
};

test("a row shows the customer, number, source and total", async () => {
  await renderOrderScreen(OrdersScreen, { routes });

  expect(await screen.findByRole("button", { name: "Sokha" })).toHaveTextContent(
    /#7 · Chat.*\$23\.10/,
  );
});

test("a tab lists the orders of its status", async () => {
  await renderOrderScreen(OrdersScreen, { routes });

  await pressControl("tab", "Paid");

  expect(await screen.findByText("Bopha")).toBeOnTheScreen();
});

test("a row opens its order", async () => {
  const { getCurrentRoute } = await renderOrderScreen(OrdersScreen, { routes });

  await pressButton("Sokha");

  expect(getCurrentRoute()).toEqual({ name: "OrderDetail", params: { orderId: "order-1" } });
});

test("an empty tab says so", async () => {
  await renderOrderScreen(OrdersScreen);

  expect(await screen.findByText("No pending orders")).toBeOnTheScreen();
});

test("a failed request offers Retry", async () => {
  await renderOrderScreen(OrdersScreen, { routes: { "GET /orders": failConnection } });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
