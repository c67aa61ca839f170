import { StyleSheet, View } from 'react-native';

import { colours, radii, spacing } from '../theme';

type Props = {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. */
  progress: number;
};

export function ProgressBar({ label, progress }: Props) {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const TRACK_HEIGHT = 8;

const styles = StyleSheet.create({
  track: {
    height: TRACK_HEIGHT,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colours.fillStrong,
  },
  fill: {
    flex: 1,
    minWidth: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colours.accent,
  },
});
