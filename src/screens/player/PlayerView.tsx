import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HoldHint } from './HoldHint';
import { MethodPicker } from './MethodPicker';
import { MoveInstruction } from './MoveInstruction';
import { MoveStrip } from './MoveStrip';
import { PlaybackControls } from './PlaybackControls';
import { PlayerActions } from './PlayerActions';
import type { SaveAction } from './PlayerActions';
import { PlayerCube } from './PlayerCube';
import { PlayerOptions } from './PlayerOptions';
import { SolvedPanel } from './SolvedPanel';
import { StageCard } from './StageCard';
import { createStepStickers } from './stepStickers';
import { usePlayback } from './usePlayback';
import { useShareSolution } from './useShareSolution';
import type { CubeViewHandle } from '../../components/cube3d/types';
import { Screen } from '../../components/Screen';
import { useSolver } from '../../components/solving/useSolver';
import { useIsCompact } from '../../components/useIsCompact';
import type { SolveMethod } from '../../solvers/types';
import { useSettingsStore } from '../../stores/context';
import { listStates } from '../../stores/solutionStates';
import type { Solution } from '../../stores/types';
import { spacing } from '../../theme';

type Props = {
  title: string;
  solution: Solution;
  /** The number of steps that are done. */
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
  onDone: () => void;
  /** Enables the choice of method. The new solution starts from the current step's state. */
  onSolutionChange?: (solution: Solution) => void;
  onCompare?: () => void;
  saveAction?: SaveAction;
};

export function PlayerView(props: Props) {
  const { title, solution, stepIndex, onStepChange, onDone, onSolutionChange, onCompare } = props;
  const { size, moves } = solution;
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const cubeView = useRef<CubeViewHandle>(null);
  const defaultAnimSeconds = useSettingsStore(({ settings }) => settings.animSeconds);
  const [animSeconds, setAnimSeconds] = useState(defaultAnimSeconds);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const { startSolve, solverDialog } = useSolver();
  const shareSolution = useShareSolution(solution);

  const states = useMemo(() => listStates(solution), [solution]);
  const stickers = useMemo(
    () => createStepStickers(solution, states[stepIndex], stepIndex),
    [solution, states, stepIndex],
  );
  const playback = usePlayback({ cubeView, moves, stepIndex, stickers, animSeconds, onStepChange });

  // The text, the arrow and the strip describe the turning move, or else the next one.
  const { activeTurn } = playback;
  const moveIndex = activeTurn?.moveIndex ?? stepIndex;
  const isSolved = moveIndex === moves.length;

  /** For an action that covers the Player, which must not advance out of sight. */
  const pauseBefore = (action: () => void) => () => {
    playback.pausePlayback();
    action();
  };
  const saveAction = props.saveAction && {
    ...props.saveAction,
    onPress: pauseBefore(props.saveAction.onPress),
  };

  function changeMethod(method: SolveMethod) {
    if (onSolutionChange === undefined) return;
    playback.jumpToStep(stepIndex);
    void startSolve({ state: states[stepIndex], method, onSolved: onSolutionChange });
  }
  const canChangeMethod = onSolutionChange !== undefined && size !== 4 && stepIndex < moves.length;
  const methodPicker = canChangeMethod && (
    <MethodPicker method={solution.method} onChange={changeMethod} />
  );

  // A short screen shows either the current move or the options, so that the cube keeps its size.
  const isMoveShown = !isCompact || !areOptionsOpen;
  const areOptionsShown = !isCompact || areOptionsOpen;

  return (
    <Screen
      title={title}
      actions={!isSolved && <PlayerActions saveAction={saveAction} onDone={onDone} />}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {!isSolved && (
          <View style={[styles.section, isCompact && styles.compactContent]}>
            {areOptionsShown && methodPicker}
            {isMoveShown && (
              <StageCard
                solution={solution}
                states={states}
                moveIndex={moveIndex}
                onOpen={playback.pausePlayback}
                onJump={playback.jumpToStep}
              />
            )}
            <HoldHint state={states[moveIndex]} />
          </View>
        )}
        <PlayerCube
          ref={cubeView}
          stickers={stickers}
          label={t('player.cube', { step: stepIndex, total: moves.length })}
          arrowMove={isSolved || activeTurn?.isReversed ? null : moves[moveIndex]}
          isSolved={isSolved}
          areOptionsOpen={areOptionsOpen}
          onToggleOptions={() => setAreOptionsOpen(!areOptionsOpen)}
        />
        {isSolved ? (
          <SolvedPanel
            solution={solution}
            saveAction={saveAction}
            onPrevious={playback.stepBackward}
            onShare={shareSolution}
            onCompare={onCompare}
            onDone={onDone}
          />
        ) : (
          <>
            {isMoveShown && (
              <>
                <MoveInstruction
                  solution={solution}
                  stepIndex={stepIndex}
                  activeTurn={activeTurn}
                />
                <MoveStrip solution={solution} moveIndex={moveIndex} onJump={playback.jumpToStep} />
              </>
            )}
            <PlaybackControls
              playback={playback}
              canStepBackward={stepIndex > 0}
              canStepForward={stepIndex < moves.length}
            />
            {areOptionsShown && (
              <PlayerOptions
                animSeconds={animSeconds}
                onAnimSecondsChange={setAnimSeconds}
                onShare={pauseBefore(shareSolution)}
                onCompare={onCompare}
              />
            )}
          </>
        )}
      </View>
      {solverDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm },
  compactContent: { gap: spacing.xs },
  section: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
