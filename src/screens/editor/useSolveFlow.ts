import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { diagnoseDraft, getMarks } from './diagnosis';
import type { Diagnosis } from './diagnosis';
import { useSolver } from '../../components/solving/useSolver';
import { useHaptics } from '../../components/useHaptics';
import { isComplete, isSolved } from '../../cube/state';
import type { CubeState } from '../../cube/types';
import { useStores } from '../../stores/context';
import { hasSameFacelets, isSourceDraft } from '../../stores/draft';
import { getStepState } from '../../stores/solutionStates';
import type { CubeDraft } from '../../stores/types';

/** The answer to a press of Solve that did not start the solver. */
type Verdict = {
  /** The verdict is shown only while the draft has these facelets, so Undo brings it back. */
  readonly facelets: CubeDraft['facelets'];
} & (
  | { readonly kind: 'invalid'; readonly diagnosis: Diagnosis }
  | { readonly kind: 'alreadySolved' | 'solveStarted' }
);

export type SolveFlow = ReturnType<typeof useSolveFlow>;

/** Validates the draft, then either opens the Player or returns a verdict to show. */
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
    setVerdict({ kind: 'invalid', facelets, diagnosis });
    showFacelets(getMarks(diagnosis).focusedIndices);
  }

  function openPlayer() {
    setVerdict(null);
    // After "My cube looks different", the Player is already in the stack, below this screen.
    navigation.navigate('Player', { mode: 'solve' }, { pop: true });
  }

  function runSolver(state: CubeState) {
    const { activeSolve, setActiveSolve } = stores.player.getState();
    const previous = activeSolve?.solution;
    void startSolve({
      state,
      // A learner who recovers from a wrong turn keeps the beginner method.
      method: previous?.size === state.size ? previous.method : 'fewestMoves',
      onSolved(solution) {
        setActiveSolve({ solution, stepIndex: 0 });
        openPlayer();
      },
    });
  }

  /** True when the real cube may no longer be as entered, because the user is part way through. */
  function isSolveStarted(): boolean {
    const { activeSolve } = stores.player.getState();
    const storedDraft = stores.draft.getState().draft;
    return (
      activeSolve !== null &&
      storedDraft !== null &&
      isSourceDraft(storedDraft, activeSolve.solution) &&
      activeSolve.stepIndex < activeSolve.solution.moves.length &&
      !hasSameFacelets(storedDraft, getStepState(activeSolve))
    );
  }

  function solveDraft({
    facelets = draft.facelets,
    allowsAnyScheme = false,
    isRestart = false,
  } = {}) {
    if (!isRestart && isSolveStarted()) return setVerdict({ kind: 'solveStarted', facelets });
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
      setVerdict({ kind: 'alreadySolved', facelets });
    }
  }

  return {
    verdictKind: verdict?.kind,
    diagnosis: verdict?.kind === 'invalid' ? verdict.diagnosis : null,
    solverDialog,
    solveDraft,
    openPlayer,
    showDiagnosis,
    dismissVerdict: () => setVerdict(null),
  };
}
