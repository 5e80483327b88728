import "intl-pluralrules";

import { createInstance, type i18n as I18n } from "i18next";

import type { ErrorCode } from "../protocol";
import { en } from "./en";
import { km } from "./km";

export type Language = "en" | "km";

export function selectLanguage(locale: string): Language {
  return locale.startsWith("km") ? "km" : "en";
}

/** Adds `errors`: each namespace translates the server error codes of its own feature. */
function buildTranslation(namespaces: typeof en) {
  const errors = {
    ...namespaces.account.errors,
    ...namespaces.alerts.errors,
    ...namespaces.auth.errors,
    ...namespaces.channels.errors,
    ...namespaces.chat.errors,
    ...namespaces.common.errors,
    ...namespaces.delivery.errors,
    ...namespaces.drafts.errors,
    ...namespaces.media.errors,
    ...namespaces.orders.errors,
    ...namespaces.payments.errors,
    ...namespaces.products.errors,
    ...namespaces.savedReplies.errors,
  } satisfies Record<ErrorCode, string>;
  return { ...namespaces, errors };
}

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof buildTranslation> };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    initAsync: false,
    interpolation: { escapeValue: false },
    lng: language,
    resources: {
      en: { translation: buildTranslation(en) },
      km: { translation: buildTranslation(km) },
    },
  });
  return i18n;
}
