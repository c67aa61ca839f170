import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoticeCard } from './NoticeCard';
import type { SolveFlow } from './useSolveFlow';
import { Button } from '../../components/Button';

/** Asks whether the real cube is at the Player's step, or still as entered. */
export function StartedSolveCard({ solveFlow }: { solveFlow: SolveFlow }) {
  const { t } = useTranslation();
  return (
    <NoticeCard
      tone="warning"
      title={t('editor.started.title')}
      message={t('editor.started.message')}
      action={{ label: t('editor.started.resume'), onPress: solveFlow.openPlayer }}
      onDismiss={solveFlow.dismissVerdict}
    >
      <Button
        variant="text"
        label={t('editor.started.restart')}
        onPress={() => solveFlow.solveDraft({ allowsAnyScheme: true, isRestart: true })}
        style={styles.restart}
      />
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  restart: { alignSelf: 'flex-start' },
});
