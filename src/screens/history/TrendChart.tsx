import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { formatDuration } from '../../components/formatDuration';
import { colours, spacing } from '../../theme';

/** `timesMs` is oldest first. */
type Props = { timesMs: readonly number[] };

const CHART_HEIGHT = 76;
const MARKER_RADIUS = 5;
/** The filled area continues below the lowest point by this much. */
const BASE_HEIGHT = 14;

function computePoints(timesMs: readonly number[], width: number): [x: number, y: number][] {
  const maxMs = Math.max(...timesMs);
  const rangeMs = maxMs - Math.min(...timesMs);
  const plotHeight = CHART_HEIGHT - MARKER_RADIUS - BASE_HEIGHT;
  return timesMs.map((timeMs, index) => [
    1 + (index / (timesMs.length - 1)) * (width - MARKER_RADIUS - 1),
    MARKER_RADIUS + (rangeMs === 0 ? 0.5 : (maxMs - timeMs) / rangeMs) * plotHeight,
  ]);
}

export function TrendChart({ timesMs }: Props) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);

  if (timesMs.length < 2) {
    return (
      <AppText variant="caption" colour="textSecondary" isCentred>
        {t('history.statistics.trendHint')}
      </AppText>
    );
  }

  const points = computePoints(timesMs, width);
  const [lastX, lastY] = points[points.length - 1];
  const areaPoints = [...points, [lastX, CHART_HEIGHT], [points[0][0], CHART_HEIGHT]];
  const lastTimeText = formatDuration(timesMs[timesMs.length - 1]);
  const label = t('history.statistics.trendLabel', {
    first: formatDuration(timesMs[0]),
    last: lastTimeText,
  });

  return (
    <View accessible role="img" aria-label={label}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Polygon points={areaPoints.join(' ')} fill={colours.accent} fillOpacity={0.14} />
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={colours.accent}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle cx={lastX} cy={lastY} r={MARKER_RADIUS} fill={colours.accentBright} />
        </Svg>
      </View>
      <View style={styles.legend}>
        <AppText colour="textMuted" style={styles.legendText}>
          {t('history.statistics.trend', { count: timesMs.length })}
        </AppText>
        <AppText colour="textSecondary" style={styles.legendText}>
          {lastTimeText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  legend: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
  legendText: { flexShrink: 1, fontSize: 12 },
});
