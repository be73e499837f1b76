export type { TFunction } from "i18next";
export { I18nextProvider, useTranslation } from "react-i18next";

export { createI18n } from "./createI18n";
export { selectLocale } from "./selectLocale";
export { useFormatters } from "./useFormatters";
