import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsCompact } from '../../components/useIsCompact';
import { colours, sizes, spacing } from '../../theme';

const TONES = {
  error: { Icon: CircleAlert, colour: 'errorText' },
  warning: { Icon: Info, colour: 'highlight' },
  success: { Icon: CircleCheck, colour: 'accentBright' },
} as const;

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

type Props = {
  tone: keyof typeof TONES;
  title: string;
  message: string;
  /** Drawn under `message`, and scrolls with it. */
  children?: ReactNode;
  /** Stays visible while the text scrolls. */
  action?: NoticeAction;
  /** Drawn beside `action`. */
  accessory?: ReactNode;
  onDismiss: () => void;
};

export function NoticeCard(props: Props) {
  const { tone, title, message, children, action, accessory, onDismiss } = props;
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { Icon, colour } = TONES[tone];

  useAnnouncement(`${title}\n${message}`);

  return (
    <Card tone={tone} style={styles.card}>
      <ScrollView
        key={message}
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !action && styles.contentWithoutAction]}
      >
        <View style={styles.titleRow}>
          {!isCompact && <Icon size={sizes.smallIcon} color={colours[colour]} />}
          <AppText variant={isCompact ? 'label' : 'strong'} role="heading" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText variant="caption" colour="textOnTint" style={isCompact && styles.compactText}>
          {message}
        </AppText>
        {children}
      </ScrollView>
      {action && (
        <View style={styles.actionRow}>
          <Touchable {...action} style={styles.action}>
            <AppText
              variant="label"
              colour={colour}
              style={[styles.actionLabel, !isCompact && styles.largeActionLabel]}
            >
              {action.label}
            </AppText>
            {!accessory && <ArrowRight size={sizes.smallIcon} color={colours[colour]} />}
          </Touchable>
          {accessory}
        </View>
      )}
      <IconButton
        icon={X}
        label={t('common.close')}
        colour="textSecondary"
        onPress={onDismiss}
        style={styles.close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0, overflow: 'hidden' },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  contentWithoutAction: { paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: 22 },
  title: { flex: 1, letterSpacing: -0.2 },
  compactText: { fontSize: 12 },
  actionRow: { flexDirection: 'row', alignItems: 'center' },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  actionLabel: { flexShrink: 1 },
  largeActionLabel: { fontSize: 15 },
  close: { position: 'absolute', top: 0, right: 0 },
});
