import { useKeepAwake } from 'expo-keep-awake';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import ShuffleIcon from 'lucide-react-native/icons/shuffle';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResultCard } from './ResultCard';
import { RunCounters } from './RunCounters';
import { TurnButtons } from './TurnButtons';
import { usePracticeActions } from './usePracticeActions';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CubeView } from '../../components/cube3d/CubeView';
import { SizePicker } from '../../components/SizePicker';
import { usePreloadTables } from '../../components/solving/usePreloadTables';
import { createStickers } from '../../components/stickers';
import { SuccessBurst } from '../../components/SuccessBurst';
import { useIsCompact } from '../../components/useIsCompact';
import { isSolved } from '../../cube/state';
import { useBestTimeMs, usePracticeStore, useSettingsStore } from '../../stores/context';
import { createSession, getRunStatus, getUndoMove } from '../../stores/practiceRun';
import { spacing } from '../../theme';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function PracticeTab() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const run = usePracticeStore((state) => state.run);
  const areTurnButtonsShown = useSettingsStore(({ settings }) => settings.areTurnButtonsShown);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const { cubeRef, celebratedRunId, solverDialog, ...actions } = usePracticeActions();
  const { size } = run.cube;
  const bestTimeMs = useBestTimeMs(size);
  usePreloadTables(size);

  const stickers = useMemo(() => createStickers(run.cube), [run.cube]);
  const status = getRunStatus(run);
  const session = createSession(run);
  const isInProgress = status === 'scrambled' || status === 'running';
  const isSpaceScarce = isCompact && isInProgress;
  const isHintShown = !areTurnButtonsShown && !isSpaceScarce;
  const isSizePickerShown = !(areTurnButtonsShown && isSpaceScarce);

  return (
    <View style={[styles.tab, isCompact && styles.compactTab]}>
      <View style={[styles.section, styles.header]}>
        {isSizePickerShown && (
          <SizePicker
            value={size}
            onChange={(nextSize) => nextSize !== size && actions.resetCube(nextSize)}
          />
        )}
        {session ? (
          <ResultCard run={run} session={session} bestTimeMs={bestTimeMs} />
        ) : (
          <RunCounters run={run} bestTimeMs={bestTimeMs} />
        )}
      </View>

      <View style={styles.stage}>
        <CubeView
          ref={cubeRef}
          stickers={stickers}
          label={t('practice.cubeLabel', { size })}
          onLayerTurn={session ? undefined : actions.applySwipeTurn}
          style={styles.stage}
        />
        {celebratedRunId === run.id && <SuccessBurst />}
      </View>

      {status !== 'solved' && (
        <>
          {isHintShown && (
            <View style={[styles.section, styles.hint]}>
              <AppText
                variant="caption"
                colour="textSecondary"
                isCentred
                style={isCompact && styles.compactHintText}
              >
                {t(`practice.hints.${isInProgress && run.isAssisted ? 'assisted' : status}`)}
              </AppText>
            </View>
          )}
          {areTurnButtonsShown && <TurnButtons size={size} onTurn={actions.applyButtonTurn} />}
          <View style={[styles.section, styles.tools]}>
            <Button
              variant="text"
              icon={UndoIcon}
              label={t('common.undo')}
              disabled={getUndoMove(run) === null}
              onPress={actions.undoTurn}
              style={styles.tool}
            />
            <Button
              variant={areTurnButtonsShown ? 'link' : 'text'}
              icon={KeyboardIcon}
              label={t('practice.turnButtons')}
              onPress={() => updateSettings({ areTurnButtonsShown: !areTurnButtonsShown })}
              style={styles.tool}
            />
          </View>
        </>
      )}

      <View style={styles.section}>
        <ButtonRow>
          <Button
            variant={isInProgress ? 'secondary' : 'primary'}
            icon={isCompact ? undefined : ShuffleIcon}
            label={t('practice.scramble')}
            onPress={actions.scrambleCube}
          />
          <Button
            variant="secondary"
            label={t('practice.reset')}
            disabled={status === 'idle' && run.turns.length === 0}
            onPress={() => actions.resetCube(size)}
          />
          <Button
            variant="secondary"
            label={t('practice.help')}
            disabled={isSolved(run.cube)}
            onPress={actions.openHelp}
          />
        </ButtonRow>
      </View>
      {status === 'running' && <KeepAwake />}
      {solverDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, paddingVertical: spacing.md },
  compactTab: { paddingVertical: spacing.sm },
  section: { paddingHorizontal: spacing.screen },
  header: { gap: spacing.sm },
  stage: { flex: 1 },
  // Two lines high, so that the cube keeps its size when the hint changes.
  hint: { minHeight: 38, justifyContent: 'center' },
  compactHintText: { fontSize: 12 },
  tools: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  tool: { flexShrink: 1 },
});
