import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';
import { colours, sizes, spacing } from '../theme';

type Props = {
  picture: ReactNode;
  title: string;
  caption: string;
  onPress: () => void;
};

export function RowCard({ picture, title, caption, onPress }: Props) {
  return (
    <Touchable label={`${title}, ${caption}`} onPress={onPress}>
      <Card style={styles.card}>
        {picture}
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" colour="textSecondary">
            {caption}
          </AppText>
        </View>
        <ChevronRight size={sizes.smallIcon} color={colours.textMuted} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
});
