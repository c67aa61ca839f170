/** The local midnight that starts the day of `timeMs`, moved by `dayOffset` calendar days. */
export function getDayStartMs(timeMs: number, dayOffset = 0): number {
  const date = new Date(timeMs);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

type DayKind = 'today' | 'yesterday' | 'thisYear' | 'otherYear';

export function classifyDay(timeMs: number, nowMs = Date.now()): DayKind {
  const dayStartMs = getDayStartMs(timeMs);
  if (dayStartMs === getDayStartMs(nowMs)) return 'today';
  if (dayStartMs === getDayStartMs(nowMs, -1)) return 'yesterday';
  const isSameYear = new Date(timeMs).getFullYear() === new Date(nowMs).getFullYear();
  return isSameYear ? 'thisYear' : 'otherYear';
}
