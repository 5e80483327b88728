import type { ReactNode } from "react";

import type { ProductPage, ProductResponse } from "../protocol";
import { SyncProvider } from "../sync";
import { buildSearchKey } from "../text";
import { CatalogueListener } from "./CatalogueListener";

export function createProduct(overrides: Partial<ProductResponse> = {}): ProductResponse {
  const name = overrides.name ?? "Silk scarf";
  return {
    active: true,
    combinationStocks: [],
    createdAt: "2026-01-01T00:00:00Z",
    description: "",
    discountType: "none",
    discountValue: "0",
    id: "product-1",
    name,
    options: [],
    photoIds: [],
    photoUrls: [],
    price: "12",
    searchKey: buildSearchKey(name),
    shopId: "shop-1",
    stock: null,
    thumbnailUrls: [],
    updatedAt: "2026-01-01T00:00:00Z",
    ...overrides,
  };
}

/** A $10 shirt in M or XL (+$2) and Black or White, with 3 black M and 5 white M in stock. */
export function createShirt(overrides: Partial<ProductResponse> = {}): ProductResponse {
  return createProduct({
    combinationStocks: [
      { optionLabels: ["M", "Black"], stock: 3 },
      { optionLabels: ["M", "White"], stock: 5 },
    ],
    id: "shirt-1",
    name: "Shirt",
    options: [
      {
        name: "Size",
        values: [
          { label: "M", priceDelta: "0" },
          { label: "XL", priceDelta: "2" },
        ],
      },
      {
        name: "Colour",
        values: [
          { label: "Black", priceDelta: "0" },
          { label: "White", priceDelta: "0" },
        ],
      },
    ],
    price: "10",
    ...overrides,
  });
}

/** A response of `GET /products`. */
export function createProductPage(
  items: ProductResponse[],
  overrides: Partial<ProductPage> = {},
): ProductPage {
  return { deletedIds: [], items, nextCursor: null, syncCursor: "sync-1", ...overrides };
}

export function CatalogueProviders({ children }: { children: ReactNode }) {
  return (
    <SyncProvider>
      <CatalogueListener />
      {children}
    </SyncProvider>
  );
}
