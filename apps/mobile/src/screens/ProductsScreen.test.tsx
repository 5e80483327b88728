import { act, screen, userEvent } from "@testing-library/react-native";

import { CatalogueProviders, createProduct, createProductPage } from "../products/testing";
import type { ProductResponse } from "../protocol";
import { createFakeAppState, createFakeNetwork, fillField, renderScreen } from "../testing";
import { ProductsScreen } from "./ProductsScreen";

function renderProducts(products: ProductResponse[]) {
  return renderScreen(ProductsScreen, {
    routes: { "GET /products": createProductPage(products) },
    wrapper: CatalogueProviders,
  });
}

/** Downloads 5,000 products and quits the app. */
async function storeLargeCatalogue() {
  const products = Array.from({ length: 5_000 }, (_, index) =>
    createProduct({
      description: "សាច់ក្រណាត់ទន់ ".repeat(10),
      id: `product-${index}`,
      name: `អាវយឺត A${index}`,
    }),
  );
  const { services, unmount } = await renderProducts(products);
  await screen.findByText("អាវយឺត A0");
  await act(async () => services.appState.setForeground(false));
  await unmount();
  return services;
}

test("an empty catalogue says what to do", async () => {
  await renderProducts([]);

  expect(await screen.findByText("No products yet")).toBeOnTheScreen();
});

test("a failed first download offers Retry", async () => {
  await renderScreen(ProductsScreen, { wrapper: CatalogueProviders });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("a row shows the stock, the final price and the discount", async () => {
  await renderProducts([createProduct({ discountType: "percent", discountValue: "10", stock: 5 })]);

  expect(await screen.findByRole("button", { name: /Silk scarf/ })).toHaveTextContent(
    "Silk scarf5 in stock$10.80-10%$12.00",
  );
});

test("a row opens the editor", async () => {
  const { getCurrentRoute } = await renderProducts([createProduct()]);

  await userEvent.press(await screen.findByText("Silk scarf"));

  expect(getCurrentRoute()).toEqual({ name: "ProductEditor", params: { productId: "product-1" } });
});

test("a search without a match says so", async () => {
  await renderProducts([createProduct()]);

  await fillField("Search products", "shoes");

  expect(await screen.findByText("No matching products")).toBeOnTheScreen();
});

test("finds one of 5,000 products after a restart without a network", async () => {
  const services = await storeLargeCatalogue();
  await renderScreen(ProductsScreen, {
    services: {
      ...services,
      appState: createFakeAppState(),
      network: createFakeNetwork({ isOnline: false }),
    },
    wrapper: CatalogueProviders,
  });

  await fillField("Search products", "a៤៩៩៩ អាវ\u200bយឺត");

  expect(await screen.findByText("អាវយឺត A4999")).toBeOnTheScreen();
});
