import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RunTimer } from './RunTimer';
import { AppText } from '../../components/AppText';
import { formatDuration } from '../../components/formatDuration';
import { useIsCompact } from '../../components/useIsCompact';
import { getMoveCount } from '../../stores/practiceRun';
import type { PracticeRun } from '../../stores/practiceRun';
import { spacing } from '../../theme';

type Props = { run: PracticeRun; bestTimeMs: number | null };

/** The timer, the move count and the time to beat. */
export function RunCounters({ run, bestTimeMs }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const captions = [t('common.moveCount', { count: getMoveCount(run) })];
  if (bestTimeMs !== null) captions.push(t('practice.best', { time: formatDuration(bestTimeMs) }));
  return (
    <View style={[styles.counters, isCompact && styles.compactCounters]}>
      <RunTimer run={run} />
      <AppText
        variant="caption"
        colour="textSecondary"
        style={[styles.caption, isCompact && styles.compactCaption]}
      >
        {captions.join(isCompact ? '\n' : ' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counters: { alignItems: 'center' },
  compactCounters: { flexDirection: 'row', gap: spacing.sm },
  caption: { fontVariant: ['tabular-nums'] },
  compactCaption: { flex: 1, textAlign: 'right' },
});
