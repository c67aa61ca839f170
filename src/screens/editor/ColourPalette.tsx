import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ColourSwatch } from '../../components/ColourSwatch';
import { Touchable } from '../../components/Touchable';
import { useColourName } from '../../components/useColourName';
import { useIsCompact } from '../../components/useIsCompact';
import { useIsTablet } from '../../components/useIsTablet';
import { COLOURS } from '../../cube/types';
import type { Colour, PartialCubeState } from '../../cube/types';
import { colours, radii } from '../../theme';

type Props = {
  state: PartialCubeState;
  selectedColour: Colour;
  onSelect: (colour: Colour) => void;
};

type OptionProps = Pick<Props, 'onSelect'> & {
  colour: Colour;
  usedCount: number;
  requiredCount: number;
  isSelected: boolean;
};

function getCounterColour(usedCount: number, requiredCount: number) {
  if (usedCount === requiredCount) return 'accentBright';
  return usedCount > requiredCount ? 'errorText' : 'textSecondary';
}

const ColourOption = memo(function ColourOption(props: OptionProps) {
  const { colour, usedCount, requiredCount, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const getColourName = useColourName();
  const isCompact = useIsCompact();
  const regularWidth = useIsTablet() ? 60 : 44;
  const counts = { used: usedCount, required: requiredCount };
  return (
    <Touchable
      role="radio"
      label={getColourName(colour)}
      aria-checked={isSelected}
      aria-valuetext={t('editor.palette.spokenCounter', counts)}
      onPress={() => onSelect(colour)}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <ColourSwatch colour={colour} width={isCompact ? 34 : regularWidth} />
      </View>
      <AppText
        variant="label"
        colour={getCounterColour(usedCount, requiredCount)}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isCompact ? styles.compactCounter : styles.counter}
      >
        {t('editor.palette.counter', counts)}
      </AppText>
    </Touchable>
  );
});

export function ColourPalette({ state: { size, facelets }, selectedColour, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('editor.palette.label')} style={styles.row}>
      {COLOURS.map((colour) => (
        <ColourOption
          key={colour}
          colour={colour}
          usedCount={facelets.filter((facelet) => facelet === colour).length}
          requiredCount={size * size}
          isSelected={colour === selectedColour}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  option: { flex: 1, alignItems: 'center', gap: 2 },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.card + 1 },
  selectedRing: { borderColor: colours.text },
  counter: { fontSize: 12 },
  compactCounter: { paddingHorizontal: 2, fontSize: 11, fontVariant: [], letterSpacing: -0.6 },
});
