import { expect, type Page } from "@playwright/test";

import { openTab } from "./app";
import type { Seller } from "./seller";

interface ProductText {
  name: string;
  price: string;
  stock?: string;
}

export async function listProducts(seller: Seller) {
  return (await seller.api.GET("/products")).data?.items ?? [];
}

/** Fills in the Product Editor without saving. */
export async function openNewProduct(
  page: Page,
  { name, price, stock = "" }: ProductText,
): Promise<void> {
  await openTab(page, "Products");
  await page.getByRole("button", { exact: true, name: "Add product" }).click();
  await page.getByLabel("Name", { exact: true }).fill(name);
  await page.getByLabel("Price", { exact: true }).fill(price);
  await page.getByLabel("Stock", { exact: true }).fill(stock);
}

/** Saves the shop's first product in the app, and returns the `params` of its API routes. */
export async function addProduct(page: Page, seller: Seller, text: ProductText) {
  await openNewProduct(page, text);
  await page.getByRole("button", { exact: true, name: "Save" }).click();
  await expect.poll(() => listProducts(seller)).toHaveLength(1);
  const [product] = await listProducts(seller);
  return { path: { product_id: product?.id ?? "" } };
}
