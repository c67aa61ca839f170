const padNumber = (value: number) => String(value).padStart(2, '0');

/** Truncates to hundredths: "9.05", "1:42.37" or "1:02:03.40". */
export function formatDuration(durationMs: number): string {
  const hundredths = Math.floor(Math.max(0, durationMs) / 10);
  const seconds = Math.floor(hundredths / 100);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const fraction = padNumber(hundredths % 100);
  if (minutes === 0) return `${seconds}.${fraction}`;
  if (hours === 0) return `${minutes}:${padNumber(seconds % 60)}.${fraction}`;
  return `${hours}:${padNumber(minutes % 60)}:${padNumber(seconds % 60)}.${fraction}`;
}
