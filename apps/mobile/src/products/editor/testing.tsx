import { act, screen } from "@testing-library/react-native";

import type { ScreenProps } from "../../navigation";
import type { ProductResponse } from "../../protocol";
import { ProductEditorScreen } from "../../screens/ProductEditorScreen";
import {
  type FakeApi,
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
  let goBack: () => void;
  function EditorScreen(props: ScreenProps<"ProductEditor">) {
    goBack = props.navigation.goBack;
    return <ProductEditorScreen {...props} />;
  }
  const view = await renderScreen(EditorScreen, {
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
  return { ...view, navigateBack: () => act(async () => goBack()) };
}

/** Presses Save and returns the body of the request that the queue sends. */
export async function saveProduct(api: FakeApi, route: typeof CREATE_ROUTE | typeof UPDATE_ROUTE) {
  await pressButton("Save");
  return findRequestBody(api, route);
}
