import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findNextFace, isFaceScanned } from './scanDraft';
import { FaceGrid } from '../../components/FaceGrid';
import { createStickers } from '../../components/stickers';
import { Touchable } from '../../components/Touchable';
import { useIsCompact } from '../../components/useIsCompact';
import { getFaceValues } from '../../cube/state';
import type { Face } from '../../cube/types';
import { SCAN_ORDER } from '../../recognition/scanOrder';
import type { CubeDraft } from '../../stores/types';
import { colours, radii, sizes } from '../../theme';

type Props = {
  draft: CubeDraft;
  face: Face;
  isBusy: boolean;
  /** Offered for the scanned faces and the next one. */
  onSelect: (face: Face) => void;
};

export function FaceStrip({ draft, face, isBusy, onSelect }: Props) {
  const { t } = useTranslation();
  const gridWidth = useIsCompact() ? 34 : 42;
  const stickers = createStickers(draft);
  return (
    <View style={styles.row}>
      {SCAN_ORDER.map((step) => {
        const isScanned = isFaceScanned(draft, step);
        const label = t(isScanned ? 'scan.thumbnail.scanned' : 'scan.thumbnail.pending', {
          face: t(`sticker.faceLabel.${step}`),
        });
        const grid = <FaceGrid stickers={getFaceValues(stickers, step)} width={gridWidth} />;
        return isScanned || step === findNextFace(draft) ? (
          <Touchable
            key={step}
            label={label}
            aria-selected={step === face}
            disabled={isBusy}
            onPress={() => onSelect(step)}
            style={[styles.thumbnail, step === face && styles.current]}
          >
            {grid}
          </Touchable>
        ) : (
          <View key={step} accessible role="img" aria-label={label} style={styles.thumbnail}>
            {grid}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
  },
  thumbnail: {
    minWidth: sizes.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.small,
    borderColor: 'transparent',
  },
  current: { borderColor: colours.text },
});
