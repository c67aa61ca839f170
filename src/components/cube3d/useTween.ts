import { useCallback, useMemo, useRef } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface TweenRun {
  readonly durationMs: number;
  /** `progress` ascends linearly from 0 to 1. */
  onProgress(progress: number): void;
  onEnd?(): void;
}

export interface Tween {
  /** Replaces the current run, whose `onEnd` is then never called. */
  start(run: TweenRun): void;
  stop(): void;
}

/**
 * A Reanimated timing animation that reports to the JS thread, where three draws. With reduced
 * motion a run shows its end at once but keeps its duration, so that playback keeps its pace.
 */
export function useTween(): Tween {
  const isMotionReduced = useReducedMotion();
  // Run n moves the clock from 2n to 2n + 1, so a late report of an earlier run is recognisable.
  const clock = useSharedValue(0);
  const state = useRef({ run: null as TweenRun | null, startValue: 0 });

  const reportClock = useCallback(
    (value: number) => {
      const { run, startValue } = state.current;
      const progress = value - startValue;
      if (run === null || progress <= 0) return;
      if (!isMotionReduced) run.onProgress(progress);
      if (progress < 1) return;
      state.current.run = null;
      run.onEnd?.();
    },
    [isMotionReduced],
  );

  useAnimatedReaction(
    () => clock.get(),
    (value) => scheduleOnRN(reportClock, value),
    [clock, reportClock],
  );

  return useMemo(
    () => ({
      start(run) {
        const startValue = state.current.startValue + 2;
        state.current = { run, startValue };
        run.onProgress(isMotionReduced ? 1 : 0);
        clock.set(startValue);
        clock.set(
          withTiming(startValue + 1, {
            duration: run.durationMs,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
          }),
        );
      },
      stop() {
        state.current.run = null;
      },
    }),
    [clock, isMotionReduced],
  );
}
