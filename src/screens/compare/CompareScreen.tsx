import Camera from 'lucide-react-native/icons/camera';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FaceComparison } from './FaceComparison';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { applyMoves } from '../../cube/moves';
import { createEmptyState } from '../../cube/state';
import type { ScreenProps } from '../../navigation';
import { useIsCameraAvailable } from '../../platform/camera/useIsCameraAvailable';
import { useDraftStore, usePlayerStore } from '../../stores/context';
import { createDraft } from '../../stores/draft';
import { spacing } from '../../theme';

/** "My cube looks different". The Player's step changes only when the user confirms a match. */
export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const { solution } = route.params;
  const { size, start, moves } = solution;
  const isCameraAvailable = useIsCameraAvailable();
  const setDraft = useDraftStore((state) => state.setDraft);
  const setActiveSolve = usePlayerStore((state) => state.setActiveSolve);
  const [stepIndex, setStepIndex] = useState(route.params.stepIndex);
  const expectedState = applyMoves(start, moves.slice(0, stepIndex));

  function continueFromStep() {
    setActiveSolve({ solution, stepIndex });
    navigation.goBack();
  }

  function correctColours() {
    setDraft(createDraft(expectedState, 'manual'));
    navigation.replace('Editor');
  }

  function rescanCube() {
    setDraft(createDraft(createEmptyState(size), 'camera'));
    navigation.replace('Scan');
  }

  return (
    <Screen title={t('compare.title')}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText variant="caption" colour="textSecondary" isCentred aria-live="polite">
          {t('compare.intro', { step: stepIndex, total: moves.length })}
        </AppText>
        <FaceComparison state={expectedState} />
      </ScrollView>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('compare.stepBack')}
          disabled={stepIndex === 0}
          onPress={() => setStepIndex(stepIndex - 1)}
        />
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Paintbrush}
            label={t('compare.correct')}
            onPress={correctColours}
          />
          {isCameraAvailable && (
            <Button
              variant="secondary"
              icon={Camera}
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
  actions: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
});
