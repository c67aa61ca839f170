import { useTranslation } from 'react-i18next';

import { useSystemLanguage } from '../../locales/LanguageProvider';
import { LANGUAGE_NAMES, resolveLanguage } from '../../locales/languages';
import type { Settings } from '../../stores/types';

/** Returns `getLanguageName`, which names a value of the language setting. */
export function useLanguageName() {
  const { t } = useTranslation();
  const systemLanguage = useSystemLanguage();
  return (language: Settings['language']): string =>
    language === null
      ? t('settings.systemLanguage', { language: LANGUAGE_NAMES[systemLanguage] })
      : LANGUAGE_NAMES[resolveLanguage([language])];
}
