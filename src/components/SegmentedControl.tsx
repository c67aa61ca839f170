import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { colours, radii, sizes, spacing } from '../theme';

type Props<Value> = {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
};

export function SegmentedControl<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, getOptionLabel, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                colour={isSelected ? 'text' : 'textSecondary'}
                variant="strong"
                isCentred
                style={styles.label}
              >
                {getOptionLabel(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.card,
    backgroundColor: colours.card,
  },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card - 3,
  },
  selectedThumb: { backgroundColor: colours.fillStrong },
  label: { fontSize: 15 },
});
