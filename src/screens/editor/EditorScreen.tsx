import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from './ActionBar';
import { ColourPalette } from './ColourPalette';
import { createEditorStickers } from './createEditorStickers';
import { NO_MARKS, getMarks } from './diagnosis';
import { DiagnosisCard } from './DiagnosisCard';
import { FaceButtons } from './FaceButtons';
import { Guide } from './Guide';
import { NoticeCard } from './NoticeCard';
import { RescanButton } from './RescanButton';
import { Stage } from './Stage';
import { StartedSolveCard } from './StartedSolveCard';
import { useEditor } from './useEditor';
import { useEditorView } from './useEditorView';
import { useFillOffer } from './useFillOffer';
import { useSolveFlow } from './useSolveFlow';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { usePreloadTables } from '../../components/solving/usePreloadTables';
import { useHaptics } from '../../components/useHaptics';
import { useIsCompact } from '../../components/useIsCompact';
import type { Face } from '../../cube/types';
import type { ScreenProps } from '../../navigation';
import { useIsCameraAvailable } from '../../platform/camera/useIsCameraAvailable';
import { useDraftStore, usePlayerStore } from '../../stores/context';
import { spacing } from '../../theme';

export function EditorScreen({ navigation }: ScreenProps<'Editor'>) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isCameraAvailable = useIsCameraAvailable();
  const playHaptic = useHaptics();
  const setStoredDraft = useDraftStore((state) => state.setDraft);
  const setActiveSolve = usePlayerStore((state) => state.setActiveSolve);
  const editor = useEditor();
  const { draft, paintFacelet } = editor;
  const view = useEditorView();
  const solveFlow = useSolveFlow(draft, view.showFacelets);
  const { verdictKind, diagnosis, dismissVerdict } = solveFlow;
  const { fillableCount, fillFacelets } = useFillOffer(editor);
  const [acknowledgedRotations, setAcknowledgedRotations] = useState<readonly Face[]>();
  usePreloadTables(draft.size);

  const marks = useMemo(() => (diagnosis ? getMarks(diagnosis) : NO_MARKS), [diagnosis]);
  const stickers = useMemo(() => createEditorStickers(draft, marks), [draft, marks]);
  // Painting answers this error, so it goes in the guide: a card would move the cube as it closes.
  const emptyFaceletError = diagnosis?.error.code === 'emptyFacelet' ? diagnosis.error : null;

  const handleFaceletPress = useCallback(
    (faceletIndex: number) => {
      playHaptic('selection');
      paintFacelet(faceletIndex);
    },
    [playHaptic, paintFacelet],
  );

  /** The guide returns to its holding instruction. */
  function selectFace(face: Face) {
    editor.acknowledgeBulkEdit();
    if (emptyFaceletError) dismissVerdict();
    view.showFace(face);
  }

  function solve() {
    setAcknowledgedRotations(draft.rotatedFaces);
    solveFlow.solveDraft();
  }

  function discardSolvedCube() {
    setStoredDraft(null);
    setActiveSolve(null);
    navigation.popTo('Home', { tab: 'solve' });
  }

  function renderCard() {
    if (diagnosis && !emptyFaceletError) {
      return <DiagnosisCard diagnosis={diagnosis} editor={editor} solveFlow={solveFlow} />;
    }
    if (verdictKind === 'solveStarted') return <StartedSolveCard solveFlow={solveFlow} />;
    if (verdictKind === 'alreadySolved') {
      return (
        <NoticeCard
          tone="success"
          title={t('editor.alreadySolved.title')}
          message={t('editor.alreadySolved.message')}
          action={{ label: t('common.done'), onPress: discardSolvedCube }}
          onDismiss={dismissVerdict}
        />
      );
    }
    const { rotatedFaces } = draft;
    if (rotatedFaces.length === 0 || rotatedFaces === acknowledgedRotations) return null;
    return (
      <NoticeCard
        tone="warning"
        title={t('editor.rotatedFaces.title')}
        message={t('editor.rotatedFaces.message', {
          count: rotatedFaces.length,
          faces: rotatedFaces.map((face) => t(`faces.${face}`)).join(', '),
        })}
        onDismiss={() => setAcknowledgedRotations(rotatedFaces)}
      />
    );
  }
  const card = renderCard();
  const isGuideShown = card === null || (!isCompact && diagnosis === null);

  return (
    <Screen
      title={t(`editor.title.${draft.source}`)}
      actions={
        <>
          {isCameraAvailable && <RescanButton draft={draft} />}
          <IconButton
            icon={Undo2}
            label={t('common.undo')}
            disabled={editor.undoStack.length === 0}
            onPress={editor.undo}
          />
        </>
      }
    >
      {isGuideShown && (
        <Guide editor={editor} view={view} stickers={stickers} error={emptyFaceletError} />
      )}
      <Stage stickers={stickers} view={view} onFaceletPress={handleFaceletPress} />
      <View style={[styles.controls, isCompact && styles.compactControls]}>
        {card}
        {(card === null || !isCompact) && (
          <FaceButtons state={draft} selectedFace={view.shownFace} onSelect={selectFace} />
        )}
        <ColourPalette
          state={draft}
          selectedColour={editor.selectedColour}
          onSelect={editor.selectColour}
        />
        <ActionBar
          isFlat={view.isFlat}
          isEmpty={!draft.facelets.some(Boolean)}
          fillableCount={fillableCount}
          onClear={editor.clear}
          onToggleView={() => view.toggleView(marks.focusedIndices)}
          onFill={fillFacelets}
          onSolve={solve}
        />
      </View>
      {solveFlow.solverDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexShrink: 1, gap: spacing.sm, paddingHorizontal: spacing.screen },
  compactControls: { gap: 6, paddingHorizontal: spacing.sm },
});
