import { formatDuration } from './formatDuration';

test.each([
  [0, '0.00'],
  [9_059, '9.05'],
  [59_999, '59.99'],
  [60_000, '1:00.00'],
  [102_379, '1:42.37'],
  [3_723_400, '1:02:03.40'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('formats a negative duration as zero', () => {
  expect(formatDuration(-500)).toBe('0.00');
});
