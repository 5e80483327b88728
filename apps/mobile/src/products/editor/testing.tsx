import { screen } from "@testing-library/react-native";

import type { ProductResponse } from "../../protocol";
import { ProductEditorScreen } from "../../screens/ProductEditorScreen";
import {
  type FakeApi,
  type FakeRoutes,
  findRequestBody,
  pressButton,
  type RenderOptions,
  renderScreen,
} from "../../testing";
import { CatalogueProviders, createProduct, createProductPage } from "../testing";

export const CREATE_ROUTE = "POST /products";
export const UPDATE_ROUTE = "PATCH /products/{product_id}";
export const DELETE_ROUTE = "DELETE /products/{product_id}";

/** Opens the editor on `product`, or on a new product. */
export async function renderEditor({
  product,
  routes,
  ...options
}: RenderOptions & { product?: ProductResponse } = {}) {
  const view = await renderScreen(ProductEditorScreen, {
    params: { productId: product?.id },
    routes: {
      [CREATE_ROUTE]: createProduct(),
      [DELETE_ROUTE]: null,
      [UPDATE_ROUTE]: createProduct(),
      "GET /products": createProductPage(product ? [product] : []),
      "POST /media": {},
      ...routes,
    },
    wrapper: CatalogueProviders,
    ...options,
  });
  await screen.findByLabelText("Name");
  return view;
}

/** Presses Save and returns the body of the request that the queue sends. */
export async function saveProduct(api: FakeApi, route: keyof FakeRoutes) {
  await pressButton("Save");
  return findRequestBody(api, route);
}
