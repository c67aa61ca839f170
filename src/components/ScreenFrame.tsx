import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, sizes, spacing } from '../theme';

/** Keeps `children` inside the safe area, in a centred column on wide screens. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, spacing.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.frame, padding]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', overflow: 'hidden', backgroundColor: colours.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
});
