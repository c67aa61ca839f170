import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerView } from './PlayerView';
import { SaveDialog } from './SaveDialog';
import { useShowToast } from '../../components/Toast';
import type { ScreenProps } from '../../navigation';
import {
  useDraftStore,
  useHistoryStore,
  usePlayerStore,
  useSavedTitle,
} from '../../stores/context';
import type { ActiveSolve } from '../../stores/types';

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
  const setDraft = useDraftStore((state) => state.setDraft);
  const saveSolve = useHistoryStore((state) => state.saveSolve);
  const savedTitle = useSavedTitle(solution.id);
  const [isSaveDialogOpen, setIsSaveDialogOpen] = useState(false);

  async function saveSolution(title: string) {
    setIsSaveDialogOpen(false);
    if (!(await saveSolve(solution, title))) return;
    showToast({ message: t('player.savedMessage') });
    setDraft(null);
    // Without its draft, the editor below this screen has nothing to go back to.
    const state = navigation.getState();
    const routes = state.routes.filter(({ name }) => name !== 'Editor');
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }

  function closePlayer() {
    navigation.popTo('Home', { tab: 'solve' });
    if (stepIndex === solution.moves.length) {
      setActiveSolve(null);
      setDraft(null);
    }
  }

  return (
    <>
      <PlayerView
        title={t('player.title')}
        solution={solution}
        stepIndex={stepIndex}
        onStepChange={(nextStepIndex) => setActiveSolve({ solution, stepIndex: nextStepIndex })}
        onSolutionChange={(nextSolution) =>
          setActiveSolve({ solution: nextSolution, stepIndex: 0 })
        }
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
