import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip, FormTextField, Panel } from "../../design";
import { PAYMENT_METHODS } from "../order";
import { ChipGroup } from "./ChipGroup";
import type { OrderFormValues } from "./orderSchema";

export function PaymentPanel() {
  const { t } = useTranslation();
  const { control } = useFormContext<OrderFormValues>();
  const { field } = useController({ control, name: "paymentMethod" });
  return (
    <Panel title={t("orders.payment")}>
      <ChipGroup label={t("orders.payment")}>
        {PAYMENT_METHODS.map((method) => (
          <Chip
            isSelected={method === field.value}
            key={method}
            label={t(`orders.paymentMethods.${method}`)}
            onPress={() => field.onChange(method)}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        hint={t("orders.editor.noteHint")}
        label={t("orders.note")}
        multiline
        name="note"
      />
    </Panel>
  );
}
