import { getAvailableStock, getTotalStock } from "./stock";
import { createShirt } from "./testing";

test("the total sums the tracked combinations", () => {
  expect(getTotalStock(createShirt())).toBe(8);
});

test("the total is unknown when only untracked combinations are left", () => {
  const shirt = createShirt({ combinationStocks: [{ optionLabels: ["M", "Black"], stock: 0 }] });

  expect(getTotalStock(shirt)).toBeNull();
});

test.each([
  [["M", "Black"], 3],
  [["XL", "Black"], 20],
])("the available stock of %j is %i", (labels, expected) => {
  expect(getAvailableStock(createShirt({ stock: 20 }), labels)).toBe(expected);
});
