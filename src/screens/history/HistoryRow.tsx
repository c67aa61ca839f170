import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwipeableRow } from './SwipeableRow';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CubeThumbnail } from '../../components/CubeThumbnail';
import { formatDuration } from '../../components/formatDuration';
import { createStickers } from '../../components/stickers';
import { useShowToast } from '../../components/Toast';
import { useHaptics } from '../../components/useHaptics';
import { createEmptyState } from '../../cube/state';
import { useHistoryStore } from '../../stores/context';
import { decodeReplay, isSession } from '../../stores/history/records';
import type { HistoryRecord } from '../../stores/history/records';
import { spacing } from '../../theme';

type Props = {
  record: HistoryRecord;
  dayText: string;
  timeText: string;
  isBest: boolean;
  /** The delete button is revealed. */
  isOpen: boolean;
  onOpenRecordChange: (recordId: string | null) => void;
};

const THUMBNAIL_WIDTH = 48;

function useRowTexts({ record, timeText, isBest }: Props) {
  const { t } = useTranslation();
  const moveCountText = t('common.moveCount', { count: record.moveCount });
  if (!isSession(record)) {
    const sizeText = t('common.size', { size: record.size });
    return { title: record.title, details: [sizeText, timeText], result: moveCountText };
  }
  const bestBadge = isBest ? t('history.bestBadge') : undefined;
  return {
    title: t('history.sessionTitle', { size: record.size }),
    badge: record.assisted ? t('history.assistedBadge') : bestBadge,
    details: [timeText, moveCountText],
    result: formatDuration(record.elapsedMs),
  };
}

export const HistoryRow = memo(function HistoryRow(props: Props) {
  const { record, dayText, isBest, isOpen, onOpenRecordChange } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const playHaptic = useHaptics();
  const deleteRecord = useHistoryStore((state) => state.deleteRecord);
  const restoreRecord = useHistoryStore((state) => state.restoreRecord);
  const { title, badge, details, result } = useRowTexts(props);
  const solution = useMemo(() => decodeReplay(record), [record]);
  const stickers = useMemo(
    () => createStickers(solution?.start ?? createEmptyState(record.size)),
    [solution, record.size],
  );

  function openReplay() {
    if (solution === null) return showToast({ message: t('history.cannotReplay') });
    navigation.navigate('Player', { mode: 'replay', solution, title });
  }

  function deleteWithUndo() {
    playHaptic('impact');
    onOpenRecordChange(null);
    void deleteRecord(record.id);
    showToast({
      message: t('history.deleted', { title }),
      action: { label: t('common.undo'), onPress: () => void restoreRecord(record) },
    });
  }

  return (
    <SwipeableRow
      label={[title, badge, result, dayText, ...details].filter(Boolean).join(', ')}
      hint={t('history.replayHint')}
      gestureTestId={`swipe-${record.id}`}
      isOpen={isOpen}
      onOpenChange={(shouldOpen) => onOpenRecordChange(shouldOpen ? record.id : null)}
      onPress={openReplay}
      onDelete={deleteWithUndo}
    >
      <Card style={styles.card}>
        <CubeThumbnail stickers={stickers} width={THUMBNAIL_WIDTH} />
        <View style={styles.content}>
          <View style={styles.description}>
            <View style={styles.titleRow}>
              <AppText variant="strong" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              {badge !== undefined && <Badge label={badge} isHighlighted={isBest} />}
            </View>
            <AppText variant="caption" colour="textSecondary">
              {details.join(' · ')}
            </AppText>
          </View>
          <AppText variant="strong" style={styles.result}>
            {result}
          </AppText>
        </View>
      </Card>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  // `result` wraps below `description` when the row is too narrow for both.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  description: { flexGrow: 1, flexBasis: 150, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
  result: { fontVariant: ['tabular-nums'] },
});
