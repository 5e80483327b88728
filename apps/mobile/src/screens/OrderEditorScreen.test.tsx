import { fireEventAsync, screen } from "@testing-library/react-native";

import { addProduct, renderOrderScreen } from "../orders/testing";
import {
  createFakeDialogs,
  createPage,
  fillField,
  findRequestBody,
  pressButton,
  pressControl,
} from "../testing";
import { OrderEditorScreen } from "./OrderEditorScreen";

const CHAT_OPTIONS = {
  params: { conversationId: "conversation-1" },
  routes: {
    "GET /conversations/{conversation_id}/suggested-products": createPage([
      { productId: "product-1" },
    ]),
    "GET /customers/{customer_id}/recipient-suggestion": { address: "Toul Kork" },
  },
};

test("a suggested product becomes a line of the chat customer's order in one tap", async () => {
  const { api } = await renderOrderScreen(OrderEditorScreen, CHAT_OPTIONS);

  await pressButton("Add Silk scarf");
  await pressButton("Save");

  expect(await findRequestBody(api, "POST /orders")).toMatchObject({
    customerId: "customer-1",
    lines: [{ name: "Silk scarf", productId: "product-1", qty: 1, unitPrice: "10.80" }],
    source: "chat",
    status: "pending",
  });
});

test("sends the exchange rate that the seller saw", async () => {
  const { api } = await renderOrderScreen(OrderEditorScreen, { shop: { exchangeRate: "4100" } });
  await addProduct("Silk scarf");

  await pressButton("Save");

  expect(await findRequestBody(api, "POST /orders")).toMatchObject({ exchangeRate: "4100" });
});

test("saves a walk-in as paid", async () => {
  const { api } = await renderOrderScreen(OrderEditorScreen);
  await addProduct("Silk scarf");
  await fireEventAsync(screen.getByLabelText("Already paid"), "valueChange", true);

  await pressButton("Save");

  expect(await findRequestBody(api, "POST /orders")).toMatchObject({
    source: "walk_in",
    status: "paid",
  });
});

test("finds a customer who is not in the loaded inbox", async () => {
  const customer = { avatarUrl: null, id: "customer-9", name: "Bopha", phone: null };
  const { api } = await renderOrderScreen(OrderEditorScreen, {
    routes: { "GET /customers": createPage([customer]) },
  });
  await addProduct("Silk scarf");

  await pressButton("Walk-in customer");
  await fillField("Search name or phone", "bop");
  await pressButton("Bopha");
  await pressButton("Save");

  expect(await findRequestBody(api, "POST /orders")).toMatchObject({ customerId: "customer-9" });
});

test("a zone fills the delivery fee", async () => {
  await renderOrderScreen(OrderEditorScreen);

  await pressControl("radio", "Phnom Penh");

  expect(screen.getByLabelText("Delivery fee")).toHaveDisplayValue("1.50");
});

test("refuses an order without lines", async () => {
  await renderOrderScreen(OrderEditorScreen);

  await pressButton("Save");

  expect(await screen.findByText("Add at least one product.")).toBeOnTheScreen();
});

test.each([
  ["Quantity of Silk scarf", "0"],
  ["Quantity of Silk scarf", "1000"],
  ["Price of Silk scarf", "44,000៛"],
  ["Phone", "012"],
])("refuses to save while %s is %s", async (label, text) => {
  await renderOrderScreen(OrderEditorScreen);
  await addProduct("Silk scarf");
  await fillField(label, text);

  await pressButton("Save");

  expect(await screen.findByText("Check the marked fields.")).toBeOnTheScreen();
});

test("an edit sends only the changed fields", async () => {
  const { api } = await renderOrderScreen(OrderEditorScreen, { params: { orderId: "order-1" } });
  await fillField("Note", "Call first");

  await pressButton("Save");

  expect(await findRequestBody(api, "PATCH /orders/{order_id}")).toEqual({ note: "Call first" });
});

test("stays open when the seller declines to discard an edit", async () => {
  const services = { dialogs: createFakeDialogs({ isConfirmed: false }) };
  const { getCurrentRoute, navigateBack } = await renderOrderScreen(OrderEditorScreen, {
    services,
  });
  await addProduct("Silk scarf");

  await navigateBack();

  expect(getCurrentRoute().name).toBe("Current");
});

test("closes without asking when the fields are only prefilled", async () => {
  const { navigateBack, services } = await renderOrderScreen(OrderEditorScreen, CHAT_OPTIONS);
  await screen.findByDisplayValue("Toul Kork");

  await navigateBack();

  expect(services.dialogs.confirmations).toEqual([]);
});
