import { useFieldArray, useFormContext } from "react-hook-form";

import { calculateUnitPrice, formatAmountInput } from "../../money";
import type { ProductResponse } from "../../protocol";
import { useShop } from "../../state";
import { parseLine } from "./formValues";
import { MAX_QUANTITY, type OrderFormValues } from "./orderSchema";

export function useLines() {
  const { currency } = useShop();
  const { control, getValues, setValue } = useFormContext<OrderFormValues>();
  const { append, fields, remove, update } = useFieldArray({ control, name: "lines" });

  function formatCataloguePrice(product: ProductResponse, optionLabels: string[]): string {
    return formatAmountInput(calculateUnitPrice(product, currency, optionLabels), currency);
  }

  /** Adds one to the line that has the same product and options, if there is one. */
  function addLine(product: ProductResponse, optionLabels: string[]): void {
    const index = getValues("lines").findIndex(
      (line) =>
        line.productId === product.id &&
        JSON.stringify(line.optionLabels) === JSON.stringify(optionLabels),
    );
    if (index >= 0) {
      stepQuantity(index, 1);
      return;
    }
    const unitPrice = formatCataloguePrice(product, optionLabels);
    append(
      { name: product.name, optionLabels, productId: product.id, qty: "1", unitPrice },
      { shouldFocus: false },
    );
  }

  function stepQuantity(index: number, step: 1 | -1): void {
    const { qty } = parseLine(getValues(`lines.${index}`), currency);
    const nextQty = Math.min(Math.max(qty + step, 1), MAX_QUANTITY);
    setValue(`lines.${index}.qty`, String(nextQty), { shouldDirty: true, shouldValidate: true });
  }

  /** A bargained price is kept unless the new options have a different catalogue price. */
  function changeOptions(index: number, product: ProductResponse, optionLabels: string[]): void {
    const line = getValues(`lines.${index}`);
    const cataloguePrice = formatCataloguePrice(product, optionLabels);
    const isSamePrice = cataloguePrice === formatCataloguePrice(product, line.optionLabels);
    update(index, {
      ...line,
      optionLabels,
      unitPrice: isSamePrice ? line.unitPrice : cataloguePrice,
    });
  }

  return { addLine, changeOptions, fields, removeLine: remove, stepQuantity };
}
