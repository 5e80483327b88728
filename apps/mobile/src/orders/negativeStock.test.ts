import { createProduct, createShirt } from "../products/testing";
import { listNegativeStocks } from "./negativeStock";
import { createLine } from "./testing";

test("reports nothing when the last item is sold", () => {
  expect(listNegativeStocks([createLine({ qty: 2 })], [createProduct({ stock: 2 })])).toEqual([]);
});

test("reports nothing for untracked stock", () => {
  expect(listNegativeStocks([createLine()], [createProduct({ stock: null })])).toEqual([]);
});

test("adds up the lines of one product", () => {
  const lines = [createLine({ qty: 2 }), createLine({ qty: 2 })];

  expect(listNegativeStocks(lines, [createProduct({ stock: 3 })])).toMatchObject([{ stock: -1 }]);
});

test("reports an oversold combination", () => {
  const line = createLine({ optionLabels: ["M", "Black"], productId: "shirt-1", qty: 5 });

  expect(listNegativeStocks([line], [createShirt()])).toEqual([
    { name: "Shirt", optionLabels: ["M", "Black"], productId: "shirt-1", stock: -2 },
  ]);
});
