import { memo } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Row, Text, TextField } from "../../design";
import type { ProductFormValues } from "./formValues";

interface CombinationStockFieldProps {
  combinationKey: string;
  control: Control<ProductFormValues>;
  label: string;
}

export const CombinationStockField = memo(function CombinationStockFieldView({
  combinationKey,
  control,
  label,
}: CombinationStockFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    defaultValue: "",
    name: `combinationStocks.${combinationKey}`,
  });
  return (
    <Row gap="md">
      <Text style={styles.column}>{label}</Text>
      <TextField
        containerStyle={styles.column}
        error={fieldState.error?.message}
        isLabelHidden
        keyboardType="number-pad"
        label={t("products.stock.combination", { labels: label })}
        onBlur={field.onBlur}
        onChangeText={field.onChange}
        placeholder={t("products.stock.untracked")}
        ref={field.ref}
        value={field.value}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  column: { flex: 1 },
});
