import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { diagnoseDraft, getMarks } from './diagnosis';
import type { Diagnosis } from './diagnosis';
import { useSolver } from '../../components/solving/useSolver';
import { useHaptics } from '../../components/useHaptics';
import { isComplete, isSolved } from '../../cube/state';
import type { CubeState } from '../../cube/types';
import { useStores } from '../../stores/context';
import type { CubeDraft } from '../../stores/types';

/** The answer to a press of Solve that did not start the solver. */
interface Verdict {
  /** The verdict is shown only while the draft has these facelets, so Undo brings it back. */
  readonly facelets: CubeDraft['facelets'];
  /** `null` when the cube is already solved. */
  readonly diagnosis: Diagnosis | null;
}

export type SolveFlow = ReturnType<typeof useSolveFlow>;

/** Validates the draft, then either opens the Player or holds what stands in the way. */
export function useSolveFlow(
  draft: CubeDraft,
  showFacelets: (faceletIndices: readonly number[]) => void,
) {
  const navigation = useNavigation();
  const stores = useStores();
  const playHaptic = useHaptics();
  const { startSolve, solverDialog } = useSolver();
  const [lastVerdict, setVerdict] = useState<Verdict | null>(null);
  const verdict = lastVerdict?.facelets === draft.facelets ? lastVerdict : null;

  function showDiagnosis(diagnosis: Diagnosis, facelets = draft.facelets) {
    setVerdict({ facelets, diagnosis });
    showFacelets(getMarks(diagnosis).focusedIndices);
  }

  function runSolver(state: CubeState) {
    const { activeSolve, setActiveSolve } = stores.player.getState();
    void startSolve({
      state,
      // A learner who recovers from a wrong turn keeps the beginner method.
      method: activeSolve?.solution.method ?? 'fewestMoves',
      onSolved(solution) {
        setActiveSolve({ solution, stepIndex: 0 });
        navigation.navigate('Player', { mode: 'solve' }, { pop: true });
      },
    });
  }

  function solveDraft({ facelets = draft.facelets, allowsAnyScheme = false } = {}) {
    const state = { size: draft.size, facelets };
    const diagnosis = diagnoseDraft({ ...draft, facelets }, allowsAnyScheme);
    if (diagnosis !== null) {
      playHaptic('error');
      showDiagnosis(diagnosis, facelets);
    } else if (isComplete(state) && !isSolved(state)) {
      setVerdict(null);
      runSolver(state);
    } else {
      playHaptic('success');
      setVerdict({ facelets, diagnosis: null });
    }
  }

  return {
    diagnosis: verdict?.diagnosis ?? null,
    isAlreadySolved: verdict?.diagnosis === null,
    solverDialog,
    solveDraft,
    showDiagnosis,
    dismissVerdict: () => setVerdict(null),
  };
}
