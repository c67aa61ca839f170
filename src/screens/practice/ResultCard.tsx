import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RunCounters } from './RunCounters';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { formatDuration } from '../../components/formatDuration';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsCompact } from '../../components/useIsCompact';
import { formatMoves } from '../../cube/notation';
import { useServices } from '../../platform/services';
import type { PracticeRun } from '../../stores/practiceRun';
import type { SavedSession } from '../../stores/types';
import { sizes, spacing } from '../../theme';

type Props = { run: PracticeRun; session: SavedSession; bestTimeMs: number | null };

export function ResultCard({ run, session, bestTimeMs }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { shareText } = useServices();
  const { size, scramble, elapsedMs, moveCount, assisted } = session;
  // History already holds this session, so the best time is its own when it set the record.
  const isNewBest = bestTimeMs === elapsedMs && !assisted;
  const values = { size, time: formatDuration(elapsedMs), count: moveCount };
  useAnnouncement(t('practice.result.announcement', values));

  function shareResult() {
    const lines = [
      t('practice.result.share', values),
      ...(assisted ? [t('practice.result.shareAssisted')] : []),
      t('practice.result.shareScramble', { moves: formatMoves(scramble) }),
    ];
    void shareText(lines.join('\n'));
  }

  return (
    <Card tone="success" style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.title, !isCompact && styles.centredTitle]}>
          <AppText variant="counter" colour="accentBright" role="heading">
            {t('practice.result.solved')}
          </AppText>
          {isNewBest && <Badge label={t('practice.result.newBest')} isHighlighted />}
          {assisted && <Badge label={t('practice.result.assisted')} />}
        </View>
        <IconButton icon={ShareIcon} label={t('common.share')} onPress={shareResult} />
      </View>
      <RunCounters run={run} bestTimeMs={isNewBest ? null : bestTimeMs} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // The margin balances the share button.
  centredTitle: { justifyContent: 'center', marginLeft: sizes.touchTarget - spacing.md },
});
