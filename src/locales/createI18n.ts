// Hermes has no Intl.PluralRules, and without it i18next uses one/other for every language.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { FALLBACK_LANGUAGE } from './languages';
import type { Language } from './languages';
import { TRANSLATIONS } from './translations';
import type { EnglishTranslation } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishTranslation };
  }
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: {
      [FALLBACK_LANGUAGE]: { translation: TRANSLATIONS[FALLBACK_LANGUAGE] },
      [language]: { translation: TRANSLATIONS[language] },
    },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
