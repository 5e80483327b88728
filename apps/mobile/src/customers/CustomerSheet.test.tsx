import { screen } from "@testing-library/react-native";

import { createOrder, renderOrderScreen } from "../orders/testing";
import {
  createConversation,
  createErrorResponse,
  createPage,
  type FakeRoutes,
  fillField,
  findRequestBody,
  pressButton,
} from "../testing";
import { CustomerSheet } from "./CustomerSheet";

const UPDATE_ROUTE = "PATCH /customers/{customer_id}";
const CUSTOMER = { address: null, id: "customer-1", name: "Sokha", phone: null };

async function renderSheet(routes: FakeRoutes = {}) {
  const result = await renderOrderScreen(
    () => <CustomerSheet conversation={createConversation()} isVisible onClose={jest.fn()} />,
    {
      routes: {
        "GET /customers/{customer_id}": CUSTOMER,
        "GET /orders": createPage([createOrder()]),
        [UPDATE_ROUTE]: CUSTOMER,
        ...routes,
      },
    },
  );
  await screen.findByText("2 × Silk scarf");
  return result;
}

test("shows the phone number of the last order", async () => {
  await renderSheet();

  expect(screen.getByText("012 345 678")).toBeOnTheScreen();
});

test("prefers the address that the seller saved", async () => {
  await renderSheet({ "GET /customers/{customer_id}": { ...CUSTOMER, address: "Toul Kork" } });

  expect(await screen.findByText("Toul Kork")).toBeOnTheScreen();
});

test("opens a past order", async () => {
  const { getCurrentRoute } = await renderSheet();

  await pressButton("2 × Silk scarf");

  expect(getCurrentRoute()).toEqual({ name: "OrderDetail", params: { orderId: "order-1" } });
});

test("saves only the edited details", async () => {
  const { api } = await renderSheet();
  await pressButton("Edit details");
  await fillField("Name", "បង សុខា");

  await pressButton("Save");

  expect(await findRequestBody(api, UPDATE_ROUTE)).toEqual({ name: "បង សុខា" });
});

test("explains a phone number that the server refuses", async () => {
  await renderSheet({ [UPDATE_ROUTE]: createErrorResponse(422, "invalid_phone") });
  await pressButton("Edit details");
  await fillField("Phone", "000 000 000");

  await pressButton("Save");

  expect(await screen.findByText("Enter a phone number such as 012 345 678.")).toBeOnTheScreen();
});

test.each([
  ["Name", "\u200B", "Enter the customer's name."],
  ["Address", "ក".repeat(301), "Use at most 300 characters."],
])("names the cause of an invalid %s", async (label, text, expected) => {
  await renderSheet();
  await pressButton("Edit details");
  await fillField(label, text);

  await pressButton("Save");

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
