import Big from "big.js";
import { v4 as createUuid } from "uuid";

import { type Currency, formatAmountInput } from "../../money";
import type { LocalFile } from "../../native";
import type { ProductResponse } from "../../protocol";
import { getCombinationStock } from "../stock";
import { listCombinations } from "./combinations";

export interface FormPhoto {
  /** The temporary file of a photo that was picked in this editor. */
  file?: LocalFile;
  id: string;
  uri: string;
}

export interface FormOptionValue {
  /** Identifies the option value while its label is edited, so that it keeps its stock. */
  key: string;
  label: string;
  priceDelta: string;
}

export interface FormOption {
  name: string;
  values: FormOptionValue[];
}

/** The editor's fields, with numbers as the seller typed them. */
export interface ProductFormValues {
  active: boolean;
  /** By `Combination.key`. */
  combinationStocks: Record<string, string>;
  description: string;
  discount: { amount: string; percent: string; type: ProductResponse["discountType"] };
  hasCombinationStock: boolean;
  name: string;
  options: FormOption[];
  photos: FormPhoto[];
  price: string;
  stock: string;
}

export const EMPTY_FORM_VALUES: ProductFormValues = {
  active: true,
  combinationStocks: {},
  description: "",
  discount: { amount: "", percent: "", type: "none" },
  hasCombinationStock: false,
  name: "",
  options: [],
  photos: [],
  price: "",
  stock: "",
};

export function createOptionValue(label = "", priceDelta = ""): FormOptionValue {
  return { key: createUuid(), label, priceDelta };
}

export function buildFormValues(product: ProductResponse, currency: Currency): ProductFormValues {
  const { discountType, discountValue } = product;
  const options = product.options.map(({ name, values }) => ({
    name,
    values: values.map(({ label, priceDelta }) =>
      createOptionValue(
        label,
        Big(priceDelta).eq(0) ? "" : formatAmountInput(priceDelta, currency),
      ),
    ),
  }));
  return {
    active: product.active,
    combinationStocks: Object.fromEntries(
      listCombinations(options).map(({ key, labels }) => [
        key,
        String(getCombinationStock(product, labels) ?? ""),
      ]),
    ),
    description: product.description,
    discount: {
      amount: discountType === "fixed" ? formatAmountInput(discountValue, currency) : "",
      percent: discountType === "percent" ? Big(discountValue).round(2).toFixed() : "",
      type: discountType,
    },
    hasCombinationStock: product.combinationStocks.length > 0,
    name: product.name,
    options,
    photos: product.photoIds.map((id, index) => ({ id, uri: product.thumbnailUrls[index] ?? "" })),
    price: formatAmountInput(product.price, currency),
    stock: String(product.stock ?? ""),
  };
}

/** A copy is another item, so it starts without the original's counts. */
export function clearStock(values: ProductFormValues): ProductFormValues {
  const keys = Object.keys(values.combinationStocks);
  return {
    ...values,
    combinationStocks: Object.fromEntries(keys.map((key) => [key, ""])),
    stock: "",
  };
}
