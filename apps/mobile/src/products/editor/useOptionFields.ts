import { type FieldArrayMethodProps, useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../../state";
import type { FormOption, ProductFormValues } from "./formValues";
import { listStockCounts, mergeStockCounts } from "./stockCounts";

/** Adding or removing an option replaces every combination, so both ask first if any is counted. */
export function useOptionFields() {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { control, getValues, setValue } = useFormContext<ProductFormValues>();
  const { append, fields, remove } = useFieldArray({ control, name: "options" });
  const hasStockCounts = () => listStockCounts(getValues()).length > 0;

  function confirmAddition(): Promise<boolean> {
    return confirmAction({
      confirmLabel: t("common.continue"),
      message: t("products.stock.clearMessage"),
      title: t("products.stock.clearTitle"),
    });
  }

  function confirmRemoval(name: string): Promise<boolean> {
    return confirmAction({
      confirmLabel: t("common.remove"),
      message: t("products.stock.mergeMessage"),
      title: t("products.stock.mergeTitle", { name }),
    });
  }

  async function addOption(option: FormOption, focusOptions?: FieldArrayMethodProps) {
    if (!hasStockCounts() || (await confirmAddition())) {
      append(option, focusOptions);
    }
  }

  async function removeOption(index: number) {
    if (!hasStockCounts()) {
      remove(index);
    } else if (await confirmRemoval(getValues(`options.${index}.name`))) {
      const merged = mergeStockCounts(getValues(), index);
      setValue("combinationStocks", merged.combinationStocks);
      setValue("hasCombinationStock", merged.hasCombinationStock);
      setValue("stock", merged.stock);
      remove(index);
    }
  }

  return { addOption, fields, removeOption };
}
