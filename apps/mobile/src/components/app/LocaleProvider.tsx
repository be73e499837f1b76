import { createI18n, I18nextProvider, selectLocale } from "@shotstone/i18n";
import { useLocales } from "expo-localization";
import { type ReactNode, useMemo } from "react";

/** Provides translations in the system language, which Android can change while the app runs. */
export function LocaleProvider({ children }: { children: ReactNode }) {
  const locale = selectLocale(useLocales().map(({ languageTag }) => languageTag));
  const i18n = useMemo(() => createI18n(locale), [locale]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
