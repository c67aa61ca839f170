import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Review } from './useFaceCapture';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FaceGrid } from '../../components/FaceGrid';
import { FittedSquare } from '../../components/FittedSquare';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsCompact } from '../../components/useIsCompact';
import { FACES } from '../../cube/types';
import { colours, radii, sizes, spacing } from '../../theme';

const MAX_GRID_WIDTH = 420;

function getWarning(t: TFunction, { kind, hint }: Review): string | null {
  if (kind === 'resolveFailed') return t('scan.resolveFailed');
  if (hint?.kind === 'repeat') return t('scan.hints.repeat', { face: t(`faces.${hint.face}`) });
  return hint && t(`scan.hints.${hint.kind}`);
}

/** Covers the live picture with the recognised face. */
export function CaptureReview({ review }: { review: Review }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { capture, scanFaces } = review.pending;
  const stickers = capture.cells.map(({ colour }) => ({ colour }));
  const isResolving = review.kind === 'resolving' && scanFaces.length === FACES.length;
  const title = t(isResolving ? 'scan.resolving' : 'scan.review.title');
  const warning = isResolving ? null : getWarning(t, review);
  useAnnouncement(warning ?? title);
  return (
    <View style={[styles.cover, isCompact && styles.compactCover]}>
      {!(isCompact && warning) && (
        <AppText variant="strong" isCentred>
          {title}
        </AppText>
      )}
      <FittedSquare
        renderContent={(width) => (
          <FaceGrid
            face={capture.face}
            stickers={stickers}
            width={Math.min(width, MAX_GRID_WIDTH)}
          />
        )}
      />
      {warning && (
        <Card tone="warning" style={styles.warning}>
          {!isCompact && <CircleAlert size={sizes.icon} color={colours.highlight} />}
          <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.warningText}>
            {warning}
          </AppText>
        </Card>
      )}
      {!warning && !isCompact && (
        <AppText variant="caption" colour="textSecondary" isCentred>
          {t('scan.review.message')}
        </AppText>
      )}
    </View>
  );
}

export function CaptureFailure() {
  const { t } = useTranslation();
  useAnnouncement(t('scan.captureFailed.title'));
  return (
    <View style={styles.cover}>
      <CircleAlert size={36} color={colours.errorText} style={styles.failureIcon} />
      <AppText variant="strong" isCentred>
        {t('scan.captureFailed.title')}
      </AppText>
      <AppText variant="caption" colour="textSecondary" isCentred>
        {t('scan.captureFailed.message')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.dialog,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  compactCover: { gap: spacing.sm, padding: spacing.sm },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  warningText: { flex: 1 },
  failureIcon: { alignSelf: 'center' },
});
