export { createI18n, type Language, selectLanguage } from "./createI18n";
export { translateErrorCode, useErrorMessage } from "./errorMessages";
export {
  formatDate,
  formatDateTime,
  formatDay,
  formatDuration,
  formatListTime,
  formatTime,
  toCambodiaTime,
} from "./timeFormat";
