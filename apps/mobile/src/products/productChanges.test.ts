import { mergeCombinationStocks } from "./combinationStocks";
import { diffProductFields } from "./productChanges";
import { createShirt } from "./testing";

const shirt = createShirt();
const reversedOptions = [...shirt.options].reverse();
const reversedStocks = [
  { optionLabels: ["Black", "M"], stock: 3 },
  { optionLabels: ["White", "M"], stock: 5 },
];

test("reordered options keep their stock", () => {
  expect(mergeCombinationStocks(shirt, { options: reversedOptions })).toEqual(reversedStocks);
});

test("reordering the options sends no stock", () => {
  const edited = createShirt({ combinationStocks: reversedStocks, options: reversedOptions });

  expect(diffProductFields(shirt, edited, [])).toEqual({ options: reversedOptions });
});

test("a value renamed to a removed value's label keeps its own stock", () => {
  const combinationRenames = [{ optionLabels: ["M", "White"], previousLabels: ["M", "Black"] }];

  expect(mergeCombinationStocks(shirt, { combinationRenames })).toEqual([
    { optionLabels: ["M", "White"], stock: 3 },
  ]);
});
