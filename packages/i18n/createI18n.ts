// Hermes has no Intl.PluralRules, without which i18next applies English plural rules to French.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import { en } from "./locales/en";
import { fr } from "./locales/fr";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

/** Creates an initialized instance for `locale`, a BCP 47 tag such as `fr-CA`. */
export function createI18n(locale: string): i18n {
  const instance = createInstance();
  instance.init({
    lng: locale,
    fallbackLng: "en",
    defaultNS: "common",
    resources: { en, fr },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
