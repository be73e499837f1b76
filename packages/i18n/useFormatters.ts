import { useTranslation } from "react-i18next";

import { createFormatters, type Formatters } from "./createFormatters";

// Constructing an Intl formatter calls into the platform, which is too slow to repeat per list row.
const formattersByLocale = new Map<string, Formatters>();

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  const formatters = formattersByLocale.get(i18n.language) ?? createFormatters(i18n);
  formattersByLocale.set(i18n.language, formatters);
  return formatters;
}
