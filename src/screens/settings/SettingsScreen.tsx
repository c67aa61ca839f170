import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeleteHistoryRow } from './DeleteHistoryRow';
import { LinkRow, SwitchRow } from './rows';
import { Section } from './Section';
import { SettingsPage } from './SettingsPage';
import { PaletteStrip } from './swatches';
import { useLanguageName } from './useLanguageName';
import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText';
import { SpeedSlider } from '../../components/SpeedSlider';
import type { ScreenProps } from '../../navigation';
import { useSettingsStore } from '../../stores/context';
import { findPresetId } from '../../stores/palette';
import { spacing } from '../../theme';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const settings = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const getLanguageName = useLanguageName();
  const languageName = getLanguageName(settings.language);

  return (
    <SettingsPage title={t('settings.title')}>
      <Section title={t('settings.sections.general')}>
        <LinkRow
          title={t('settings.language')}
          valueText={languageName}
          detail={
            <AppText variant="caption" colour="textSecondary">
              {languageName}
            </AppText>
          }
          onPress={() => navigation.navigate('Language')}
        />
        <SwitchRow
          title={t('settings.vibration')}
          value={settings.isVibrationEnabled}
          onChange={(isVibrationEnabled) => updateSettings({ isVibrationEnabled })}
        />
      </Section>
      <Section title={t('settings.sections.cube')}>
        <LinkRow
          title={t('settings.colourScheme')}
          valueText={t(`settings.scheme.${findPresetId(settings.palette) ?? 'custom'}`)}
          detail={<PaletteStrip palette={settings.palette} />}
          onPress={() => navigation.navigate('ColourScheme')}
        />
        <SwitchRow
          title={t('settings.letters')}
          value={settings.areLettersShown}
          onChange={(areLettersShown) => updateSettings({ areLettersShown })}
        />
        <View style={styles.speed}>
          <View style={styles.speedHeader}>
            <AppText>{t('settings.animationSpeed')}</AppText>
            <AppText variant="caption" colour="textSecondary">
              {t('common.secondsPerMove', { seconds: settings.animSeconds })}
            </AppText>
          </View>
          <View style={styles.sliderRow}>
            <SpeedSlider
              animSeconds={settings.animSeconds}
              onChange={(animSeconds) => updateSettings({ animSeconds })}
            />
          </View>
        </View>
      </Section>
      <Section title={t('settings.sections.help')}>
        <LinkRow title={t('settings.moveGuide')} onPress={() => navigation.navigate('MoveGuide')} />
      </Section>
      <Section title={t('settings.sections.data')}>
        <DeleteHistoryRow />
      </Section>
      <View style={styles.footer}>
        <AppText colour="textSecondary" isCentred style={styles.footerText}>
          {t('settings.privacy', { version: appConfig.expo.version })}
        </AppText>
        <AppText colour="textSecondary" isCentred style={styles.footerText}>
          {t('settings.independence')}
        </AppText>
      </View>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  speed: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  speedHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  sliderRow: { flexDirection: 'row' },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs, paddingTop: spacing.xl },
  footerText: { fontSize: 12 },
});
