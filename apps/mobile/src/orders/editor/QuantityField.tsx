import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FormTextField, IconButton, spacing } from "../../design";
import { MAX_QUANTITY, type OrderFormValues } from "./orderSchema";

interface QuantityFieldProps {
  index: number;
  onStep: (step: 1 | -1) => void;
  productName: string;
  qty: number;
}

export function QuantityField({ index, onStep, productName: name, qty }: QuantityFieldProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<OrderFormValues>();
  return (
    <FormTextField
      containerStyle={styles.field}
      control={control}
      keyboardType="number-pad"
      hint={t("orders.editor.quantityHint")}
      isLabelHidden
      label={t("orders.editor.quantity", { name })}
      leading={
        <IconButton
          disabled={qty <= 1}
          icon={Minus}
          label={t("orders.editor.decreaseQuantity", { name })}
          onPress={() => onStep(-1)}
          style={styles.decreaseButton}
        />
      }
      name={`lines.${index}.qty`}
      selectTextOnFocus
      style={styles.input}
      trailing={
        <IconButton
          disabled={qty >= MAX_QUANTITY}
          icon={Plus}
          label={t("orders.editor.increaseQuantity", { name })}
          onPress={() => onStep(1)}
          style={styles.increaseButton}
        />
      }
    />
  );
}

// The negative margins cancel the text field's padding and gap.
const styles = StyleSheet.create({
  decreaseButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  field: { width: 148 },
  increaseButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  input: { textAlign: "center" },
});
