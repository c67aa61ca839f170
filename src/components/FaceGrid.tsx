import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlatSticker } from './FlatSticker';
import type { Sticker } from './stickers';
import { Touchable } from './Touchable';
import { useColourName } from './useColourName';
import { createRange, getFaceletIndex } from '../cube/geometry';
import type { CubeSize, Face } from '../cube/types';

type Props = {
  /** The size² stickers of one face, row-major. */
  stickers: readonly Sticker[];
  /** The width and height of the grid, in points. */
  width: number;
  /** Gives each sticker an accessibility label. Without it the grid is decorative. */
  face?: Face;
  /** Requires `face`. A stable function lets unchanged stickers skip rendering. */
  onFaceletPress?: (faceletIndex: number) => void;
};

type CellProps = Sticker &
  Pick<Props, 'face' | 'onFaceletPress'> & {
    size: CubeSize;
    row: number;
    column: number;
    width: number;
  };

const STICKER_TO_CELL_RATIO = 0.9;

const Cell = memo(function Cell(props: CellProps) {
  const { size, face, row, column, width, onFaceletPress, ...sticker } = props;
  const { t } = useTranslation();
  const getColourName = useColourName();
  const style = [styles.cell, { width, height: width }];
  const drawing = <FlatSticker {...sticker} width={width * STICKER_TO_CELL_RATIO} />;
  if (face === undefined) return <View style={style}>{drawing}</View>;

  const status = sticker.isHighlighted ? 'marked' : sticker.isUncertain ? 'uncertain' : 'plain';
  const label = t(`sticker.label.${status}`, {
    face: t(`faces.${face}`),
    row: row + 1,
    column: column + 1,
    colour: sticker.colour === null ? t('sticker.empty') : getColourName(sticker.colour),
  });
  return onFaceletPress ? (
    <Touchable
      label={label}
      onPress={() => onFaceletPress(getFaceletIndex(size, face, row, column))}
      style={style}
    >
      {drawing}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {drawing}
    </View>
  );
});

export function FaceGrid({ stickers, width, ...cellProps }: Props) {
  const size = Math.sqrt(stickers.length) as CubeSize;
  return (
    <View>
      {createRange(size).map((row) => (
        <View key={row} style={styles.row}>
          {createRange(size).map((column) => (
            <Cell
              key={column}
              {...stickers[row * size + column]}
              {...cellProps}
              size={size}
              row={row}
              column={column}
              width={width / size}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { alignItems: 'center', justifyContent: 'center' },
});
