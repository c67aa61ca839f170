import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Face } from '../../cube/types';
import { colours } from '../../theme';

type Props = { face: Face; width: number };

/** An oblique cube in a 48x48 box. */
const SURFACES = {
  front: 'M6 16h26v26H6z',
  top: 'M6 16 17 6h26L32 16z',
  side: 'M32 16 43 6v26L32 42z',
};

const ARROWS = {
  turn: 'M39 21c-2 6-7 9-24 9m5-5-5 5 5 5',
  halfTurn: 'M42 15c8 9-2 15-29 15m5-5-5 5 5 5',
  tilt: 'M27 10c-6 3-8 8-8 23m-5-5 5 5 5-5',
};

const MIRROR_HORIZONTALLY = 'matrix(-1 0 0 1 48 0)';
const MIRROR_VERTICALLY = 'matrix(1 0 0 -1 0 48)';

const DIAGRAMS: Record<Face, { markedSurface?: string; arrow?: string; transform?: string }> = {
  F: { markedSurface: SURFACES.front },
  R: { markedSurface: SURFACES.side, arrow: ARROWS.turn },
  B: { arrow: ARROWS.halfTurn },
  L: { markedSurface: SURFACES.side, arrow: ARROWS.turn, transform: MIRROR_HORIZONTALLY },
  U: { markedSurface: SURFACES.top, arrow: ARROWS.tilt },
  D: { markedSurface: SURFACES.top, arrow: ARROWS.tilt, transform: MIRROR_VERTICALLY },
};

/** The cube in its starting position, with the rotation that brings `face` towards the user. */
export const HoldingDiagram = memo(function HoldingDiagram({ face, width }: Props) {
  const { markedSurface, arrow, transform } = DIAGRAMS[face];
  return (
    <View aria-hidden>
      <Svg width={width} height={width} viewBox="0 0 48 48">
        <G transform={transform} strokeLinejoin="round" strokeLinecap="round">
          {Object.values(SURFACES).map((surface) => (
            <Path
              key={surface}
              d={surface}
              fill={surface === markedSurface ? colours.accent : colours.fillStrong}
              stroke={colours.background}
              strokeWidth={1.5}
            />
          ))}
          {arrow && <Path d={arrow} fill="none" stroke={colours.text} strokeWidth={2.5} />}
        </G>
      </Svg>
    </View>
  );
});
