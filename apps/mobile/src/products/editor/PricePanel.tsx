import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField, Panel, SegmentedControl, Text } from "../../design";
import { DISCOUNT_TYPES, FormAmountField } from "../../money";
import { FinalPricePreview } from "./FinalPricePreview";
import type { ProductFormValues } from "./formValues";

export function PricePanel() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProductFormValues>();
  const discountType = useController({ control, name: "discount.type" }).field;
  return (
    <Panel>
      <FormAmountField control={control} label={t("products.pricing.price")} name="price" />
      <SegmentedControl
        label={t("products.pricing.discount")}
        onChange={discountType.onChange}
        options={DISCOUNT_TYPES.map((value) => ({ label: t(`products.pricing.${value}`), value }))}
        value={discountType.value}
      />
      {discountType.value === "percent" && (
        <FormTextField
          control={control}
          keyboardType="decimal-pad"
          label={t("products.pricing.percentOff")}
          name="discount.percent"
          trailing={<Text color="textMuted">%</Text>}
        />
      )}
      {discountType.value === "fixed" && (
        <FormAmountField
          control={control}
          label={t("products.pricing.amountOff")}
          name="discount.amount"
        />
      )}
      <FinalPricePreview />
    </Panel>
  );
}
