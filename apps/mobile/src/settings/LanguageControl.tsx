import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../design";
import type { Language } from "../i18n";

// Each name is in its own language, so that a seller who cannot read the current one finds it.
const LANGUAGE_OPTIONS = [
  { label: "ខ្មែរ", value: "km" },
  { label: "English", value: "en" },
] as const;

interface LanguageControlProps {
  isLabelHidden?: boolean;
  onChange: (language: Language) => void;
  value: Language;
}

export function LanguageControl(props: LanguageControlProps) {
  const { t } = useTranslation();
  return <SegmentedControl {...props} label={t("account.language")} options={LANGUAGE_OPTIONS} />;
}
