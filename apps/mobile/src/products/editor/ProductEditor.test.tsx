import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  createErrorResponse,
  createFakeDialogs,
  createFakeNetwork,
  fillField,
  pressButton,
  pressControl,
} from "../../testing";
import { createProduct, createProductPage, createShirt } from "../testing";
import { CREATE_ROUTE, DELETE_ROUTE, renderEditor, saveProduct, UPDATE_ROUTE } from "./testing";

test("creates a product from numbers typed on a Khmer keyboard", async () => {
  const { api } = await renderEditor();

  await fillField("Name", " ក្រមា ");
  await fillField("Price", "១២,៥០");
  await fillField("Stock", "៥");

  expect(await saveProduct(api, CREATE_ROUTE)).toMatchObject({
    name: "ក្រមា",
    price: "12.50",
    stock: 5,
  });
});

test("previews the final price", async () => {
  await renderEditor({ product: createProduct() });

  await pressControl("radio", "Percent");
  await fillField("Percent off", "10");

  expect(screen.getByText("$10.80")).toBeOnTheScreen();
});

test.each([
  ["Name", "\u200b", "Enter a name."],
  ["Name", "ក".repeat(81), "Use at most 80 characters."],
  ["Price", "1,250", "Is that thousands or cents? Type it like 1250 or 1.25."],
  ["Price", "44,000៛", "Your shop sells in dollars. Enter the amount in dollars, not riel."],
  ["Percent off", "101", "Enter 100 or less."],
  ["Stock", "1.5", "Enter a whole number."],
])("names the cause of an invalid %s (case %#)", async (label, text, message) => {
  await renderEditor({ product: createProduct({ discountType: "percent", discountValue: "10" }) });

  await fillField(label, text);
  await pressButton("Save");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("sends only the changed field", async () => {
  const { api } = await renderEditor({
    product: createShirt({ discountType: "fixed", discountValue: "1.5" }),
  });

  fireEvent(screen.getByLabelText("Active"), "valueChange", false);

  expect(await saveProduct(api, UPDATE_ROUTE)).toEqual({ active: false });
});

test("does not restore stock that a sale reduced while the editor was open", async () => {
  const { api, queryClient } = await renderEditor({ product: createProduct({ stock: 5 }) });
  api.setRoute("GET /products", createProductPage([createProduct({ stock: 3 })]));
  await act(() => queryClient.refetchQueries());

  await fillField("Price", "15");

  expect(await saveProduct(api, UPDATE_ROUTE)).toEqual({ price: "15.00" });
});

test("saves and closes while offline", async () => {
  const { getCurrentRoute } = await renderEditor({
    services: { network: createFakeNetwork({ isOnline: false }) },
  });
  await fillField("Name", "Scarf");
  await fillField("Price", "12");

  await pressButton("Save");

  await waitFor(() => expect(getCurrentRoute().name).toBe("Previous"));
});

test("stays open when the phone cannot store the edit", async () => {
  const { services } = await renderEditor();
  await fillField("Name", "Scarf");
  await fillField("Price", "12");
  jest.spyOn(services.keyValueStorage, "setMany").mockRejectedValue(new Error("disk is full"));

  await pressButton("Save");

  await screen.findByText(/Couldn't save on this phone/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Scarf");
});

test("asks before leaving unsaved edits", async () => {
  const dialogs = createFakeDialogs({ isConfirmed: false });
  const { navigateBack } = await renderEditor({ product: createProduct(), services: { dialogs } });
  await fillField("Price", "15");

  await navigateBack();

  expect(dialogs.confirmations).toMatchObject([{ title: "Discard changes?" }]);
});

test("closes without a question when nothing was edited", async () => {
  const { navigateBack, services } = await renderEditor({ product: createShirt() });

  await navigateBack();

  expect(services.dialogs.confirmations).toEqual([]);
});

test("saves a duplicate as a new product without the stock", async () => {
  const product = createShirt({ photoIds: ["photo-1"] });
  const { api } = await renderEditor({ params: { duplicateFromId: product.id }, product });

  const body = await saveProduct(api, CREATE_ROUTE);

  expect(body).toMatchObject({
    combinationStocks: [],
    id: expect.not.stringMatching("shirt-1"),
    options: [{ name: "Size" }, { name: "Colour" }],
    photoIds: ["photo-1"],
  });
});

test("deletes the product after confirmation", async () => {
  const { api } = await renderEditor({ product: createProduct() });

  await pressButton("Delete");

  await waitFor(() =>
    expect(api.getRequests(DELETE_ROUTE)).toMatchObject([{ params: { product_id: "product-1" } }]),
  );
});

test("a correction replaces a rejected edit and keeps its other changes", async () => {
  const product = createProduct();
  const rejected = await renderEditor({
    product,
    routes: { [UPDATE_ROUTE]: createErrorResponse(422, "invalid_request") },
  });
  await fillField("Name", "Red scarf");
  await fillField("Price", "99");
  await saveProduct(rejected.api, UPDATE_ROUTE);
  await rejected.unmount();
  const { api } = await renderEditor({ product, services: rejected.services });

  await fillField("Price", "15");

  expect(await saveProduct(api, UPDATE_ROUTE)).toEqual({ name: "Red scarf", price: "15.00" });
});
