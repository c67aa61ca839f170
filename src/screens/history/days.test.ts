import { classifyDay } from './days';

const NOW_MS = new Date('2027-03-01T00:10').getTime();

test.each([
  ['2027-03-01T00:00', 'today'],
  ['2027-02-28T23:59', 'yesterday'],
  ['2027-02-28T00:00', 'yesterday'],
  ['2027-02-27T23:59', 'thisYear'],
  ['2026-03-01T00:10', 'otherYear'],
])('local time %s is %s', (time, expected) => {
  expect(classifyDay(new Date(time).getTime(), NOW_MS)).toBe(expected);
});
