import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "../../testing";
import { addProduct, renderOrderScreen } from "../testing";
import { OrderEditor } from "./OrderEditor";

const getTotal = () => screen.getByTestId("order-total");

async function addBlackShirt() {
  await addProduct("Shirt");
  await pressControl("radio", "M");
  await pressControl("radio", "Black");
  await pressButton("Add to order");
}

test("a new line has the discounted catalogue price", async () => {
  await renderOrderScreen(OrderEditor);

  await addProduct("Silk scarf");

  expect(screen.getByLabelText("Price of Silk scarf")).toHaveDisplayValue("10.80");
});

test("adding a product again increases its quantity", async () => {
  await renderOrderScreen(OrderEditor);
  await addProduct("Silk scarf");

  await addProduct("Silk scarf");

  expect(screen.getByLabelText("Quantity of Silk scarf")).toHaveDisplayValue("2");
});

test("the total follows a bargained price in Khmer digits", async () => {
  await renderOrderScreen(OrderEditor);
  await addProduct("Silk scarf");
  await pressButton("One more Silk scarf");

  await fillField("Price of Silk scarf", "៩,៥០");

  expect(getTotal()).toHaveTextContent("Total$19.00");
});

test("the total shows both currencies when the shop has a rate", async () => {
  await renderOrderScreen(OrderEditor, { shop: { exchangeRate: "4100" } });

  await addProduct("Silk scarf");

  expect(getTotal()).toHaveTextContent("Total44,300៛$10.80");
});

test("removing a line keeps the others", async () => {
  await renderOrderScreen(OrderEditor);
  await addProduct("Silk scarf");
  await addBlackShirt();

  await pressButton("Remove Silk scarf");

  expect(getTotal()).toHaveTextContent("Total$10.00");
});

test("a product cannot be added until every option has a value", async () => {
  await renderOrderScreen(OrderEditor);
  await addProduct("Shirt");

  await pressControl("radio", "M");

  expect(screen.getByRole("button", { name: "Add to order" })).toBeDisabled();
});

test("warns when the quantity exceeds the combination's stock", async () => {
  await renderOrderScreen(OrderEditor);
  await addBlackShirt();

  await fillField("Quantity of Shirt", "4");

  expect(screen.getByText("Only 3 in stock")).toBeOnTheScreen();
});

test("an option with a price delta reprices the line", async () => {
  await renderOrderScreen(OrderEditor);
  await addBlackShirt();

  await pressButton("M, Black");
  await pressControl("radio", "XL +$2.00");
  await pressButton("Done");

  expect(getTotal()).toHaveTextContent("Total$12.00");
});

test("an option of the same price keeps the bargained price", async () => {
  await renderOrderScreen(OrderEditor);
  await addBlackShirt();
  await fillField("Price of Shirt", "8");

  await pressButton("M, Black");
  await pressControl("radio", "White");
  await pressButton("Done");

  expect(getTotal()).toHaveTextContent("Total$8.00");
});
