import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatDuration } from '../../components/formatDuration';
import { useIsCompact } from '../../components/useIsCompact';
import { getElapsedMs, getRunStatus } from '../../stores/practiceRun';
import type { PracticeRun } from '../../stores/practiceRun';

/** Not a multiple of 10, so that the last digit keeps changing. */
const TICK_INTERVAL_MS = 53;

/** The ticks are this component's own state, so that they render nothing else. */
export function RunTimer({ run }: { run: PracticeRun }) {
  const isCompact = useIsCompact();
  const status = getRunStatus(run);
  const isTicking = useIsFocused() && status === 'running';
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (!isTicking) return;
    const interval = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isTicking]);

  return (
    <AppText
      role="timer"
      testID="run-timer"
      variant="display"
      colour={status === 'idle' ? 'textMuted' : 'text'}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={isCompact && styles.compact}
    >
      {formatDuration(getElapsedMs(run, nowMs))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  compact: { fontSize: 30 },
});
