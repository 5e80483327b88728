import { screen, userEvent } from "@testing-library/react-native";

import { renderWithProviders } from "../testing";
import { ProductPicker } from "./ProductPicker";
import { CatalogueProviders, createProduct, createProductPage, createShirt } from "./testing";

async function renderPicker() {
  const onSelect = jest.fn();
  await renderWithProviders(<ProductPicker onSelect={onSelect} />, {
    routes: {
      "GET /products": createProductPage([createProduct(), createShirt({ active: false })]),
    },
    wrapper: CatalogueProviders,
  });
  await screen.findByText("Silk scarf");
  return { onSelect };
}

test("omits inactive products", async () => {
  await renderPicker();

  expect(screen.queryByText("Shirt")).not.toBeOnTheScreen();
});

test("reports the chosen product", async () => {
  const { onSelect } = await renderPicker();

  await userEvent.press(screen.getByText("Silk scarf"));

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ id: "product-1" }));
});
