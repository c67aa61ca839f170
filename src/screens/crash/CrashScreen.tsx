import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/ScreenFrame';
import { StatusMessage } from '../../components/StatusMessage';
import { spacing } from '../../theme';

/** Replaces the navigator after a render error. The stores are above it, so they keep their data. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <StatusMessage icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')} />
      <Button
        label={t('crash.restart')}
        onPress={() => resetErrorBoundary()}
        style={styles.button}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.screen },
});
