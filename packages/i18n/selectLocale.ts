const SUPPORTED_LOCALE_PATTERN = /^(en|fr)(-|$)/;
const DEFAULT_LOCALE = "en-CA";

/** Returns the first supported tag in `preferredLocales`, keeping its region for date formats. */
export function selectLocale(preferredLocales: string[]): string {
  return preferredLocales.find((tag) => SUPPORTED_LOCALE_PATTERN.test(tag)) ?? DEFAULT_LOCALE;
}
