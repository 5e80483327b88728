import type { TFunction } from "i18next";
import { z } from "zod";

import { createAmountSchema, createNumberSchema, type Currency } from "../../money";
import { buildSearchKey, createTextSchema, normalizeInput } from "../../text";
import type { ProductFields } from "../productChanges";
import { countCombinations } from "../stock";
import { type Combination, listCombinations, MAX_COMBINATION_COUNT } from "./combinations";
import type { FormPhoto, ProductFormValues } from "./formValues";

export const MAX_PHOTO_COUNT = 8;
export const MAX_OPTION_COUNT = 5;
export const MAX_VALUE_COUNT = 30;
const MAX_NAME_LENGTH = 80;
const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_LABEL_LENGTH = 40;
const MAX_STOCK = 1_000_000;

export interface ProductSubmission {
  combinations: Combination[];
  fields: ProductFields;
  photos: FormPhoto[];
}

function createNameSchema(t: TFunction, maxLength: number) {
  return createTextSchema(t, maxLength, t("products.editor.nameRequired"));
}

function createDistinctCheck<Field extends string>(t: TFunction, field: Field) {
  return (items: Record<Field, string>[], context: z.RefinementCtx) => {
    const keys = items.map((item) => buildSearchKey(item[field]));
    keys.forEach((key, index) => {
      if (keys.indexOf(key) < index) {
        const message = t("products.options.duplicateName");
        context.addIssue({ code: "custom", message, path: [index, field] });
      }
    });
  };
}

function createOptionsSchema(t: TFunction, currency: Currency) {
  const value = z.object({
    key: z.string(),
    label: createNameSchema(t, MAX_LABEL_LENGTH),
    priceDelta: createAmountSchema(t, currency, { isOptional: true, isSigned: true }),
  });
  const option = z.object({
    name: createNameSchema(t, MAX_LABEL_LENGTH),
    values: z
      .array(value)
      .min(1, t("products.options.valuesRequired"))
      .superRefine(createDistinctCheck(t, "label")),
  });
  return z.array(option).superRefine(createDistinctCheck(t, "name"));
}

/** An empty field is untracked stock. */
function createStockSchema(t: TFunction) {
  return z
    .string()
    .transform((text) => normalizeInput(text) || null)
    .pipe(createNumberSchema(t, { max: MAX_STOCK, min: -MAX_STOCK }).nullable());
}

/** Validates only the field of the selected type. */
export function createDiscountSchema(t: TFunction, currency: Currency) {
  const percent = createNumberSchema(t, { decimalPlaces: 2, max: 100, min: 0 });
  const unused = z.string().transform(() => undefined);
  return z
    .discriminatedUnion("type", [
      z.object({ amount: unused, percent: unused, type: z.literal("none") }),
      z.object({ amount: unused, percent, type: z.literal("percent") }),
      z.object({
        amount: createAmountSchema(t, currency),
        percent: unused,
        type: z.literal("fixed"),
      }),
    ])
    .transform((discount) => ({
      discountType: discount.type,
      discountValue: String(discount.amount ?? discount.percent ?? 0),
    }));
}

export function createProductSchema(
  t: TFunction,
  currency: Currency,
): z.ZodType<ProductSubmission, ProductFormValues> {
  const stockSchema = createStockSchema(t);
  const formSchema = z.object({
    active: z.boolean(),
    combinationStocks: z.record(z.string(), z.string()),
    description: createTextSchema(t, MAX_DESCRIPTION_LENGTH),
    discount: createDiscountSchema(t, currency),
    hasCombinationStock: z.boolean(),
    name: createNameSchema(t, MAX_NAME_LENGTH),
    options: createOptionsSchema(t, currency),
    photos: z.array(z.custom<FormPhoto>()),
    price: createAmountSchema(t, currency),
    stock: stockSchema,
  });

  /** Ignores the text of removed combinations, whose fields the seller can no longer correct. */
  function parseCombinationStocks(values: z.output<typeof formSchema>, context: z.RefinementCtx) {
    const total = countCombinations(values.options);
    if (total > MAX_COMBINATION_COUNT) {
      const message = t("products.stock.tooManyCombinations", {
        max: MAX_COMBINATION_COUNT,
        total,
      });
      context.addIssue({ code: "custom", message, path: ["hasCombinationStock"] });
    }
    return listCombinations(values.options).flatMap(({ key, labels }) => {
      const { data: stock, error } = stockSchema.safeParse(values.combinationStocks[key] ?? "");
      error?.issues.forEach(({ message }) =>
        context.addIssue({ code: "custom", message, path: ["combinationStocks", key] }),
      );
      return typeof stock === "number" ? [{ optionLabels: labels, stock }] : [];
    });
  }

  return formSchema.transform((values, context) => {
    const { active, description, discount, name, options, photos, price, stock } = values;
    const fields = {
      ...discount,
      active,
      combinationStocks: values.hasCombinationStock ? parseCombinationStocks(values, context) : [],
      description,
      name,
      options: options.map((option) => ({
        name: option.name,
        values: option.values.map(({ label, priceDelta }) => ({ label, priceDelta })),
      })),
      photoIds: photos.map((photo) => photo.id),
      price,
      stock,
    };
    return { combinations: listCombinations(options), fields, photos };
  });
}
