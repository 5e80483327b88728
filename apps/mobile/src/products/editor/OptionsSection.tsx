import Plus from "lucide-react-native/icons/plus";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip, Column, Panel, Row, Text } from "../../design";
import { createOptionValue, type ProductFormValues } from "./formValues";
import { OptionPanel } from "./OptionPanel";
import { buildPresetOption, listOptionPresets } from "./optionPresets";
import { MAX_OPTION_COUNT } from "./productSchema";
import { useOptionFields } from "./useOptionFields";

export function OptionsSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProductFormValues>();
  const { addOption, fields, removeOption } = useOptionFields();
  const names = useWatch({
    compute: (options) => options.map(({ name }) => name),
    control,
    name: "options",
  });
  const presets = listOptionPresets(t).filter((preset) => !names.includes(preset.name));
  return (
    <>
      {fields.map((field, index) => (
        <OptionPanel key={field.id} onRemove={() => removeOption(index)} optionIndex={index} />
      ))}
      {fields.length < MAX_OPTION_COUNT && (
        <Panel>
          <Column>
            <Text role="heading" variant="label">
              {t("products.options.add")}
            </Text>
            {fields.length === 0 && (
              <Text color="textMuted" variant="caption">
                {t("products.options.hint")}
              </Text>
            )}
            <Row wrap>
              {presets.map((preset) => (
                <Chip
                  icon={Plus}
                  key={preset.name}
                  label={preset.name}
                  onPress={() => addOption(buildPresetOption(preset), { shouldFocus: false })}
                />
              ))}
              <Chip
                icon={Plus}
                label={t("products.options.custom")}
                onPress={() => addOption({ name: "", values: [createOptionValue()] })}
              />
            </Row>
          </Column>
        </Panel>
      )}
    </>
  );
}
