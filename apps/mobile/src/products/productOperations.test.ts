import { createI18n } from "../i18n";
import { buildUpdateOperation } from "./productOperations";
import { createProduct } from "./testing";

const { t } = createI18n("en");

test.each([
  [{ stock: 5 }, true],
  [{ combinationStocks: [{ optionLabels: ["M"], stock: 5 }] }, true],
  [{ price: "9" }, false],
])("the edit %j makes later sales wait: %s", (changes, expected) => {
  expect(buildUpdateOperation(t, createProduct(), changes).blocksDependants).toBe(expected);
});
