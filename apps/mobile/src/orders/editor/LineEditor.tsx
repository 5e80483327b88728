import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip, Column, IconButton, Row, spacing, Text } from "../../design";
import { calculateLineTotal, formatAmount, FormAmountField } from "../../money";
import { getAvailableStock, StockLabel } from "../../products";
import type { ProductResponse } from "../../protocol";
import { useShop } from "../../state";
import { parseLine } from "./formValues";
import type { OrderFormValues } from "./orderSchema";
import { QuantityField } from "./QuantityField";

interface LineEditorProps {
  index: number;
  onChangeOptions: (product: ProductResponse) => void;
  onRemove: () => void;
  onStep: (step: 1 | -1) => void;
  /** Undefined once the product is deleted. */
  product: ProductResponse | undefined;
}

export function LineEditor({ index, onChangeOptions, onRemove, onStep, product }: LineEditorProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const { control } = useFormContext<OrderFormValues>();
  const values = useWatch({ control, name: `lines.${index}` });
  const { name, optionLabels } = values;
  const line = parseLine(values, currency);
  const stock = product ? getAvailableStock(product, optionLabels) : null;
  return (
    <Column gap="xs">
      <Row>
        <Column flex={1}>
          <Text variant="title">{name}</Text>
          {stock !== null && stock > 0 && stock < line.qty ? (
            <Text color="warning" variant="caption" weight="semibold">
              {t("orders.stock.insufficient", { stock })}
            </Text>
          ) : (
            <StockLabel stock={stock} />
          )}
        </Column>
        <Text variant="title">{formatAmount(calculateLineTotal(line, currency), currency)}</Text>
        <IconButton
          color="textMuted"
          icon={X}
          label={t("orders.editor.removeLine", { name })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </Row>
      {optionLabels.length > 0 && (
        <Row>
          <Chip
            accessibilityHint={t("orders.editor.changeOptions", { name })}
            disabled={!product}
            label={optionLabels.join(", ")}
            onPress={() => product && onChangeOptions(product)}
            trailingIcon={ChevronDown}
          />
        </Row>
      )}
      <Row align="flex-start" gap="md">
        <QuantityField index={index} onStep={onStep} productName={name} qty={line.qty} />
        <FormAmountField
          containerStyle={styles.priceField}
          control={control}
          hint={t("orders.editor.unitPriceHint")}
          isLabelHidden
          label={t("orders.editor.unitPrice", { name })}
          name={`lines.${index}.unitPrice`}
          selectTextOnFocus
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  priceField: { flex: 1 },
  removeButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
