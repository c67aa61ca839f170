import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createSessionRecord, createSolveRecord } from '../../src/stores/history/records';
import type { HistoryRecord } from '../../src/stores/history/records';
import { createFakeStorage } from '../fakes/storage';
import { createRecords, createSession, createSolution, writeRecords } from '../support/history';
import { pressControl, renderApp, restartApp } from '../support/renderApp';

const SESSION = createSessionRecord(createSession(1, { elapsedMs: 31_409, moveCount: 38 }));
const SOLVE = createSolveRecord(createSolution(1), 'Desk cube', SESSION.createdAtMs + 1);

const createTimedSession = (index: number, overrides) =>
  createSessionRecord(createSession(index, overrides));
const queryRows = () => screen.queryAllByHintText('Replays the moves');
const getRowTitles = () => queryRows().map(({ props }) => props.accessibilityLabel.split(',')[0]);

async function openHistory(records: readonly HistoryRecord[]) {
  const storage = createFakeStorage();
  await writeRecords(storage, records);
  const services = await renderApp({ storage });
  await pressControl('History', 'tab');
  return { services, storage };
}

async function swipeRow(record: HistoryRecord, distance: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${record.id}`), [
      { state: State.ACTIVE, translationX: -distance },
      { state: State.END, translationX: -distance, velocityX: 0 },
    ]),
  );
}

test('acceptance check 11: a swipe deletes one of two items, and the other survives a restart', async () => {
  const { services } = await openHistory([SOLVE, SESSION]);
  await swipeRow(SOLVE, 220);
  await waitFor(() => expect(getRowTitles()).toEqual(['3×3 practice']));

  await restartApp(services);
  await pressControl('History', 'tab');
  expect(getRowTitles()).toEqual(['3×3 practice']);
});

test('a short swipe reveals a button that deletes the item', async () => {
  await openHistory([SOLVE, SESSION]);
  await swipeRow(SESSION, 70);
  await pressControl('Delete');
  expect(getRowTitles()).toEqual(['Desk cube']);
});

test('a long press reveals the delete button', async () => {
  await openHistory([SOLVE]);
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  await userEvent.longPress(queryRows()[0]);
  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
});

test('the accessibility action deletes the item', async () => {
  await openHistory([SOLVE, SESSION]);
  fireEvent(queryRows()[1], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await waitFor(() => expect(getRowTitles()).toEqual(['Desk cube']));
});

test('Undo restores a deleted item permanently', async () => {
  const { services } = await openHistory([SOLVE, SESSION]);
  await swipeRow(SOLVE, 220);
  await pressControl('Undo');
  await restartApp(services);
  await pressControl('History', 'tab');
  expect(getRowTitles()).toEqual(['Desk cube', '3×3 practice']);
});

test('a failed write shows "Could not save" and keeps the change on screen', async () => {
  const { storage } = await openHistory([SOLVE, SESSION]);
  storage.injectFault(['setItem', 'removeItem']);
  await swipeRow(SOLVE, 220);
  await screen.findByText('Could not save');
  expect(getRowTitles()).toEqual(['3×3 practice']);
});

test.each([
  ['Scan a cube', 'Solve'],
  ['Start practising', 'Practice'],
])('"%s" in the empty state opens the %s tab', async (buttonName, tabName) => {
  await openHistory([]);
  expect(screen.getByText('No solves yet — scan a cube or start practising.')).toBeOnTheScreen();
  await pressControl(buttonName);
  expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
});

test('the app opens while history loads, and History shows a loading state', async () => {
  const storage = createFakeStorage([['sessions:1', '']]);
  storage.intercept = (_, key) => key === 'sessions:1' && new Promise(() => undefined);
  await renderApp({ storage });
  await pressControl('History', 'tab');
  expect(screen.getByText('Loading your history…')).toBeOnTheScreen();
});

test('a session row has its size, time, date and move count', async () => {
  await openHistory([{ ...SESSION, createdAtMs: new Date('2020-05-17T18:42').getTime() }]);
  const name = '3×3 practice, Best, 31.40, 17 May 2020, 18:42, 38 moves';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('each day has one heading', async () => {
  const yesterday = new Date();
  yesterday.setDate(yesterday.getDate() - 1);
  await openHistory([
    { ...SESSION, createdAtMs: Date.now() },
    { ...SOLVE, createdAtMs: Date.now() },
    { ...SESSION, id: 'older', createdAtMs: yesterday.getTime() },
  ]);
  expect(screen.getAllByRole('heading', { name: /Today|Yesterday/ })).toHaveLength(2);
});

test('a faster assisted session is labelled, and is not the best', async () => {
  await openHistory([SESSION, createTimedSession(2, { elapsedMs: 5_000, assisted: true })]);
  expect(screen.getByRole('button', { name: /Assisted, 5\.00/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Best, 31.40')).toBeOnTheScreen();
});

test('the statistics follow the selected size', async () => {
  const smallSessions = [9, 10, 11, 12, 50].map((seconds, index) =>
    createTimedSession(-1 - index, { size: 2, elapsedMs: seconds * 1000 }),
  );
  await openHistory([SESSION, ...smallSessions]);
  await pressControl('2×2', 'radio');
  for (const label of [
    'Best, 9.00',
    'Average of 5, 11.00',
    'Average of 12, Not enough solves yet',
    'Chart of your recent times, from 50.00 to 9.00',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test.each([
  ['solve', SOLVE, 25],
  ['session', SESSION, SESSION.turns.split(' ').length],
])('pressing a %s replays it in the Player', async (_, record, stepCount) => {
  await openHistory([record]);
  await userEvent.press(queryRows()[0]);
  expect(await screen.findByText(new RegExp(`0 / ${stepCount}`))).toBeOnTheScreen();
});

test('pressing a record with corrupt moves explains that it cannot be replayed', async () => {
  await openHistory([{ ...SESSION, turns: 'Q' }]);
  await userEvent.press(queryRows()[0]);
  expect(screen.getByText('This item is damaged and cannot be replayed')).toBeOnTheScreen();
});

test('only a window of 11,000 records is rendered', async () => {
  await openHistory(createRecords(10_000, 1_000));
  await waitFor(() => expect(queryRows().length).toBeGreaterThan(0));
  expect(queryRows().length).toBeLessThan(50);
});
