import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { RefObject } from 'react';
import { AppState } from 'react-native';

import type { CubeViewHandle } from '../../components/cube3d/types';
import type { StickerCube } from '../../components/stickers';
import { useHaptics } from '../../components/useHaptics';
import type { Move } from '../../cube/types';

/** While playing, the next move's arrow shows for this long before the layer turns. */
const PLAY_DELAY_MS = 400;

interface Options {
  cubeView: RefObject<CubeViewHandle | null>;
  moves: readonly Move[];
  stepIndex: number;
  animSeconds: number;
  /** The cube at `stepIndex`. */
  stickers: StickerCube;
  onStepChange: (stepIndex: number) => void;
}

export interface QueuedTurn {
  moveIndex: number;
  isReversed: boolean;
}

/**
 * `stepIndex` changes on the press, and the animation follows from a queue, so no press is lost.
 * `activeTurn` is the turn that the cube is showing at the moment.
 */
export function usePlayback({
  cubeView,
  moves,
  stepIndex,
  animSeconds,
  stickers,
  onStepChange,
}: Options) {
  const playHaptic = useHaptics();
  const isFocused = useIsFocused();
  const [queuedTurns, setQueuedTurns] = useState<readonly QueuedTurn[]>([]);
  const [isPlaying, setIsPlaying] = useState(false);
  const isAnimating = queuedTurns.length > 0;
  if (isPlaying && (!isFocused || stepIndex === moves.length)) setIsPlaying(false);

  function animateStep(isReversed: boolean) {
    const moveIndex = isReversed ? stepIndex - 1 : stepIndex;
    if (moveIndex < 0 || moveIndex >= moves.length) return;
    playHaptic('selection');
    setQueuedTurns((turns) => [...turns, { moveIndex, isReversed }]);
    cubeView.current?.resetOrientation();
    cubeView.current?.animateTurn({
      from: stickers,
      move: moves[moveIndex],
      isReversed,
      durationMs: animSeconds * 1000,
      onEnd: () => setQueuedTurns((turns) => turns.slice(1)),
    });
    onStepChange(isReversed ? stepIndex - 1 : stepIndex + 1);
  }

  const playNextStep = useEffectEvent(() => animateStep(false));
  useEffect(() => {
    if (!isPlaying || isAnimating) return;
    const timer = setTimeout(playNextStep, PLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, isAnimating, stepIndex]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setIsPlaying(false));
    return () => subscription.remove();
  }, []);

  const pausePlayback = () => setIsPlaying(false);

  return {
    activeTurn: isAnimating ? queuedTurns[0] : null,
    isPlaying,
    pausePlayback,
    togglePlayback: () => setIsPlaying(!isPlaying),
    stepForward() {
      pausePlayback();
      animateStep(false);
    },
    stepBackward() {
      pausePlayback();
      animateStep(true);
    },
    jumpToStep(nextStepIndex: number) {
      pausePlayback();
      cubeView.current?.skipTurns();
      cubeView.current?.resetOrientation();
      onStepChange(nextStepIndex);
    },
  };
}

export type Playback = ReturnType<typeof usePlayback>;
