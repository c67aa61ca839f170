import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useIsTablet } from './useIsTablet';
import { colours, radii, sizes } from '../theme';

type Props = {
  notation: string;
  /** The accessibility label. */
  label: string;
  isSelected?: boolean;
  isDone?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function MoveChip({ notation, label, isSelected, isDone, onPress, style }: Props) {
  // A tablet's text is already larger, and "Uw2" must stay inside the chip.
  const maxFontScale = useIsTablet() ? 1.1 : 1.3;
  const unselectedColour = isDone ? 'textMuted' : 'text';
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.chip, isDone && styles.doneChip, isSelected && styles.selectedChip, style]}
    >
      <AppText
        variant="strong"
        colour={isSelected ? 'onAccent' : unselectedColour}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.text}
      >
        {notation}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.small,
    backgroundColor: colours.card,
  },
  doneChip: { borderColor: colours.fill, backgroundColor: colours.background },
  selectedChip: { borderColor: colours.accent, backgroundColor: colours.accent },
  text: { fontSize: 15 },
});
