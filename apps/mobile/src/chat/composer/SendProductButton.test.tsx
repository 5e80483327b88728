import { createProduct, createProductPage } from "../../products/testing";
import type { ProductResponse } from "../../protocol";
import { pressButton } from "../../testing";
import { renderConversation, SEND_MESSAGE_ROUTE } from "../testing";

async function sendProduct(product: ProductResponse) {
  const routes = { "GET /products": createProductPage([product]) };
  const { api } = await renderConversation({ routes });
  await pressButton("Share a product");
  await pressButton(/Silk scarf/);
  return api.getRequests(SEND_MESSAGE_ROUTE).map(({ body }) => body);
}

test("sends the cover photo with the name and the price", async () => {
  const product = createProduct({ photoIds: ["photo-1"], photoUrls: ["https://media.test/1"] });

  expect(await sendProduct(product)).toMatchObject([
    { kind: "image", mediaId: "photo-1", text: "Silk scarf\n$12.00" },
  ]);
});

test("sends a product without a photo as text", async () => {
  expect(await sendProduct(createProduct())).toMatchObject([
    { kind: "text", text: "Silk scarf\n$12.00" },
  ]);
});
