import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GuideCube } from './GuideCube';
import { createScanGuide } from './scanGuide';
import { AppText } from '../../components/AppText';
import { ColourSwatch } from '../../components/ColourSwatch';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useColourName } from '../../components/useColourName';
import { useIsCompact } from '../../components/useIsCompact';
import { useIsTablet } from '../../components/useIsTablet';
import type { Face } from '../../cube/types';
import type { CubeDraft } from '../../stores/types';
import { spacing } from '../../theme';

type Props = { draft: CubeDraft; face: Face; heldFace: Face | null };

/** Leaves room for the live picture at large font sizes. */
const MAX_FONT_SCALE = 1.3;

export function FacePrompt({ draft, face, heldFace }: Props) {
  const { t } = useTranslation();
  const getColourName = useColourName();
  const isCompact = useIsCompact();
  const regularCubeWidth = useIsTablet() ? 128 : 84;
  const guide = useMemo(() => createScanGuide(draft, face, heldFace), [draft, face, heldFace]);
  const { frontColour, topColour, rotations } = guide;

  const title = frontColour
    ? t('scan.prompt.faceWithCentre', {
        face: t(`faces.${face}`),
        colour: getColourName(frontColour),
      })
    : t(`sticker.faceLabel.${face}`);
  const instruction = t(`scan.prompt.${guide.instruction}`);
  const isTopUnchanged = rotations.every(({ axis }) => axis === 'y');
  const grip = topColour
    ? t(isTopUnchanged ? 'scan.prompt.keepOnTop' : 'scan.prompt.endOnTop', {
        colour: getColourName(topColour),
      })
    : rotations.length > 0 && isTopUnchanged && t('scan.prompt.keepSameTop');
  useAnnouncement([title, instruction, grip].filter(Boolean).join('\n'));

  const detailProps = {
    variant: 'caption',
    colour: 'textSecondary',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: isCompact ? styles.compactDetail : styles.detail,
  } as const;
  return (
    <View style={[styles.row, !isCompact && styles.regularRow]}>
      <GuideCube guide={guide} width={isCompact ? 64 : regularCubeWidth} />
      <View style={styles.text}>
        <AppText
          variant="strong"
          role="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={isCompact && styles.compactTitle}
        >
          {title}
        </AppText>
        <AppText {...detailProps}>{instruction}</AppText>
        {grip && (
          <View style={styles.grip}>
            {topColour && <ColourSwatch colour={topColour} width={14} />}
            <AppText {...detailProps}>{grip}</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  regularRow: { minHeight: 88 },
  text: { flex: 1, gap: 2 },
  compactTitle: { fontSize: 14 },
  detail: { flexShrink: 1 },
  compactDetail: { flexShrink: 1, fontSize: 12 },
  grip: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
