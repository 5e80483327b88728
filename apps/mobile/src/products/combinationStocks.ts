import type {
  CombinationRename,
  CombinationStockChange,
  CombinationStockResponse,
  ProductOptionOutput,
  ProductResponse,
} from "../protocol";
import { getCombinationStock, isSameCombination } from "./stock";

type StockRows = Pick<ProductResponse, "combinationStocks">;
type StockedProduct = Pick<ProductResponse, "combinationStocks" | "options">;

interface CombinationChanges {
  combinationRenames?: CombinationRename[];
  combinationStocks?: CombinationStockChange[];
  options?: ProductOptionOutput[];
}

function isCombination(options: ProductOptionOutput[], optionLabels: string[]): boolean {
  return (
    options.length === optionLabels.length &&
    options.every(({ values }, index) => values.some(({ label }) => label === optionLabels[index]))
  );
}

/** Moves each label with its option if `options` is a permutation of `previousOptions`. */
function reorderLabels(
  optionLabels: string[],
  previousOptions: ProductOptionOutput[],
  options: ProductOptionOutput[],
): string[] {
  const previousNames = previousOptions.map(({ name }) => name);
  const labels = options.flatMap(({ name }) => optionLabels[previousNames.indexOf(name)] ?? []);
  return labels.length === optionLabels.length ? labels : optionLabels;
}

/** A renamed row replaces the row of a removed value that had the same label. */
function relabelRows(
  product: StockedProduct,
  options: ProductOptionOutput[],
  renames: CombinationRename[],
): CombinationStockResponse[] {
  const renamedRows = renames.flatMap(({ optionLabels, previousLabels }) => {
    const stock = getCombinationStock(product, previousLabels);
    return stock === null ? [] : [{ optionLabels, stock }];
  });
  const reorderedRows = product.combinationStocks
    .filter(
      (row) =>
        !renames.some((rename) => isSameCombination(rename.previousLabels, row.optionLabels)),
    )
    .map((row) => ({
      ...row,
      optionLabels: reorderLabels(row.optionLabels, product.options, options),
    }));
  const rows = [...reorderedRows, ...renamedRows];
  return [...new Map(rows.map((row) => [JSON.stringify(row.optionLabels), row])).values()];
}

/** Returns the rows that the server has after it applies the changes to `product`. */
export function mergeCombinationStocks(
  product: StockedProduct,
  {
    combinationRenames = [],
    combinationStocks: changes = [],
    options = product.options,
  }: CombinationChanges,
): CombinationStockResponse[] {
  const unchangedRows = relabelRows(product, options, combinationRenames).filter(
    ({ optionLabels }) =>
      isCombination(options, optionLabels) &&
      !changes.some((change) => isSameCombination(change.optionLabels, optionLabels)),
  );
  const changedRows = changes.flatMap(({ optionLabels, stock }) =>
    stock === null ? [] : [{ optionLabels, stock }],
  );
  return [...unchangedRows, ...changedRows];
}

export function diffCombinationStocks(
  original: StockRows,
  edited: StockRows,
): CombinationStockChange[] {
  const removedRows = original.combinationStocks.filter(
    ({ optionLabels }) => getCombinationStock(edited, optionLabels) === null,
  );
  return [
    ...removedRows.map(({ optionLabels }) => ({ optionLabels, stock: null })),
    ...edited.combinationStocks.filter(
      (row) => row.stock !== getCombinationStock(original, row.optionLabels),
    ),
  ];
}
