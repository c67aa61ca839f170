import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Card } from './Card';
import { useIsCompact } from './useIsCompact';
import { useIsTablet } from './useIsTablet';
import { colours, radii, spacing } from '../theme';

type Props = {
  title: string;
  message?: string;
  /** Called for Android's back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  /** Stays in view below `children` that scroll. */
  footer?: ReactNode;
  /**
   * For a dialog that can close within milliseconds. It blocks input at once, but appears late and
   * without a transition: iOS can ignore a dismissal during the opening transition.
   */
  isTransient?: boolean;
  children: ReactNode;
};

const TRANSIENT_DELAY_MS = 150;

/** A modal card, visible while mounted. */
export function Dialog({ title, message, onDismiss, footer, isTransient, children }: Props) {
  const isCompact = useIsCompact();
  const isTablet = useIsTablet();
  const isMotionReduced = useReducedMotion();
  // A `SafeAreaView` would find no provider here: a modal has its own native view hierarchy.
  const insets = useSafeAreaInsets();
  const [isRevealed, setIsRevealed] = useState(!isTransient);

  useEffect(() => {
    if (isRevealed) return;
    const timer = setTimeout(() => setIsRevealed(true), TRANSIENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isRevealed]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced || isTransient ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      {isRevealed && (
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <View style={[styles.safeArea, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            <Card
              style={[styles.card, isTablet && styles.tabletCard]}
              onAccessibilityEscape={onDismiss}
            >
              <ScrollView
                contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
              >
                <AppText variant={isCompact ? 'heading' : 'counter'} role="heading" isCentred>
                  {title}
                </AppText>
                {message !== undefined && (
                  <AppText
                    variant={isCompact ? 'caption' : 'body'}
                    colour="textSecondary"
                    isCentred
                    style={styles.message}
                  >
                    {message}
                  </AppText>
                )}
                {children}
              </ScrollView>
              {footer && <View style={styles.footer}>{footer}</View>}
            </Card>
          </View>
        </KeyboardAvoidingView>
      )}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colours.backdrop },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: { width: '100%', maxWidth: 400, flexShrink: 1, padding: 0, borderRadius: radii.dialog },
  tabletCard: { maxWidth: 500 },
  content: { gap: spacing.md, padding: spacing.screen },
  compactContent: { gap: spacing.sm, padding: spacing.lg },
  footer: { padding: spacing.md, borderTopWidth: 1, borderTopColor: colours.border },
  message: { marginBottom: spacing.xs },
});
