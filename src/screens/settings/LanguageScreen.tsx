import { useTranslation } from 'react-i18next';

import { RadioRow } from './rows';
import { Section } from './Section';
import { SettingsPage } from './SettingsPage';
import { useLanguageName } from './useLanguageName';
import { LANGUAGES } from '../../locales/languages';
import { useSettingsStore } from '../../stores/context';

export function LanguageScreen() {
  const { t } = useTranslation();
  const selectedLanguage = useSettingsStore(({ settings }) => settings.language);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const getLanguageName = useLanguageName();
  return (
    <SettingsPage title={t('settings.language')}>
      <Section role="radiogroup">
        {[null, ...LANGUAGES].map((language) => (
          <RadioRow
            key={language ?? 'system'}
            title={getLanguageName(language)}
            isSelected={language === selectedLanguage}
            onPress={() => updateSettings({ language })}
          />
        ))}
      </Section>
    </SettingsPage>
  );
}
