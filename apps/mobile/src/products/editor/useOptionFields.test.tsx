import { screen } from "@testing-library/react-native";

import { createFakeDialogs, pressButton } from "../../testing";
import { createShirt } from "../testing";
import { renderEditor, saveProduct, UPDATE_ROUTE } from "./testing";

test.each(["Other", "Remove option Colour"])(
  "'%s' keeps the stock counts unless it is confirmed",
  async (label) => {
    const services = { dialogs: createFakeDialogs({ isConfirmed: false }) };
    await renderEditor({ product: createShirt(), services });

    await pressButton(label);

    expect(screen.getByLabelText("Stock of M · Black")).toHaveDisplayValue("3");
  },
);

test("adding an option asks nothing when no combination is counted", async () => {
  const { services } = await renderEditor({ product: createShirt({ combinationStocks: [] }) });

  await pressButton("Other");

  expect(services.dialogs.confirmations).toEqual([]);
});

test("removing an option sums the stock of its values", async () => {
  const { api } = await renderEditor({ product: createShirt() });

  await pressButton("Remove option Colour");

  expect(await saveProduct(api, UPDATE_ROUTE)).toMatchObject({
    combinationStocks: [{ optionLabels: ["M"], stock: 8 }],
  });
});

test("removing the last option turns the counts into the product's stock", async () => {
  const { api } = await renderEditor({ product: createShirt() });
  await pressButton("Remove option Size");

  await pressButton("Remove option Colour");

  expect(await saveProduct(api, UPDATE_ROUTE)).toEqual({ options: [], stock: 8 });
});
