import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/ScreenFrame';
import { colours, spacing } from '../../theme';

/** Replaces the navigator after a render error. The stores are above it, so they keep their data. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <View style={styles.message}>
        <TriangleAlert size={56} color={colours.highlight} />
        <AppText variant="title" role="heading" isCentred>
          {t('crash.title')}
        </AppText>
        <AppText colour="textSecondary" isCentred>
          {t('crash.message')}
        </AppText>
      </View>
      <Button
        label={t('crash.restart')}
        onPress={() => resetErrorBoundary()}
        style={styles.button}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.screen,
  },
  button: { marginHorizontal: spacing.screen },
});
