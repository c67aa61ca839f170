import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { HeroCube } from './HeroCube';
import { ResumeDraftCard, ResumeSolutionCard } from './ResumeCards';
import { useUnfinishedWork } from './useUnfinishedWork';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SizePicker } from '../../components/SizePicker';
import { useIsCompact } from '../../components/useIsCompact';
import { createEmptyState } from '../../cube/state';
import { INPUT_ROUTES } from '../../navigation';
import { useIsCameraAvailable } from '../../platform/camera/useIsCameraAvailable';
import { useDraftStore, usePlayerStore, useSettingsStore } from '../../stores/context';
import { createDraft } from '../../stores/draft';
import type { CubeDraft } from '../../stores/types';
import { spacing } from '../../theme';

type DraftSource = CubeDraft['source'];

export function SolveTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const isCameraAvailable = useIsCameraAvailable();
  const size = useSettingsStore(({ settings }) => settings.solveSize);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const setDraft = useDraftStore((state) => state.setDraft);
  const setActiveSolve = usePlayerStore((state) => state.setActiveSolve);
  const { draft, activeSolve } = useUnfinishedWork();
  const [pendingSource, setPendingSource] = useState<DraftSource | null>(null);
  const hasUnfinishedWork = draft !== null || activeSolve !== null;

  function startInput(source: DraftSource) {
    setPendingSource(null);
    setActiveSolve(null);
    setDraft(createDraft(createEmptyState(size), source));
    navigation.navigate(INPUT_ROUTES[source]);
  }
  const requestInput = hasUnfinishedWork ? setPendingSource : startInput;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
    >
      <HeroCube size={size} />
      <AppText variant={isCompact ? 'counter' : 'title'} role="heading" isCentred>
        {t('solveTab.title')}
      </AppText>
      {!(isCompact && hasUnfinishedWork) && (
        <AppText variant="caption" colour="textSecondary" isCentred style={styles.subtitle}>
          {t('solveTab.subtitle')}
        </AppText>
      )}
      <SizePicker value={size} onChange={(solveSize) => updateSettings({ solveSize })} />
      {activeSolve && <ResumeSolutionCard activeSolve={activeSolve} />}
      {draft && <ResumeDraftCard draft={draft} />}
      {!isCameraAvailable && (
        <AppText variant="caption" colour="textSecondary" isCentred>
          {t('solveTab.noCamera')}
        </AppText>
      )}
      <Button
        label={t('solveTab.cameraInput')}
        icon={Camera}
        variant={isCameraAvailable ? 'primary' : 'secondary'}
        disabled={!isCameraAvailable}
        onPress={() => requestInput('camera')}
      />
      <Button
        label={t('solveTab.manualInput')}
        icon={Paintbrush}
        variant={isCameraAvailable ? 'secondary' : 'primary'}
        onPress={() => requestInput('manual')}
      />
      {pendingSource && (
        <ConfirmDialog
          title={t('solveTab.replace.title')}
          message={t('solveTab.replace.message')}
          confirmLabel={t('solveTab.replace.confirm')}
          onConfirm={() => startInput(pendingSource)}
          onCancel={() => setPendingSource(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
  compactContent: { gap: spacing.sm },
  subtitle: { marginTop: -spacing.sm, marginBottom: spacing.xs },
});
