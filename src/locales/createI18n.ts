// Hermes has no Intl.PluralRules, and without it i18next uses one/other for every language.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import en from './en.json';
import { FALLBACK_LANGUAGE } from './languages';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
