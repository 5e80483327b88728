import { fireEvent, screen } from "@testing-library/react-native";

import { fillField, pressButton } from "../../testing";
import { createProduct, createShirt } from "../testing";
import { renderEditor, saveProduct, UPDATE_ROUTE } from "./testing";

function setStockByOption(isOn: boolean) {
  fireEvent(screen.getByLabelText("Stock by option"), "valueChange", isOn);
}

test("adds the colour preset with a suggested colour", async () => {
  const { api } = await renderEditor({ product: createProduct() });

  await pressButton("Colour");
  await pressButton("Red");

  expect(await saveProduct(api, UPDATE_ROUTE)).toMatchObject({
    options: [
      { name: "Colour", values: [{ label: "Black" }, { label: "White" }, { label: "Red" }] },
    ],
  });
});

test.each([
  ["Size", "Colour", "Black", "White"],
  ["Colour", "Size", "M", "XL"],
])("removing %s keeps %s", async (removedName, name, firstLabel, secondLabel) => {
  const { api } = await renderEditor({ product: createShirt() });

  await pressButton(`Remove option ${removedName}`);

  expect(await saveProduct(api, UPDATE_ROUTE)).toMatchObject({
    options: [{ name, values: [{ label: firstLabel }, { label: secondLabel }] }],
  });
});

test("refuses two values that differ only in case", async () => {
  await renderEditor({ product: createShirt() });

  await fillField("Size choice 2", "m");
  await pressButton("Save");

  expect(await screen.findByText("This name is already used.")).toBeOnTheScreen();
});

test("sends only the combination whose stock was edited", async () => {
  const { api } = await renderEditor({ product: createShirt() });

  await fillField("Stock of XL · Black", "7");

  expect(await saveProduct(api, UPDATE_ROUTE)).toEqual({
    combinationStocks: [{ optionLabels: ["XL", "Black"], stock: 7 }],
  });
});

test("a renamed value moves its stock without overwriting it", async () => {
  const { api } = await renderEditor({ product: createShirt() });

  await fillField("Colour choice 1", "Navy");

  expect(await saveProduct(api, UPDATE_ROUTE)).toEqual({
    combinationRenames: [
      { optionLabels: ["M", "Navy"], previousLabels: ["M", "Black"] },
      { optionLabels: ["XL", "Navy"], previousLabels: ["XL", "Black"] },
    ],
    options: expect.any(Array),
  });
});

test("stock by option replaces the total", async () => {
  const { api } = await renderEditor({ product: createProduct({ stock: 9 }) });
  await pressButton("Size");

  setStockByOption(true);
  await fillField("Stock of M", "3");

  expect(await saveProduct(api, UPDATE_ROUTE)).toMatchObject({
    combinationStocks: [{ optionLabels: ["M"], stock: 3 }],
    stock: null,
  });
});

test("switching stock by option off stops tracking each combination", async () => {
  const { api } = await renderEditor({ product: createShirt() });

  setStockByOption(false);

  expect(await saveProduct(api, UPDATE_ROUTE)).toEqual({
    combinationStocks: [
      { optionLabels: ["M", "Black"], stock: null },
      { optionLabels: ["M", "White"], stock: null },
    ],
  });
});

test("names the cause of an invalid combination stock", async () => {
  await renderEditor({ product: createShirt() });

  await fillField("Stock of M · Black", "many");
  await pressButton("Save");

  expect(await screen.findByText("Use digits only.")).toBeOnTheScreen();
});
