import Big from "big.js";

import type {
  CombinationStockChange,
  CombinationStockResponse,
  ProductOptionOutput,
  ProductResponse,
} from "../protocol";
import { getCombinationStock, isSameCombination } from "./stock";

/** The fields of a product that the seller edits. */
export type ProductFields = Pick<
  ProductResponse,
  | "active"
  | "combinationStocks"
  | "description"
  | "discountType"
  | "discountValue"
  | "name"
  | "options"
  | "photoIds"
  | "price"
  | "stock"
>;

/** The body of a product write. Omitted fields and omitted combinations keep their value. */
export type ProductChanges = Partial<Omit<ProductFields, "combinationStocks">> & {
  combinationStocks?: CombinationStockChange[];
};

function serializeOptions(options: ProductOptionOutput[]): string {
  return JSON.stringify(
    options.map(({ name, values }) => [
      name,
      values.map((value) => [value.label, Big(value.priceDelta)]),
    ]),
  );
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

/** Returns the rows that the server keeps when the options of `product` become `options`. */
function listRetainedStocks(
  product: ProductFields,
  options: ProductOptionOutput[],
): CombinationStockResponse[] {
  return product.combinationStocks
    .map(({ optionLabels, stock }) => ({
      optionLabels: reorderLabels(optionLabels, product.options, options),
      stock,
    }))
    .filter(({ optionLabels }) => isCombination(options, optionLabels));
}

function diffCombinationStocks(
  original: ProductFields,
  edited: ProductFields,
): CombinationStockChange[] {
  const retained = { combinationStocks: listRetainedStocks(original, edited.options) };
  const removedRows = retained.combinationStocks.filter(
    ({ optionLabels }) => getCombinationStock(edited, optionLabels) === null,
  );
  return [
    ...removedRows.map(({ optionLabels }) => ({ optionLabels, stock: null })),
    ...edited.combinationStocks.filter(
      (row) => row.stock !== getCombinationStock(retained, row.optionLabels),
    ),
  ];
}

/** Returns only what the seller changed, so a write cannot restore stock that a sale has reduced. */
export function diffProductFields(original: ProductFields, edited: ProductFields): ProductChanges {
  const {
    active,
    description,
    discountType,
    discountValue,
    name,
    options,
    photoIds,
    price,
    stock,
  } = edited;
  const combinationStocks = diffCombinationStocks(original, edited);
  // The type gives the value its unit, so they are sent together.
  const hasNewDiscount =
    discountType !== original.discountType || !Big(discountValue).eq(original.discountValue);
  return {
    ...(active !== original.active && { active }),
    ...(combinationStocks.length > 0 && { combinationStocks }),
    ...(description !== original.description && { description }),
    ...(hasNewDiscount && { discountType, discountValue }),
    ...(name !== original.name && { name }),
    ...(serializeOptions(options) !== serializeOptions(original.options) && { options }),
    ...(photoIds.join() !== original.photoIds.join() && { photoIds }),
    ...(!Big(price).eq(original.price) && { price }),
    ...(stock !== original.stock && { stock }),
  };
}

/** Returns the rows that the server has after it applies `changes` to `product`. */
export function mergeCombinationStocks(
  product: ProductFields,
  { combinationStocks: changes = [], options = product.options }: ProductChanges,
): CombinationStockResponse[] {
  const unchangedRows = listRetainedStocks(product, options).filter(
    ({ optionLabels }) =>
      !changes.some((change) => isSameCombination(change.optionLabels, optionLabels)),
  );
  const changedRows = changes.flatMap(({ optionLabels, stock }) =>
    stock === null ? [] : [{ optionLabels, stock }],
  );
  return [...unchangedRows, ...changedRows];
}
