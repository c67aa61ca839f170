import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StageRow } from './StageRow';
import { containsStep, listStageRanges } from './steps';
import type { StageRange } from './steps';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useIsCompact } from '../../components/useIsCompact';
import type { CubeState } from '../../cube/types';
import type { Solution } from '../../stores/types';

type Props = {
  solution: Solution;
  /** The state before each step, followed by the final state. */
  states: readonly CubeState[];
  moveIndex: number;
  onOpen: () => void;
  onJump: (stepIndex: number) => void;
};

/** Names the current stage, and opens the list of stages. Renders nothing without stages. */
export function StageCard({ solution, states, moveIndex, onOpen, onJump }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [isListOpen, setIsListOpen] = useState(false);
  const stages = listStageRanges(solution);
  const currentStage = stages.find((stage) => containsStep(stage, moveIndex));
  if (currentStage === undefined) return null;

  function openList() {
    onOpen();
    setIsListOpen(true);
  }

  const closeList = () => setIsListOpen(false);

  function jumpToStage({ startIndex }: StageRange) {
    closeList();
    onJump(startIndex);
  }

  const getRowProps = (stage: StageRange) => ({
    stage,
    stageNumber: stages.indexOf(stage) + 1,
    stageCount: stages.length,
    endState: states[stage.endIndex],
    solvedState: states[states.length - 1],
  });

  return (
    <>
      <StageRow
        {...getRowProps(currentStage)}
        isGoalShown={!isCompact}
        icon={ChevronDown}
        onPress={openList}
      />
      {isListOpen && (
        <Dialog
          title={t('player.stages')}
          onDismiss={closeList}
          footer={<Button label={t('common.close')} variant="secondary" onPress={closeList} />}
        >
          {stages.map((stage) => (
            <StageRow
              key={stage.id}
              {...getRowProps(stage)}
              isGoalShown
              isSelected={stage === currentStage}
              onPress={() => jumpToStage(stage)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
