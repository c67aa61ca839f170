import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RadioRow } from './rows';
import { Section } from './Section';
import { SettingsPage } from './SettingsPage';
import { ShadePicker } from './ShadePicker';
import { PaletteStrip } from './swatches';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CubeGlow } from '../../components/CubeGlow';
import { CubeThumbnail } from '../../components/CubeThumbnail';
import { createStickers } from '../../components/stickers';
import { applyMoves } from '../../cube/moves';
import { parseMoves } from '../../cube/notation';
import { createSolvedState } from '../../cube/state';
import { COLOURS } from '../../cube/types';
import { useSettingsStore } from '../../stores/context';
import { findPresetId, PALETTE_PRESETS, PRESET_IDS } from '../../stores/palette';
import type { Palette } from '../../stores/types';
import { spacing } from '../../theme';

/** Two opposite views of a solved cube, which together show all six colours. */
const PREVIEW_CUBES = ['', "x2 y'"].map((rotation) =>
  createStickers(applyMoves(createSolvedState(3), parseMoves(3, rotation))),
);
const PREVIEW_WIDTH = 96;

export function ColourSchemeScreen() {
  const { t } = useTranslation();
  const palette = useSettingsStore(({ settings }) => settings.palette);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const selectedPresetId = findPresetId(palette);
  const setPalette = (nextPalette: Palette) => updateSettings({ palette: nextPalette });

  return (
    <SettingsPage title={t('settings.colourScheme')}>
      <View style={styles.preview}>
        {PREVIEW_CUBES.map((stickers, index) => (
          <View key={index} style={styles.previewCube}>
            <CubeGlow />
            <CubeThumbnail stickers={stickers} width={PREVIEW_WIDTH} />
          </View>
        ))}
      </View>
      <Section title={t('settings.scheme.presets')} role="radiogroup">
        {PRESET_IDS.map((presetId) => (
          <RadioRow
            key={presetId}
            title={t(`settings.scheme.${presetId}`)}
            detail={<PaletteStrip palette={PALETTE_PRESETS[presetId]} />}
            isSelected={presetId === selectedPresetId}
            onPress={() => setPalette(PALETTE_PRESETS[presetId])}
          />
        ))}
      </Section>
      <Section title={t('settings.scheme.shades')}>
        {COLOURS.map((colour) => (
          <ShadePicker key={colour} colour={colour} palette={palette} onChange={setPalette} />
        ))}
      </Section>
      <AppText variant="caption" colour="textSecondary" style={styles.note}>
        {t('settings.scheme.scanNote')}
      </AppText>
      <Button
        label={t('settings.scheme.reset')}
        icon={RotateCcw}
        variant="secondary"
        disabled={selectedPresetId === 'standard'}
        onPress={() => setPalette(PALETTE_PRESETS.standard)}
      />
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', justifyContent: 'center' },
  previewCube: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  note: { marginVertical: spacing.md },
});
