import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../design";

/** The `phone` and `address` fields of the enclosing form. */
export function ContactFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<{ address: string; phone: string }>();
  return (
    <>
      <FormTextField
        autoComplete="off"
        control={control}
        keyboardType="phone-pad"
        label={t("delivery.phone")}
        name="phone"
      />
      <FormTextField
        autoComplete="off"
        control={control}
        label={t("delivery.address")}
        multiline
        name="address"
        placeholder={t("delivery.addressPlaceholder")}
      />
    </>
  );
}
