import type { Page } from "@playwright/test";

import { expect, openTab, test } from "./support/app";
import { listProducts, openNewProduct } from "./support/products";

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { exact: true, name }).click();
}

async function addPhoto(page: Page): Promise<void> {
  const buffer = await page.screenshot();
  await pressButton(page, "Add photo");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose from library");
  await (await fileChooser).setFiles({ buffer, mimeType: "image/png", name: "scarf.png" });
  await expect(page.getByRole("button", { name: "Photo 1, cover" })).toBeVisible();
}

/** A phone has the app's code installed, so the test runner fetches it for the offline browser. */
async function restartWhileOffline(page: Page): Promise<void> {
  await page.route(
    (url) => !url.pathname.startsWith("/api/"),
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
  await expect(page.getByRole("tab", { name: "Products" })).toBeVisible();
  await page.unrouteAll({ behavior: "wait" });
}

test("a product with a photo, created and sold offline, syncs after a restart", async ({
  context,
  page,
  seller,
}) => {
  await context.setOffline(true);
  await openNewProduct(page, { name: "Silk scarf", price: "12", stock: "5" });
  await addPhoto(page);
  await pressButton(page, "Save");
  await openTab(page, "Orders");
  await pressButton(page, "New order");
  await pressButton(page, "Add product");
  await page.getByRole("dialog").getByRole("button", { name: "Silk scarf" }).click();
  await pressButton(page, "Save");
  await pressButton(page, "Mark paid");
  await expect(page.getByRole("button", { name: "Mark paid" })).toBeHidden();
  await restartWhileOffline(page);
  await openTab(page, "Products");
  await expect(page.getByRole("button", { name: "Silk scarf" })).toContainText(
    "4 in stockNot synced",
  );

  await context.setOffline(false);

  await expect
    .poll(async () => (await seller.api.GET("/orders")).data?.items)
    .toMatchObject([
      { lines: [{ name: "Silk scarf", qty: 1 }], number: 1, status: "paid", total: "12.00" },
    ]);
  expect(await listProducts(seller)).toMatchObject([
    { name: "Silk scarf", photoIds: [expect.any(String)], stock: 4 },
  ]);
});
