import type { TFunction } from "i18next";

import { createChoiceValues, type OptionValues } from "./formValues";

const FURTHER_COLOURS = ["red", "blue", "pink", "green", "yellow", "brown", "grey"] as const;

interface OptionPreset {
  /** Offered as suggestions once the option has been added. */
  furtherLabels: string[];
  labels: string[];
  name: string;
}

export function listOptionPresets(t: TFunction): OptionPreset[] {
  return [
    {
      furtherLabels: ["XS", "2XL", "3XL"],
      labels: ["S", "M", "L", "XL"],
      name: t("products.options.size"),
    },
    {
      furtherLabels: FURTHER_COLOURS.map((colour) => t(`products.options.colours.${colour}`)),
      labels: [t("products.options.colours.black"), t("products.options.colours.white")],
      name: t("products.options.colour"),
    },
  ];
}

export function buildPresetOption({ labels, name }: OptionPreset): OptionValues {
  return { name, values: labels.map((label) => createChoiceValues(label)) };
}

/** The labels of the preset with the option's name that the option does not have yet. */
export function listSuggestedLabels(t: TFunction, { name, values }: OptionValues): string[] {
  return listOptionPresets(t)
    .filter((preset) => preset.name === name)
    .flatMap((preset) => [...preset.labels, ...preset.furtherLabels])
    .filter((label) => !values.some((value) => value.label === label));
}
