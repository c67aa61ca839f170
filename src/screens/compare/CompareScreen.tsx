import Camera from 'lucide-react-native/icons/camera';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FaceComparison } from './FaceComparison';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsCompact } from '../../components/useIsCompact';
import { useIsTablet } from '../../components/useIsTablet';
import { createEmptyState } from '../../cube/state';
import { INPUT_ROUTES, removeEditorRoute } from '../../navigation';
import type { ScreenProps } from '../../navigation';
import { useIsCameraAvailable } from '../../platform/camera/useIsCameraAvailable';
import { useDraftStore, usePlayerStore } from '../../stores/context';
import { createDraft } from '../../stores/draft';
import { getStepState } from '../../stores/solutionStates';
import type { CubeDraft } from '../../stores/types';
import { sizes, spacing } from '../../theme';

/** "My cube looks different". The Player's step changes only when the user confirms a match. */
export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const { solution } = route.params;
  const { size, moves } = solution;
  const isCompact = useIsCompact();
  const isTablet = useIsTablet();
  const isCameraAvailable = useIsCameraAvailable();
  const setDraft = useDraftStore((state) => state.setDraft);
  const setActiveSolve = usePlayerStore((state) => state.setActiveSolve);
  const [stepIndex, setStepIndex] = useState(route.params.stepIndex);
  const expectedState = getStepState({ solution, stepIndex });
  const intro = t('compare.intro', { step: stepIndex, total: moves.length });
  useAnnouncement(intro);

  function continueFromStep() {
    setActiveSolve({ solution, stepIndex });
    navigation.goBack();
  }

  function startInput(draft: CubeDraft) {
    setDraft(draft);
    navigation.dispatch(removeEditorRoute);
    navigation.replace(INPUT_ROUTES[draft.source]);
  }

  const correctColours = () => startInput(createDraft(expectedState, 'manual'));
  const rescanCube = () => startInput(createDraft(createEmptyState(size), 'camera'));

  return (
    <Screen title={t('compare.title')}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText variant="caption" colour="textSecondary" isCentred>
          {intro}
        </AppText>
        <FaceComparison state={expectedState} />
      </ScrollView>
      <View style={styles.actions}>
        <View style={styles.stepRow}>
          <Button
            variant="secondary"
            icon={Undo2}
            label={t('compare.stepBack')}
            disabled={stepIndex === 0}
            onPress={() => setStepIndex(stepIndex - 1)}
            style={styles.stepBack}
          />
          <IconButton
            isFilled
            icon={Redo2}
            label={t('player.status.next')}
            disabled={stepIndex === moves.length}
            onPress={() => setStepIndex(stepIndex + 1)}
            style={{ width: isTablet ? sizes.tabletButton : sizes.button }}
          />
        </View>
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isCompact ? undefined : Paintbrush}
            label={t('compare.correct')}
            onPress={correctColours}
          />
          {isCameraAvailable && (
            <Button
              variant="secondary"
              icon={isCompact ? undefined : Camera}
              label={t('compare.rescan')}
              onPress={rescanCube}
            />
          )}
        </ButtonRow>
        <Button label={t('compare.matches')} onPress={continueFromStep} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
  stepRow: { flexDirection: 'row', gap: spacing.sm },
  stepBack: { flex: 1 },
  actions: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
});
