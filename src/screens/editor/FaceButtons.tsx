import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ENTRY_ORDER } from './holding';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { getFaceValues } from '../../cube/state';
import type { Face, PartialCubeState } from '../../cube/types';
import { colours, radii, sizes, spacing } from '../../theme';

type Props = {
  state: PartialCubeState;
  selectedFace: Face | null;
  onSelect: (face: Face) => void;
};

/** One button per face, with a bar that shows how much of the face is painted. */
export function FaceButtons({ state, selectedFace, onSelect }: Props) {
  const { t } = useTranslation();
  const faceletCount = state.size * state.size;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {ENTRY_ORDER.map((face) => {
        const isSelected = face === selectedFace;
        const paintedCount = getFaceValues(state, face).filter(Boolean).length;
        return (
          <Touchable
            key={face}
            label={t(`faces.${face}`)}
            aria-selected={isSelected}
            aria-valuetext={t('editor.faceProgress', {
              painted: paintedCount,
              total: faceletCount,
            })}
            onPress={() => onSelect(face)}
            style={[styles.button, isSelected && styles.selectedButton]}
          >
            <AppText
              variant="label"
              colour={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {t(`faces.${face}`)}
            </AppText>
            <View style={styles.track}>
              <View style={[styles.bar, { flex: paintedCount / faceletCount }]} />
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, gap: 3 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.small,
    backgroundColor: colours.card,
  },
  selectedButton: { borderColor: colours.text, backgroundColor: colours.fill },
  label: { fontSize: 12, letterSpacing: -0.2 },
  track: {
    flexDirection: 'row',
    width: 24,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colours.fillStrong,
  },
  bar: { borderRadius: radii.pill, backgroundColor: colours.accent },
});
