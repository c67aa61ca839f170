import { useEffect, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { createRange } from '../cube/geometry';
import { COLOURS } from '../cube/types';
import { useSettingsStore } from '../stores/context';
import { sizes } from '../theme';

const PARTICLE_COUNT = 36;
const DURATION_MS = 1700;
/** The burst grows with the screen, as the cube does. */
const REFERENCE_WIDTH = 350;
/** In points, on a screen of `REFERENCE_WIDTH`. */
const MIN_DISTANCE = 110;
const MAX_DISTANCE = 215;
const FALL_DISTANCE = 70;

function createParticle(index: number) {
  const direction = (2 * Math.PI * (index + Math.random())) / PARTICLE_COUNT;
  const distance = MIN_DISTANCE + (MAX_DISTANCE - MIN_DISTANCE) * Math.random();
  return {
    colour: COLOURS[index % COLOURS.length],
    endX: distance * Math.cos(direction),
    endY: distance * Math.sin(direction),
    endDegrees: 720 * (Math.random() - 0.5),
    width: 7 + 8 * Math.random(),
  };
}

type ParticleProps = ReturnType<typeof createParticle> & { progress: SharedValue<number> };

function Particle({ colour, endX, endY, endDegrees, width, progress }: ParticleProps) {
  const backgroundColor = useSettingsStore(({ settings }) => settings.palette[colour]);
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = 1 - (1 - time) ** 4;
    return {
      opacity: interpolate(time, [0, 0.04, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: endX * spread },
        { translateY: endY * spread + FALL_DISTANCE * time ** 2 },
        { rotate: `${endDegrees * time}deg` },
      ],
    };
  });
  const shape = { width, height: width, borderRadius: width / 4, backgroundColor };
  return <Animated.View style={[styles.particle, shape, animatedStyle]} />;
}

/** Throws stickers from the centre of its parent, once, when it mounts. */
export function SuccessBurst() {
  const isMotionReduced = useReducedMotion();
  const scale = Math.min(useWindowDimensions().width, sizes.maxContentWidth) / REFERENCE_WIDTH;
  const [particles] = useState(() => createRange(PARTICLE_COUNT).map(createParticle));
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  if (isMotionReduced) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.burst, { transform: [{ scale }] }]}>
      {particles.map((particle, index) => (
        <Particle key={index} {...particle} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute' },
});
