import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ScanGuide } from './scanGuide';
import { CubeView } from '../../components/cube3d/CubeView';
import type { CubeViewHandle } from '../../components/cube3d/types';
import { createStickers } from '../../components/stickers';
import { Touchable } from '../../components/Touchable';
import { applyMoves } from '../../cube/moves';

type Props = { guide: ScanGuide; width: number };

const TURN_DURATION_MS = 800;
const START_DELAY_MS = 600;
const STEP_INTERVAL_MS = 1000;
const REPEAT_DELAY_MS = 2200;
const PLAY_COUNT = 3;

/** Plays the guide's rotations a few times, and rests on the face to capture. A tap plays again. */
export function GuideCube({ guide, width }: Props) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const view = useRef<CubeViewHandle>(null);
  const { start, rotations } = guide;
  const poses = useMemo(
    () =>
      [start, ...rotations.map((_, index) => applyMoves(start, rotations.slice(0, index + 1)))].map(
        createStickers,
      ),
    [start, rotations],
  );

  // Each play has one frame per pose. A new guide starts again at its first frame.
  const lastFrame = PLAY_COUNT * poses.length - 1;
  const [playback, setPlayback] = useState({ guide, frame: 0 });
  const playedFrame = playback.guide === guide ? playback.frame : 0;
  const frame = isMotionReduced || rotations.length === 0 ? lastFrame : playedFrame;
  const poseIndex = frame % poses.length;

  useEffect(() => {
    if (frame === lastFrame) return;
    const move = poseIndex < guide.rotations.length ? guide.rotations[poseIndex] : null;
    const turnDelayMs = poseIndex === 0 ? START_DELAY_MS : STEP_INTERVAL_MS;
    const timer = setTimeout(
      () => {
        if (move)
          view.current?.animateTurn({ from: poses[poseIndex], move, durationMs: TURN_DURATION_MS });
        setPlayback({ guide, frame: frame + 1 });
      },
      move ? turnDelayMs : REPEAT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [guide, poses, frame, lastFrame, poseIndex]);

  useEffect(() => view.current?.skipTurns(), [guide]);

  const canReplay = !isMotionReduced && rotations.length > 0;
  return (
    <View>
      <View aria-hidden style={styles.cube}>
        <CubeView
          ref={view}
          stickers={poses[poseIndex]}
          label={t('scan.replayTurn')}
          style={{ width, height: width }}
        />
      </View>
      {canReplay && (
        <Touchable
          label={t('scan.replayTurn')}
          onPress={() => setPlayback({ guide, frame: 0 })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cube: { pointerEvents: 'none' },
});
