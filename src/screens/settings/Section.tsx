import { Children } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { colours, spacing } from '../../theme';

type Props = { title?: string; role?: 'radiogroup'; children: ReactNode };

/** A card with a divider between each two children. */
export function Section({ title, role, children }: Props) {
  return (
    <View style={title === undefined && styles.untitled}>
      {title !== undefined && <SectionHeading title={title} />}
      <Card role={role} style={styles.card}>
        {Children.map(children, (child, index) => (
          <View style={index > 0 && styles.divider}>{child}</View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  untitled: { marginTop: spacing.md },
  card: { paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colours.fill },
});
