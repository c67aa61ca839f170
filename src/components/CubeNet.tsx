import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FaceGrid } from './FaceGrid';
import type { StickerCube } from './stickers';
import { Touchable } from './Touchable';
import { getFaceValues } from '../cube/state';
import type { Face } from '../cube/types';
import { colours } from '../theme';

type Props = {
  stickers: StickerCube;
  /** In points. The height is `width / NET_ASPECT_RATIO`. */
  width: number;
  /** Gets a frame. */
  selectedFace?: Face;
  /** Makes each face one button, which replaces the labels of its stickers. */
  onFacePress?: (face: Face) => void;
  onFaceletPress?: (faceletIndex: number) => void;
};

export const NET_COLUMN_COUNT = 4;
const ROW_COUNT = 3;
export const NET_ASPECT_RATIO = NET_COLUMN_COUNT / ROW_COUNT;

/** In reading order, which is also the screen reader's order. */
const NET_CELLS: readonly { face: Face; row: number; column: number }[] = [
  { face: 'U', row: 0, column: 1 },
  { face: 'L', row: 1, column: 0 },
  { face: 'F', row: 1, column: 1 },
  { face: 'R', row: 1, column: 2 },
  { face: 'B', row: 1, column: 3 },
  { face: 'D', row: 2, column: 1 },
];

const GRID_TO_CELL_RATIO = 0.92;

/** The six faces, unfolded. */
export function CubeNet({ stickers, width, selectedFace, onFacePress, onFaceletPress }: Props) {
  const { t } = useTranslation();
  const cellWidth = width / NET_COLUMN_COUNT;
  return (
    <View style={{ width, height: cellWidth * ROW_COUNT }}>
      {NET_CELLS.map(({ face, row, column }) => {
        const style = [
          styles.cell,
          { top: row * cellWidth, left: column * cellWidth, width: cellWidth, height: cellWidth },
          face === selectedFace && styles.selectedCell,
        ];
        const grid = (
          <FaceGrid
            stickers={getFaceValues(stickers, face)}
            width={cellWidth * GRID_TO_CELL_RATIO}
            face={onFacePress ? undefined : face}
            onFaceletPress={onFaceletPress}
          />
        );
        return onFacePress ? (
          <Touchable
            key={face}
            label={t(`sticker.faceLabel.${face}`)}
            aria-selected={face === selectedFace}
            onPress={() => onFacePress(face)}
            style={style}
          >
            {grid}
          </Touchable>
        ) : (
          <View key={face} style={style}>
            {grid}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  selectedCell: { borderWidth: 2, borderColor: colours.text, borderRadius: 6 },
});
