import "intl-pluralrules";

import { createInstance, type i18n as I18n } from "i18next";

import { en } from "./en";
import { km } from "./km";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = "en" | "km";

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    initAsync: false,
    interpolation: { escapeValue: false },
    lng: language,
    resources: { en: { translation: en }, km: { translation: km } },
  });
  return i18n;
}
