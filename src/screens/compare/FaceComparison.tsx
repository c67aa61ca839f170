import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CubeNet } from '../../components/CubeNet';
import { FaceGrid } from '../../components/FaceGrid';
import { FittedSquare } from '../../components/FittedSquare';
import { createStickers } from '../../components/stickers';
import { useIsCompact } from '../../components/useIsCompact';
import { useIsTablet } from '../../components/useIsTablet';
import { getFaceValues } from '../../cube/state';
import type { CubeState, Face } from '../../cube/types';
import { spacing } from '../../theme';

/** The smallest net whose faces are 44 pt touch targets. */
const MIN_NET_WIDTH = 176;
const MAX_FACE_WIDTH = 340;

/** One enlarged face with how to see it on the physical cube, and a net to select another. */
export function FaceComparison({ state }: { state: CubeState }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const regularNetWidth = useIsTablet() ? 440 : 240;
  const [face, setFace] = useState<Face>('F');
  const stickers = createStickers(state);
  return (
    <>
      <View style={[styles.pictures, isCompact && styles.compactPictures]}>
        <CubeNet
          stickers={stickers}
          width={isCompact ? MIN_NET_WIDTH : regularNetWidth}
          selectedFace={face}
          onFacePress={setFace}
        />
        <FittedSquare
          style={styles.enlargedFace}
          renderContent={(width) => (
            <FaceGrid
              stickers={getFaceValues(stickers, face)}
              width={Math.min(width, MAX_FACE_WIDTH)}
              face={face}
            />
          )}
        />
      </View>
      <Card style={styles.card}>
        <AppText variant="strong" isCentred>
          {t(`sticker.faceLabel.${face}`)}
        </AppText>
        <AppText variant="caption" colour="textSecondary" isCentred>
          {t(`compare.views.${face}`)}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  pictures: { flexGrow: 1, alignItems: 'center', gap: spacing.md },
  compactPictures: { flexDirection: 'row', gap: spacing.sm },
  enlargedFace: { alignSelf: 'stretch', minHeight: 96 },
  card: { minHeight: 80, justifyContent: 'center', gap: 2, padding: spacing.sm },
});
