import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ListRenderItemInfo } from 'react-native';

import { getDayStartMs } from './days';
import { HistoryRow } from './HistoryRow';
import { StatisticsCard } from './StatisticsCard';
import { useDateFormatters } from './useDateFormatters';
import { SectionHeading } from '../../components/SectionHeading';
import { CUBE_SIZES } from '../../cube/types';
import { isSession } from '../../stores/history/records';
import type { HistoryRecord } from '../../stores/history/records';
import { findBestSession, listUnassistedSessions } from '../../stores/history/statistics';
import { spacing } from '../../theme';

type Props = { records: readonly HistoryRecord[] };

/** Each row derives its own day heading, so no work is done for the rows that are off screen. */
export function HistoryList({ records }: Props) {
  const { formatDay, formatTime } = useDateFormatters();
  const [openRecordId, setOpenRecordId] = useState<string | null>(null);
  const latestSession = useMemo(() => records.find(isSession), [records]);
  const bestIds = useMemo(
    () => CUBE_SIZES.map((size) => findBestSession(listUnassistedSessions(records, size))?.id),
    [records],
  );

  function renderRecord({ item: record, index }: ListRenderItemInfo<HistoryRecord>) {
    const dayText = formatDay(record.createdAtMs);
    const isFirstOfDay =
      index === 0 ||
      getDayStartMs(records[index - 1].createdAtMs) !== getDayStartMs(record.createdAtMs);
    return (
      <View style={styles.item}>
        {isFirstOfDay && <SectionHeading title={dayText} />}
        <HistoryRow
          record={record}
          dayText={dayText}
          timeText={formatTime(record.createdAtMs)}
          isBest={bestIds.includes(record.id)}
          isOpen={record.id === openRecordId}
          onOpenRecordChange={setOpenRecordId}
        />
      </View>
    );
  }

  return (
    <FlatList
      data={records}
      renderItem={renderRecord}
      ListHeaderComponent={
        latestSession && <StatisticsCard records={records} initialSize={latestSession.size} />
      }
      windowSize={5}
      onScrollBeginDrag={() => setOpenRecordId(null)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  item: { paddingBottom: spacing.sm },
});
