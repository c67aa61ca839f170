import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerView } from './PlayerView';
import { SaveDialog } from './SaveDialog';
import { useShowToast } from '../../components/Toast';
import { removeEditorRoute } from '../../navigation';
import type { ScreenProps } from '../../navigation';
import { useHistoryStore, usePlayerStore, useSavedTitle, useStores } from '../../stores/context';
import { isRedundantDraft } from '../../stores/draft';
import type { ActiveSolve, Solution } from '../../stores/types';

/** Follows the solution for a physical cube. Its step is stored, so it survives a restart. */
export function SolvePlayer() {
  const activeSolve = usePlayerStore((state) => state.activeSolve);
  // Done clears the store while this screen is still visible in the closing transition.
  const [shownSolve, setShownSolve] = useState(activeSolve);
  if (activeSolve !== null && activeSolve !== shownSolve) setShownSolve(activeSolve);
  return shownSolve && <ActiveSolvePlayer {...shownSolve} />;
}

function ActiveSolvePlayer({ solution, stepIndex }: ActiveSolve) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Player'>['navigation']>();
  const showToast = useShowToast();
  const setActiveSolve = usePlayerStore((state) => state.setActiveSolve);
  const stores = useStores();
  const saveSolve = useHistoryStore((state) => state.saveSolve);
  const savedTitle = useSavedTitle(solution.id);
  const [isSaveDialogOpen, setIsSaveDialogOpen] = useState(false);

  /** Keeps a draft that the user changed after solving it. */
  function discardRedundantDraft() {
    const { draft, setDraft } = stores.draft.getState();
    if (draft === null || !isRedundantDraft(draft, solution)) return;
    setDraft(null);
    navigation.dispatch(removeEditorRoute);
  }

  async function saveSolution(title: string) {
    setIsSaveDialogOpen(false);
    if (!(await saveSolve(solution, title))) return;
    showToast({ message: t('player.savedMessage') });
    discardRedundantDraft();
  }

  /** `createdAt` is kept, so that a draft changed since then does not become the source draft. */
  function replaceSolution(nextSolution: Solution) {
    setActiveSolve({ solution: { ...nextSolution, createdAt: solution.createdAt }, stepIndex: 0 });
  }

  function closePlayer() {
    if (stepIndex === solution.moves.length) {
      discardRedundantDraft();
      setActiveSolve(null);
    }
    navigation.popTo('Home', { tab: 'solve' });
  }

  return (
    <>
      <PlayerView
        title={t('player.title')}
        solution={solution}
        stepIndex={stepIndex}
        onStepChange={(nextStepIndex) => setActiveSolve({ solution, stepIndex: nextStepIndex })}
        onSolutionChange={replaceSolution}
        onCompare={() => navigation.navigate('Compare', { solution, stepIndex })}
        saveAction={{ isSaved: savedTitle !== null, onPress: () => setIsSaveDialogOpen(true) }}
        onDone={closePlayer}
      />
      {isSaveDialogOpen && (
        <SaveDialog
          solution={solution}
          savedTitle={savedTitle}
          onSave={saveSolution}
          onCancel={() => setIsSaveDialogOpen(false)}
        />
      )}
    </>
  );
}
