import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getNeighbour } from './holding';
import type { Side } from './holding';
import { AppText } from '../../components/AppText';
import { FaceGrid } from '../../components/FaceGrid';
import { getStickerAppearance } from '../../components/stickerAppearance';
import type { StickerCube } from '../../components/stickers';
import { getFaceValues } from '../../cube/state';
import type { Face } from '../../cube/types';
import { useSettingsStore } from '../../stores/context';
import { radii, sizes } from '../../theme';

type Props = {
  stickers: StickerCube;
  face: Face;
  availableWidth: number;
  availableHeight: number;
  onFaceletPress: (faceletIndex: number) => void;
};

type StripProps = Pick<Props, 'stickers' | 'face'> & { side: Side; length: number };

const STRIP_THICKNESS = 16;
const MAX_GRID_WIDTH = 420;

/** The adjacent row of a neighbouring face, by which the user checks the rotation of `face`. */
function NeighbourStrip({ stickers, face, side, length }: StripProps) {
  const palette = useSettingsStore(({ settings }) => settings.palette);
  const isHorizontal = side === 'top' || side === 'bottom';
  return (
    <View
      style={
        isHorizontal
          ? [styles.horizontalStrip, { width: length }]
          : [styles.verticalStrip, { height: length }]
      }
    >
      {getNeighbour(stickers.size, face, side).faceletIndices.map((index) => {
        const { fill, rim } = getStickerAppearance(stickers.facelets[index], palette);
        return (
          <View
            key={index}
            style={[styles.stripSticker, { backgroundColor: fill, borderColor: rim ?? fill }]}
          />
        );
      })}
    </View>
  );
}

/** One face with large stickers. Its neighbours give way when the targets would be too small. */
export function EnlargedFace(props: Props) {
  const { stickers, face, availableWidth, availableHeight, onFaceletPress } = props;
  const { t } = useTranslation();
  // The stage's corner buttons need a margin, either above the grid or beside it.
  const margin = 2 * sizes.touchTarget;
  const maxWidth = Math.min(availableWidth, MAX_GRID_WIDTH) - 2 * STRIP_THICKNESS;
  const framedWidth = Math.min(maxWidth, availableHeight - margin);
  const areNeighboursShown = framedWidth >= stickers.size * sizes.touchTarget;
  const width = areNeighboursShown
    ? framedWidth
    : Math.max(0, Math.min(availableWidth - margin, availableHeight));

  const renderStrip = (side: Side) =>
    areNeighboursShown && (
      <NeighbourStrip stickers={stickers} face={face} side={side} length={width} />
    );
  const renderCaption = (side: Side) =>
    areNeighboursShown && (
      <AppText variant="overline" colour="textMuted" maxFontSizeMultiplier={1.3} aria-hidden>
        {t(`faces.${getNeighbour(stickers.size, face, side).face}`)}
      </AppText>
    );

  return (
    <View style={styles.column}>
      {renderCaption('top')}
      {renderStrip('top')}
      <View style={styles.row}>
        {renderStrip('left')}
        <FaceGrid
          stickers={getFaceValues(stickers, face)}
          width={width}
          face={face}
          onFaceletPress={onFaceletPress}
        />
        {renderStrip('right')}
      </View>
      {renderStrip('bottom')}
      {renderCaption('bottom')}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  horizontalStrip: { flexDirection: 'row', height: STRIP_THICKNESS, padding: 4, gap: 8 },
  verticalStrip: { width: STRIP_THICKNESS, padding: 4, gap: 8 },
  stripSticker: { flex: 1, borderWidth: 1, borderRadius: radii.pill },
});
