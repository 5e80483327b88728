import { formatProductCaption } from "./formatProductCaption";
import { createProduct, createShirt } from "./testing";

test("gives the discounted price in both currencies", () => {
  const product = createProduct({ discountType: "percent", discountValue: "10" });

  expect(formatProductCaption(product, { currency: "USD", exchangeRate: "4100" })).toBe(
    "Silk scarf\n$10.80 (44,300៛)",
  );
});

test("lists the options with their extra prices", () => {
  expect(formatProductCaption(createShirt(), { currency: "USD", exchangeRate: null })).toBe(
    "Shirt\n$10.00\nSize: M, XL (+$2.00)\nColour: Black, White",
  );
});
