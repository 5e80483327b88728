export { createI18n, type Language } from "./createI18n";
