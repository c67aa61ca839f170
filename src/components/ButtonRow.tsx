import { Children } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

type Props = {
  /** Gives each of two buttons half of the row, so that stacked rows align. */
  isTwoColumn?: boolean;
  children: ReactNode;
};

/** Shares one row between buttons, and wraps them when their labels do not fit. */
export function ButtonRow({ isTwoColumn, children }: Props) {
  const cellStyle = [styles.cell, isTwoColumn && styles.halfCell];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  halfCell: { minWidth: '48.5%' },
});
