import Big from "big.js";

import type {
  CombinationRename,
  CombinationStockChange,
  ProductOptionOutput,
  ProductResponse,
} from "../protocol";
import { diffCombinationStocks, mergeCombinationStocks } from "./combinationStocks";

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
  combinationRenames?: CombinationRename[];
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

/** Returns only what the seller changed, so a write cannot restore stock that a sale has reduced. */
export function diffProductFields(
  original: ProductFields,
  edited: ProductFields,
  combinationRenames: CombinationRename[],
): ProductChanges {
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
  const retainedRows = mergeCombinationStocks(original, { combinationRenames, options });
  const combinationStocks = diffCombinationStocks({ combinationStocks: retainedRows }, edited);
  // The type gives the value its unit, so they are sent together.
  const hasNewDiscount =
    discountType !== original.discountType || !Big(discountValue).eq(original.discountValue);
  return {
    ...(active !== original.active && { active }),
    ...(combinationRenames.length > 0 && { combinationRenames }),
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
