import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { useFieldArray, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Chip,
  ChipBar,
  Column,
  FormTextField,
  IconButton,
  Panel,
  Row,
  spacing,
  Text,
  TOUCH_TARGET_SIZE,
} from "../../design";
import { FormAmountField } from "../../money";
import { createOptionValue, type ProductFormValues } from "./formValues";
import { listSuggestedLabels } from "./optionPresets";
import { MAX_VALUE_COUNT } from "./productSchema";

interface OptionPanelProps {
  onRemove: () => void;
  optionIndex: number;
}

export function OptionPanel({ onRemove, optionIndex }: OptionPanelProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<ProductFormValues>();
  const path = `options.${optionIndex}` as const;
  const { append, fields, remove } = useFieldArray({ control, name: `${path}.values` });
  const option = useWatch({ control, name: path });
  const { name } = option;

  function renderValueRow(fieldId: string, index: number) {
    const label = option.values[index]?.label ?? "";
    return (
      <Row align="flex-start" key={fieldId}>
        <FormTextField
          containerStyle={styles.column}
          control={control}
          isLabelHidden
          label={t("products.options.valueNumber", { name, number: index + 1 })}
          name={`${path}.values.${index}.label`}
        />
        <FormAmountField
          containerStyle={styles.column}
          control={control}
          isLabelHidden
          isSigned
          label={t("products.options.priceDeltaOf", { label })}
          name={`${path}.values.${index}.priceDelta`}
          placeholder="0"
        />
        <IconButton
          color="textMuted"
          icon={X}
          label={t("products.options.removeValue", { label })}
          onPress={() => remove(index)}
          style={styles.rowButton}
        />
      </Row>
    );
  }

  return (
    <Panel>
      <Column gap="xs">
        <Text variant="label">{t("products.options.name")}</Text>
        <Row align="flex-start">
          <FormTextField
            containerStyle={styles.column}
            control={control}
            isLabelHidden
            label={t("products.options.name")}
            name={`${path}.name`}
            placeholder={t("products.options.namePlaceholder")}
          />
          <IconButton
            color="textMuted"
            icon={Trash}
            label={t("products.options.remove", { name })}
            onPress={onRemove}
            style={styles.rowButton}
          />
        </Row>
      </Column>
      <Column gap="sm">
        <Row style={styles.columnLabels}>
          <Text color="textMuted" style={styles.column} variant="caption">
            {t("products.options.value")}
          </Text>
          <Text color="textMuted" style={styles.column} variant="caption">
            {t("products.options.priceDelta")}
          </Text>
        </Row>
        {fields.map((field, index) => renderValueRow(field.id, index))}
        {fields.length === 0 && (
          <Text color="danger" variant="caption">
            {t("products.options.valuesRequired")}
          </Text>
        )}
        {fields.length < MAX_VALUE_COUNT && (
          <Column style={styles.suggestions}>
            <ChipBar>
              <Chip
                icon={Plus}
                label={t("products.options.addValue")}
                onPress={() => append(createOptionValue())}
              />
              {listSuggestedLabels(t, option).map((label) => (
                <Chip
                  icon={Plus}
                  key={label}
                  label={label}
                  onPress={() => append(createOptionValue(label), { shouldFocus: false })}
                />
              ))}
            </ChipBar>
          </Column>
        )}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  columnLabels: { marginRight: TOUCH_TARGET_SIZE - spacing.md },
  rowButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  suggestions: { marginBottom: -spacing.sm, marginHorizontal: -spacing.lg },
});
