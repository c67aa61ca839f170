import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import type { CubeViewHandle } from '../../components/cube3d/types';
import { useSolver } from '../../components/solving/useSolver';
import { createStickers } from '../../components/stickers';
import { useHaptics } from '../../components/useHaptics';
import { applyMoves } from '../../cube/moves';
import { createSolvedState } from '../../cube/state';
import type { CubeSize, CubeState, Move } from '../../cube/types';
import { useStores } from '../../stores/context';
import { getRunStatus, getUndoMove } from '../../stores/practiceRun';

const BUTTON_TURN_MS = 180;
const SCRAMBLE_TURN_MS = 120;
/** Only the end of a scramble is animated, so that the cube is ready in about half a second. */
const ANIMATED_SCRAMBLE_LENGTH = 6;

/** Each action changes the practice store, and animates the cube at `cubeRef` to match. */
export function usePracticeActions() {
  const navigation = useNavigation();
  const { practice } = useStores();
  const playHaptic = useHaptics();
  const { startSolve, solverDialog } = useSolver();
  const cubeRef = useRef<CubeViewHandle>(null);
  /** The run that was solved on this screen. A result that was restored gets no burst. */
  const [celebratedRunId, setCelebratedRunId] = useState<string | null>(null);

  // Read at the time of the event: two quick turns can arrive before React renders the first.
  const getRun = () => practice.getState().run;

  function animateTurn(from: CubeState, move: Move, durationMs: number) {
    cubeRef.current?.animateTurn({ from: createStickers(from), move, durationMs });
  }

  function playTurnFeedback() {
    const run = getRun();
    const isSolved = getRunStatus(run) === 'solved';
    playHaptic(isSolved ? 'success' : 'impact');
    if (isSolved) setCelebratedRunId(run.id);
  }

  function applySwipeTurn(move: Move) {
    practice.getState().applyTurn(move);
    playTurnFeedback();
  }

  function applyButtonTurn(move: Move) {
    if (getRunStatus(getRun()) === 'solved') return;
    // A button's notation matches the sides on screen only in the default view.
    cubeRef.current?.resetOrientation();
    animateTurn(getRun().cube, move, BUTTON_TURN_MS);
    applySwipeTurn(move);
  }

  function undoTurn() {
    const move = getUndoMove(getRun());
    if (move === null) return;
    animateTurn(getRun().cube, move, BUTTON_TURN_MS);
    practice.getState().undoTurn();
    playTurnFeedback();
  }

  function resetCube(size: CubeSize) {
    cubeRef.current?.skipTurns();
    cubeRef.current?.resetOrientation();
    practice.getState().resetCube(size);
  }

  function scrambleCube() {
    cubeRef.current?.skipTurns();
    practice.getState().scrambleCube(randomUUID());
    playHaptic('selection');
    const { scramble, cube } = getRun();
    for (let index = scramble.length - ANIMATED_SCRAMBLE_LENGTH; index < scramble.length; index++) {
      const from = applyMoves(createSolvedState(cube.size), scramble.slice(0, index));
      animateTurn(from, scramble[index], SCRAMBLE_TURN_MS);
    }
  }

  function openHelp() {
    void startSolve({
      state: getRun().cube,
      method: 'fewestMoves',
      onSolved(solution) {
        practice.getState().markAssisted();
        // The Player shows the default view, and Practice continues from the same picture.
        cubeRef.current?.resetOrientation();
        navigation.navigate('Player', { mode: 'help', solution });
      },
    });
  }

  return {
    cubeRef,
    celebratedRunId,
    solverDialog,
    applySwipeTurn,
    applyButtonTurn,
    undoTurn,
    resetCube,
    scrambleCube,
    openHelp,
  };
}
