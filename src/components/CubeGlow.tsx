import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colours } from '../theme';

const STOPS = [
  { offset: 0.45, opacity: 0.14 },
  { offset: 0.7, opacity: 0.065 },
  { offset: 0.87, opacity: 0.018 },
  { offset: 1, opacity: 0 },
];

/** A soft round light that fills its parent, and separates a black cube from the background. */
export function CubeGlow() {
  const gradientId = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.glow]}>
      <Svg width="100%" height="100%" viewBox="0 0 200 200">
        <Defs>
          <RadialGradient id={gradientId}>
            {STOPS.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={colours.text} stopOpacity={opacity} />
            ))}
          </RadialGradient>
        </Defs>
        <Circle cx={100} cy={100} r={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { pointerEvents: 'none' },
});
