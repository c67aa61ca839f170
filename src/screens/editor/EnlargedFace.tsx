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
const MAX_GRID_WIDTH = 520;
/** Keeps the stickers clear of the stage's corner buttons, vertically or horizontally. */
const BUTTON_MARGINS = 2 * sizes.touchTarget;

/** The widest grid whose strips lie either between the corner buttons or below them. */
function getFramedWidth(availableWidth: number, availableHeight: number): number {
  const widthBetweenButtons = Math.min(availableWidth, availableHeight) - BUTTON_MARGINS;
  const widthBelowButtons =
    Math.min(availableWidth, availableHeight - BUTTON_MARGINS) - 2 * STRIP_THICKNESS;
  return Math.min(MAX_GRID_WIDTH, Math.max(widthBetweenButtons, widthBelowButtons));
}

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

function NeighbourName({ stickers, face, side }: Omit<StripProps, 'length'>) {
  const { t } = useTranslation();
  return (
    <AppText variant="overline" colour="textMuted" maxFontSizeMultiplier={1.3} aria-hidden>
      {t(`faces.${getNeighbour(stickers.size, face, side).face}`)}
    </AppText>
  );
}

/** One face with large stickers. Its neighbours are omitted when the targets would be too small. */
export function EnlargedFace(props: Props) {
  const { stickers, face, availableWidth, availableHeight, onFaceletPress } = props;
  const gridProps = { stickers: getFaceValues(stickers, face), face, onFaceletPress };
  const width = getFramedWidth(availableWidth, availableHeight);

  if (width < stickers.size * sizes.touchTarget) {
    const unframedWidth = Math.min(availableWidth - BUTTON_MARGINS, availableHeight);
    return <FaceGrid {...gridProps} width={Math.max(0, unframedWidth)} />;
  }

  const neighbourProps = { stickers, face, length: width };
  return (
    <View style={styles.column}>
      <NeighbourName {...neighbourProps} side="top" />
      <NeighbourStrip {...neighbourProps} side="top" />
      <View style={styles.row}>
        <NeighbourStrip {...neighbourProps} side="left" />
        <FaceGrid {...gridProps} width={width} />
        <NeighbourStrip {...neighbourProps} side="right" />
      </View>
      <NeighbourStrip {...neighbourProps} side="bottom" />
      <NeighbourName {...neighbourProps} side="bottom" />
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
