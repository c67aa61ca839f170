import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from './createI18n';
import { resolveLanguage } from './languages';
import type { Language } from './languages';
import { useSettingsStore } from '../stores/context';

export function useSystemLanguage(): Language {
  return resolveLanguage(useLocales().map(({ languageTag }) => languageTag));
}

function useLanguage(): Language {
  const selectedLanguage = useSettingsStore(({ settings }) => settings.language);
  const systemLanguage = useSystemLanguage();
  return selectedLanguage === null ? systemLanguage : resolveLanguage([selectedLanguage]);
}

/** The locale for `Intl`: the system's regional variant of the app's language, if it has one. */
export function useLocaleTag(): string {
  const language = useLanguage();
  return (
    useLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language
  );
}

export function LanguageProvider({ children }: { children: ReactNode }) {
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
