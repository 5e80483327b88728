import { screen } from "@testing-library/react-native";

import {
  createConversation,
  createPage,
  failConnection,
  type FakeRoutes,
  fillField,
  pressButton,
} from "../../testing";
import { createOrder, renderOrderScreen } from "../testing";
import { OrderEditor } from "./OrderEditor";

const SUGGESTION_ROUTE = "GET /customers/{customer_id}/recipient-suggestion";

function renderEditor(routes: FakeRoutes = {}) {
  return renderOrderScreen(OrderEditor, {
    routes: {
      [SUGGESTION_ROUTE]: {
        address: "Toul Kork",
        deliveryZoneId: "zone-1",
        phone: "+855962345678",
      },
      "GET /conversations": createPage([createConversation()]),
      ...routes,
    },
  });
}

async function chooseCustomer() {
  await pressButton(/Tap to choose a customer/);
  await pressButton("Sokha");
}

test.each([
  ["Phone", "096 234 5678"],
  ["Address", "Toul Kork"],
  ["Delivery fee", "1.50"],
])("fills %s from the suggestion", async (label, expected) => {
  await renderEditor();

  await chooseCustomer();

  expect(await screen.findByDisplayValue(expected)).toHaveAccessibleName(label);
});

test("keeps a value that the seller has typed", async () => {
  await renderEditor();
  await fillField("Phone", "011 222 333");

  await chooseCustomer();
  await screen.findByDisplayValue("Toul Kork");

  expect(screen.getByLabelText("Phone")).toHaveDisplayValue("011 222 333");
});

test("uses the last order on the phone when the suggestion cannot be fetched", async () => {
  await renderEditor({
    [SUGGESTION_ROUTE]: failConnection,
    "GET /orders": createPage([createOrder()]),
  });

  await chooseCustomer();

  expect(await screen.findByDisplayValue("Street 271")).toBeOnTheScreen();
});

test("clears the customer's details when the order becomes a walk-in", async () => {
  await renderEditor();
  await chooseCustomer();
  await screen.findByDisplayValue("Toul Kork");

  await pressButton("Sokha");
  await pressButton("Walk-in customer");

  expect(screen.getByLabelText("Address")).toHaveDisplayValue("");
});
