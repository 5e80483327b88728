import type { Page } from "@playwright/test";

import { expect, test } from "./support/app";
import { addProduct, listProducts, openNewProduct } from "./support/products";

function getButton(page: Page, name: string) {
  return page.getByRole("button", { exact: true, name });
}

function getProductRow(page: Page, name: string) {
  return page.getByRole("button", { name });
}

test("a discounted product is listed at its final price", async ({ page, seller }) => {
  await openNewProduct(page, { name: "Silk scarf", price: "$12" });
  await page.getByRole("radio", { name: "Percent" }).click();
  await page.getByLabel("Percent off").fill("១០");

  await getButton(page, "Save").click();

  await expect.poll(() => listProducts(seller)).toHaveLength(1);
  await expect(getProductRow(page, "Silk scarf")).toContainText("$10.80");
});

test("stock is saved per size and colour", async ({ page, seller }) => {
  await openNewProduct(page, { name: "Shirt", price: "10" });
  await getButton(page, "Size").click();
  await getButton(page, "Colour").click();
  await page.getByRole("switch", { name: "Stock by option" }).click();
  await page.getByLabel("Stock of M · Black").fill("3");

  await getButton(page, "Save").click();

  await expect
    .poll(() => listProducts(seller))
    .toMatchObject([{ combinationStocks: [{ optionLabels: ["M", "Black"], stock: 3 }] }]);
});

test("a price edit keeps stock that changed on the server meanwhile", async ({ page, seller }) => {
  const params = await addProduct(page, seller, { name: "Silk scarf", price: "12", stock: "5" });
  await getProductRow(page, "Silk scarf").click();
  await seller.api.PATCH("/products/{product_id}", { body: { stock: 3 }, params });

  await page.getByLabel("Price", { exact: true }).fill("15");
  await getButton(page, "Save").click();

  await expect.poll(() => listProducts(seller)).toMatchObject([{ price: "15.00", stock: 3 }]);
});

test("Duplicate creates a second product", async ({ page, seller }) => {
  await addProduct(page, seller, { name: "Silk scarf", price: "12" });
  await getProductRow(page, "Silk scarf").click();

  await getButton(page, "Duplicate").click();
  await expect(page.getByText("This is a copy")).toBeVisible();
  await page.getByLabel("Name", { exact: true }).fill("Cotton scarf");
  await getButton(page, "Save").click();

  await expect
    .poll(() => listProducts(seller))
    .toMatchObject([{ name: "Cotton scarf", price: "12.00" }, { name: "Silk scarf" }]);
});

test("an edit of a product deleted elsewhere can be discarded", async ({
  context,
  page,
  seller,
}) => {
  const params = await addProduct(page, seller, { name: "Silk scarf", price: "12" });
  await context.setOffline(true);
  await seller.api.DELETE("/products/{product_id}", { params });
  await getProductRow(page, "Silk scarf").click();
  await page.getByLabel("Price", { exact: true }).fill("15");
  await getButton(page, "Save").click();
  await context.setOffline(false);
  await expect(page.getByText("1 change couldn't sync")).toBeVisible();

  await getButton(page, "View").click();
  await expect(page.getByText("has been deleted from your shop")).toBeVisible();
  await expect(getButton(page, "Correct")).toBeHidden();
  await getButton(page, "Discard").click();

  await expect(page.getByText("Everything is synced")).toBeVisible();
});
