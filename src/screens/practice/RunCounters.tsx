import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RunTimer } from './RunTimer';
import { AppText } from '../../components/AppText';
import { formatDuration } from '../../components/formatDuration';
import { useIsCompact } from '../../components/useIsCompact';
import { useBestTimeMs } from '../../stores/context';
import { getMoveCount } from '../../stores/practiceRun';
import type { PracticeRun } from '../../stores/practiceRun';
import { spacing } from '../../theme';

/** The timer, the move count and the best time. */
export function RunCounters({ run }: { run: PracticeRun }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const bestTimeMs = useBestTimeMs(run.cube.size);
  return (
    <View style={[styles.counters, isCompact && styles.compactCounters]}>
      <RunTimer run={run} />
      <View style={isCompact ? styles.captionColumn : styles.captionRow}>
        <AppText variant="caption" colour="textSecondary" style={styles.caption}>
          {t('common.moveCount', { count: getMoveCount(run) })}
        </AppText>
        {bestTimeMs !== null && (
          <AppText variant="caption" colour="textMuted" style={styles.caption}>
            {t('practice.best', { time: formatDuration(bestTimeMs) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counters: { alignItems: 'center' },
  compactCounters: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  captionRow: { flexDirection: 'row', gap: spacing.md },
  captionColumn: { flexShrink: 1, alignItems: 'flex-end' },
  caption: { fontVariant: ['tabular-nums'] },
});
