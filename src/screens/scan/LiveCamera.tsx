import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { CameraPreviewProps } from '../../platform/camera/types';
import { useServices } from '../../platform/services';
import { colours, spacing } from '../../theme';

type Props = CameraPreviewProps & { isReady: boolean };

/** The live picture, covered by a loading state until it `isReady`. */
export function LiveCamera({ isReady, ...previewProps }: Props) {
  const { t } = useTranslation();
  const { Preview } = useServices().camera;
  return (
    <>
      <Preview {...previewProps} />
      {!isReady && (
        <View style={styles.loading}>
          <ActivityIndicator color={colours.textSecondary} />
          <AppText colour="textSecondary" isCentred>
            {t('scan.starting')}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  loading: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colours.card,
  },
});
