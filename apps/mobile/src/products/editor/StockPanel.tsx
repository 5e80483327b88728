import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner, FormTextField, Panel, SwitchRow, Text } from "../../design";
import { countCombinations } from "../stock";
import { listCombinations, MAX_COMBINATION_COUNT } from "./combinations";
import { CombinationStockField } from "./CombinationStockField";
import type { ProductFormValues } from "./formValues";

export function StockPanel() {
  const { t } = useTranslation();
  const { control, formState, setValue } = useFormContext<ProductFormValues>();
  const [options, stock] = useWatch({ control, name: ["options", "stock"] });
  const hasCombinationStock = useController({ control, name: "hasCombinationStock" }).field;
  const isByCombination = hasCombinationStock.value && options.length > 0;
  const total = countCombinations(options);

  // A total beside the counts per combination would have to be restocked separately.
  function changeStockMode(isOn: boolean) {
    hasCombinationStock.onChange(isOn);
    setValue("stock", isOn ? "" : (formState.defaultValues?.stock ?? ""), { shouldDirty: true });
  }

  return (
    <Panel>
      {options.length > 0 && (
        <SwitchRow
          description={t("products.stock.byCombinationHint")}
          label={t("products.stock.byCombination")}
          onValueChange={changeStockMode}
          value={hasCombinationStock.value}
        />
      )}
      {(!isByCombination || stock !== "") && (
        <FormTextField
          control={control}
          keyboardType="number-pad"
          label={t("products.stock.label")}
          name="stock"
          placeholder={t("products.stock.untracked")}
        />
      )}
      {isByCombination &&
        listCombinations(options).map(({ key, labels }) => (
          <CombinationStockField
            combinationKey={key}
            control={control}
            key={key}
            label={labels.join(" · ")}
          />
        ))}
      {isByCombination && total > MAX_COMBINATION_COUNT && (
        <Banner
          isRounded
          message={t("products.stock.tooManyCombinations", { max: MAX_COMBINATION_COUNT, total })}
          tone="danger"
        />
      )}
      <Text color="textMuted" variant="caption">
        {t("products.stock.hint")}
      </Text>
    </Panel>
  );
}
