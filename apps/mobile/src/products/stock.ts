import type { ProductResponse } from "../protocol";

export interface SoldItem {
  optionLabels: readonly string[];
  productId: string;
  qty: number;
}

export function countCombinations(options: { values: unknown[] }[]): number {
  return options.reduce((count, option) => count * option.values.length, 1);
}

export function isSameCombination(left: readonly string[], right: readonly string[]): boolean {
  return left.length === right.length && left.every((label, index) => label === right[index]);
}

export function getCombinationStock(
  product: Pick<ProductResponse, "combinationStocks">,
  optionLabels: readonly string[],
): number | null {
  const row = product.combinationStocks.find((candidate) =>
    isSameCombination(candidate.optionLabels, optionLabels),
  );
  return row?.stock ?? null;
}

/** The stock of one combination, else of the whole product. Null if neither is tracked. */
export function getAvailableStock(
  product: ProductResponse,
  optionLabels: readonly string[],
): number | null {
  return getCombinationStock(product, optionLabels) ?? product.stock;
}

/** The stock of all combinations together. Null if it is unknown. */
export function getTotalStock({
  combinationStocks,
  options,
  stock,
}: ProductResponse): number | null {
  if (stock !== null || combinationStocks.length === 0) {
    return stock;
  }
  // An oversold combination does not reduce what is left of the others.
  const total = combinationStocks.reduce((sum, row) => sum + Math.max(row.stock, 0), 0);
  // An untracked combination may still be available when the tracked ones have sold out.
  return total === 0 && combinationStocks.length < countCombinations(options) ? null : total;
}

export function reduceStock(
  product: ProductResponse,
  { optionLabels, qty }: SoldItem,
): ProductResponse {
  return {
    ...product,
    combinationStocks: product.combinationStocks.map((row) =>
      isSameCombination(row.optionLabels, optionLabels) ? { ...row, stock: row.stock - qty } : row,
    ),
    stock: product.stock === null ? null : product.stock - qty,
  };
}
