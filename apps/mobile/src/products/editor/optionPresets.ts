import type { TFunction } from "i18next";

import { createOptionValue, type FormOption } from "./formValues";

const SUGGESTED_COLORS = ["red", "blue", "pink", "green", "yellow", "brown", "grey"] as const;

interface OptionPreset {
  /** Offered as suggestions once the option has been added. */
  suggestedLabels: string[];
  labels: string[];
  name: string;
}

export function listOptionPresets(t: TFunction): OptionPreset[] {
  return [
    {
      suggestedLabels: ["XS", "2XL", "3XL"],
      labels: ["S", "M", "L", "XL"],
      name: t("products.options.size"),
    },
    {
      suggestedLabels: SUGGESTED_COLORS.map((color) => t(`products.options.colours.${color}`)),
      labels: [t("products.options.colours.black"), t("products.options.colours.white")],
      name: t("products.options.colour"),
    },
  ];
}

export function buildPresetOption({ labels, name }: OptionPreset): FormOption {
  return { name, values: labels.map((label) => createOptionValue(label)) };
}

/** The labels of the preset with the option's name that the option does not have yet. */
export function listSuggestedLabels(t: TFunction, { name, values }: FormOption): string[] {
  return listOptionPresets(t)
    .filter((preset) => preset.name === name)
    .flatMap((preset) => [...preset.labels, ...preset.suggestedLabels])
    .filter((label) => !values.some((value) => value.label === label));
}
