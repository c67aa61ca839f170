import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { createRange } from '../../cube/geometry';
import type { CubeSize } from '../../cube/types';
import { colours, radii } from '../../theme';

type Props = { size: CubeSize; width: number };

/** A dark stroke under the white one keeps the grid visible on a white face. */
const STROKES = [
  { colour: colours.cubeBody, opacity: 0.35, extraWidth: 2 },
  { colour: colours.text, opacity: 1, extraWidth: 0 },
];
const MARGIN = 4;

export function GridOverlay({ size, width }: Props) {
  const lines = createRange(size - 1)
    .map((index) => ((index + 1) * width) / size)
    .map((offset) => `M${offset} 0V${width}M0 ${offset}H${width}`)
    .join('');
  const canvasWidth = width + 2 * MARGIN;
  return (
    <View style={styles.overlay}>
      <Svg
        width={canvasWidth}
        height={canvasWidth}
        viewBox={`${-MARGIN} ${-MARGIN} ${canvasWidth} ${canvasWidth}`}
      >
        {STROKES.map(({ colour, opacity, extraWidth }) => (
          <G key={colour} stroke={colour} opacity={opacity} fill="none">
            <Path d={lines} strokeWidth={1.5 + extraWidth} strokeOpacity={0.8} />
            <Rect width={width} height={width} rx={radii.card} strokeWidth={3 + extraWidth} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
