import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TrendChart } from './TrendChart';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { formatDuration } from '../../components/formatDuration';
import { Touchable } from '../../components/Touchable';
import { useIsCompact } from '../../components/useIsCompact';
import { CUBE_SIZES } from '../../cube/types';
import type { CubeSize } from '../../cube/types';
import type { HistoryRecord } from '../../stores/history/records';
import {
  computeAverageMs,
  findBestSession,
  listUnassistedSessions,
} from '../../stores/history/statistics';
import { colours, radii, sizes, spacing } from '../../theme';
import type { ThemeColour } from '../../theme';

type Props = { records: readonly HistoryRecord[]; initialSize: CubeSize };

const AVERAGE_COUNTS = [5, 12];
const MAX_TREND_POINT_COUNT = 30;

type FigureProps = { label: string; durationMs: number | null; colour?: ThemeColour };

function Figure({ label, durationMs, colour }: FigureProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const durationText = durationMs === null ? null : formatDuration(durationMs);
  return (
    <View
      accessible
      aria-label={`${label}, ${durationText ?? t('history.statistics.noValue')}`}
      style={styles.figure}
    >
      <AppText
        variant="counter"
        colour={durationText === null ? 'textMuted' : colour}
        isCentred
        style={isCompact && styles.compactDuration}
      >
        {durationText ?? '–'}
      </AppText>
      <AppText colour="textSecondary" isCentred style={styles.figureLabel}>
        {label}
      </AppText>
    </View>
  );
}

export function StatisticsCard({ records, initialSize }: Props) {
  const { t } = useTranslation();
  const [selectedSize, setSelectedSize] = useState(initialSize);
  const sessions = useMemo(
    () => listUnassistedSessions(records, selectedSize),
    [records, selectedSize],
  );
  const trendTimesMs = sessions
    .slice(0, MAX_TREND_POINT_COUNT)
    .map(({ elapsedMs }) => elapsedMs)
    .reverse();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="strong" role="heading" style={styles.title}>
          {t('history.statistics.title')}
        </AppText>
        <View role="radiogroup" aria-label={t('common.cubeSize')} style={styles.sizeGroup}>
          {CUBE_SIZES.map((size) => (
            <Touchable
              key={size}
              role="radio"
              label={t('common.size', { size })}
              aria-checked={size === selectedSize}
              onPress={() => setSelectedSize(size)}
              style={styles.sizeOption}
            >
              <View style={[styles.sizePill, size === selectedSize && styles.selectedSizePill]}>
                <AppText
                  variant="label"
                  colour={size === selectedSize ? 'accentBright' : 'textSecondary'}
                >
                  {t('common.size', { size })}
                </AppText>
              </View>
            </Touchable>
          ))}
        </View>
      </View>
      <View style={styles.figures}>
        <Figure
          label={t('history.statistics.best')}
          durationMs={findBestSession(sessions)?.elapsedMs ?? null}
          colour="accentBright"
        />
        <View style={styles.averages}>
          {AVERAGE_COUNTS.map((count) => (
            <Figure
              key={count}
              label={t('history.statistics.average', { count })}
              durationMs={computeAverageMs(sessions, count)}
            />
          ))}
        </View>
      </View>
      <TrendChart timesMs={trendTimesMs} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1 },
  sizeGroup: { flexDirection: 'row', marginRight: -spacing.xs },
  sizeOption: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  sizePill: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedSizePill: { backgroundColor: colours.fill },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.md },
  averages: { flexGrow: 2, flexDirection: 'row', gap: spacing.sm, maxWidth: '100%' },
  figure: { flexGrow: 1, flexShrink: 1 },
  compactDuration: { fontSize: 18 },
  figureLabel: { fontSize: 12 },
});
