import { screen } from "@testing-library/react-native";

import {
  createErrorResponse,
  createFakePhotoPicker,
  fillField,
  neverRespond,
  pressButton,
} from "../../testing";
import { createProduct } from "../testing";
import { renderEditor, saveProduct, UPDATE_ROUTE } from "./testing";

const product = createProduct({ photoIds: ["front", "back"] });

async function pickPhotos() {
  await pressButton("Add photo");
  await pressButton("Choose from library");
}

test("uploads a new photo under the id that the product lists", async () => {
  const { api } = await renderEditor({ product });

  await pickPhotos();

  const body = await saveProduct(api, UPDATE_ROUTE);
  expect(body).toEqual({ photoIds: ["front", "back", api.getRequests("POST /media")[0]?.body.id] });
});

test("uploads the copy in the documents directory", async () => {
  const { api } = await renderEditor({ product });

  await pickPhotos();
  await saveProduct(api, UPDATE_ROUTE);

  expect(api.getRequests("POST /media")[0]?.body.file).toBe(
    "file:///documents/shop-1/1-photo-1.jpg",
  );
});

test("moves the chosen cover to the front", async () => {
  const { api } = await renderEditor({ product });

  await pressButton("Photo 2");
  await pressButton("Use as cover");

  expect(await saveProduct(api, UPDATE_ROUTE)).toEqual({ photoIds: ["back", "front"] });
});

test("removes a photo", async () => {
  const { api } = await renderEditor({ product });

  await pressButton("Photo 1, cover");
  await pressButton("Remove photo");

  expect(await saveProduct(api, UPDATE_ROUTE)).toEqual({ photoIds: ["back"] });
});

test("stops at eight photos", async () => {
  await renderEditor({
    product,
    services: { photoPicker: createFakePhotoPicker({ photoCount: 10 }) },
  });

  await pickPhotos();

  await screen.findByText("8/8");
  expect(screen.queryByRole("button", { name: "Add photo" })).not.toBeOnTheScreen();
});

test("an edited stock count does not wait for a new photo", async () => {
  const { api } = await renderEditor({ product, routes: { "POST /media": neverRespond } });

  await pickPhotos();
  await fillField("Stock", "10");

  expect(await saveProduct(api, UPDATE_ROUTE)).toEqual({ stock: 10 });
});

test("a correction sends a blocked edit without the rejected photo", async () => {
  const rejected = await renderEditor({
    product,
    routes: { "POST /media": createErrorResponse(413, "payload_too_large") },
  });
  await pickPhotos();
  await pressButton("Photo 2");
  await pressButton("Use as cover");
  await saveProduct(rejected.api, "POST /media");
  await rejected.unmount();

  const { api } = await renderEditor({ product, services: rejected.services });

  expect(await saveProduct(api, UPDATE_ROUTE)).toEqual({ photoIds: ["back", "front"] });
});
