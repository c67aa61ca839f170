import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colours, radii } from '../theme';

type Props = { label: string; isHighlighted?: boolean };

export function Badge({ label, isHighlighted }: Props) {
  return (
    <View style={[styles.badge, isHighlighted && styles.highlighted]}>
      <AppText
        variant="overline"
        colour={isHighlighted ? 'highlight' : 'textSecondary'}
        style={styles.text}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.small,
    backgroundColor: colours.fill,
  },
  highlighted: { backgroundColor: colours.highlightSurface },
  text: { fontSize: 11, letterSpacing: 0.5 },
});
