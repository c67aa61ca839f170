import { isSession } from './records';
import type { HistoryRecord, SessionRecord } from './records';
import type { CubeSize } from '../../cube/types';

const HUNDREDTH_MS = 10;

/** The sessions of `size` that count for bests and averages, in the order of `records`. */
export function listUnassistedSessions(
  records: readonly HistoryRecord[],
  size: CubeSize,
): SessionRecord[] {
  return records.filter(
    (record): record is SessionRecord =>
      record.size === size && isSession(record) && !record.assisted,
  );
}

/** `sessions` are newest first. The oldest of equal times keeps the record. */
export function findBestSession(sessions: readonly SessionRecord[]): SessionRecord | null {
  return sessions.reduce<SessionRecord | null>(
    (best, session) => (best === null || session.elapsedMs <= best.elapsedMs ? session : best),
    null,
  );
}

/**
 * The competition average of the first `count` sessions: the mean of their displayed times without
 * the best and the worst, rounded to hundredths. Null when there are fewer sessions.
 */
export function computeAverageMs(sessions: readonly SessionRecord[], count: number): number | null {
  if (sessions.length < count) return null;
  const hundredths = sessions
    .slice(0, count)
    .map(({ elapsedMs }) => Math.floor(elapsedMs / HUNDREDTH_MS))
    .sort((first, second) => first - second)
    .slice(1, -1);
  const sum = hundredths.reduce((total, value) => total + value, 0);
  return Math.round(sum / hundredths.length) * HUNDREDTH_MS;
}
