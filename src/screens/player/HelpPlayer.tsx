import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerView } from './PlayerView';
import { getMovesBetween } from './steps';
import { usePracticeStore } from '../../stores/context';
import type { ActiveSolve, Solution } from '../../stores/types';

/** Help in Practice: every step, forward or back, also turns the practice cube. */
export function HelpPlayer({ initialSolution }: { initialSolution: Solution }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applyHelpMoves = usePracticeStore((state) => state.applyHelpMoves);
  const [{ solution, stepIndex }, setProgress] = useState<ActiveSolve>({
    solution: initialSolution,
    stepIndex: 0,
  });

  function changeStep(nextStepIndex: number) {
    applyHelpMoves(getMovesBetween(solution, stepIndex, nextStepIndex));
    setProgress({ solution, stepIndex: nextStepIndex });
  }

  return (
    <PlayerView
      title={t('player.helpTitle')}
      solution={solution}
      stepIndex={stepIndex}
      onStepChange={changeStep}
      onSolutionChange={(nextSolution) => setProgress({ solution: nextSolution, stepIndex: 0 })}
      onDone={navigation.goBack}
    />
  );
}
