import { parseNumber } from "../../money";
import { listCombinations, removeOptionFromKey } from "./combinations";
import type { ProductFormValues } from "./formValues";

type StockValues = Pick<ProductFormValues, "combinationStocks" | "hasCombinationStock" | "stock">;

/** The combinations whose stock field is shown and holds a number. */
export function listStockCounts(values: ProductFormValues): { count: number; key: string }[] {
  const combinations = values.hasCombinationStock ? listCombinations(values.options) : [];
  return combinations.flatMap(({ key }) => {
    const count = parseNumber(values.combinationStocks[key] ?? "");
    return count === null ? [] : [{ count, key }];
  });
}

/** Sums the counts of the combinations that differ only in the option at `optionIndex`. */
export function mergeStockCounts(values: ProductFormValues, optionIndex: number): StockValues {
  const sums: Record<string, string> = {};
  for (const { count, key } of listStockCounts(values)) {
    const mergedKey = removeOptionFromKey(key, optionIndex);
    sums[mergedKey] = String(Number(sums[mergedKey] ?? 0) + count);
  }
  if (values.options.length > 1) {
    return { combinationStocks: sums, hasCombinationStock: true, stock: values.stock };
  }
  const [total = ""] = Object.values(sums);
  return { combinationStocks: {}, hasCombinationStock: false, stock: values.stock || total };
}
