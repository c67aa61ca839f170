import { createSessionRecord, createSolveRecord } from './records';
import { computeAverageMs, findBestSession, listUnassistedSessions } from './statistics';
import { createSession, createSolution } from '../../../test/support/history';

const createSessions = (timesMs: number[]) =>
  timesMs.map((elapsedMs, index) => createSessionRecord(createSession(index, { elapsedMs })));

test('assisted sessions, other sizes and saved solves do not count', () => {
  const session = createSessionRecord(createSession(1));
  const records = [
    createSessionRecord(createSession(2, { assisted: true })),
    createSessionRecord(createSession(3, { size: 2 })),
    createSolveRecord(createSolution(4), 'Title', 0),
    session,
  ];
  expect(listUnassistedSessions(records, 3)).toEqual([session]);
});

test('the best session is the oldest with the lowest time', () => {
  const sessions = createSessions([9_000, 12_000, 9_000, 10_000]);
  expect(findBestSession(sessions)).toBe(sessions[2]);
});

test.each([
  ['drops the best and the worst time', [1_000, 10_000, 90_000, 11_000, 12_000], 11_000],
  ['drops only one of equal times', [5_000, 5_000, 8_000, 8_000, 8_000], 7_000],
  ['uses only the newest sessions', [4_000, 4_000, 4_000, 4_000, 4_000, 9_000, 9_000], 4_000],
  ['truncates single times', [1_000, 10_009, 10_009, 10_009, 90_000], 10_000],
  ['rounds the mean', [1_000, 10_000, 10_010, 10_010, 90_000], 10_010],
  ['is null for four sessions', [1_000, 2_000, 3_000, 4_000], null],
])('the average of 5 %s', (_, timesMs, expectedMs) => {
  expect(computeAverageMs(createSessions(timesMs), 5)).toBe(expectedMs);
});
