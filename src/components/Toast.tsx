import { createContext, useContext, useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { colours, sizes, spacing } from '../theme';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 7000;

const ShowToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useShowToast was called outside ToastProvider');
});

/** The returned function replaces the visible toast. */
export function useShowToast() {
  return useContext(ShowToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.anchor, { bottom: insets.bottom + spacing.md }]}>
          <Card style={[styles.card, !toast.action && styles.transparentToTouches]}>
            <AppText variant="caption" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Button variant="link" label={toast.action.label} onPress={runAction} />
            )}
          </Card>
        </View>
      )}
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.screen,
    minHeight: 52,
    paddingVertical: spacing.xs,
    backgroundColor: colours.fill,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.6)',
  },
  transparentToTouches: { pointerEvents: 'none' },
  message: { flex: 1 },
});
