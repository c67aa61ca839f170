import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useIsCompact } from './useIsCompact';
import { colours, radii, spacing } from '../theme';

type Props = { icon: LucideIcon; title: string; message: string };

/** Fills a screen that cannot show its content, above the screen's actions. */
export function StatusMessage({ icon: Icon, title, message }: Props) {
  const isCompact = useIsCompact();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.badge}>
        <Icon size={40} color={colours.textSecondary} />
      </View>
      <AppText variant={isCompact ? 'heading' : 'title'} role="heading" isCentred>
        {title}
      </AppText>
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        colour="textSecondary"
        isCentred
        style={styles.message}
      >
        {message}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.screen,
  },
  badge: { padding: spacing.xl, borderRadius: radii.pill, backgroundColor: colours.fill },
  message: { maxWidth: 420 },
});
