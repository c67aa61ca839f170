/** Every release must open `version1.json`, so that file never changes. */
import fixture from './version1.json';
import { applyMoves } from '../../src/cube/moves';
import { formatMoves } from '../../src/cube/notation';
import { formatFacelets, isSolved } from '../../src/cube/state';
import type { Stores } from '../../src/stores/createStores';
import { decodeReplay } from '../../src/stores/history/records';
import { createFakeStorage } from '../fakes/storage';
import { loadStores } from '../support/history';

let stores: Stores;

beforeAll(async () => {
  const entries = Object.entries(fixture).map(
    ([key, value]) => [key, JSON.stringify(value)] as const,
  );
  stores = await loadStores(createFakeStorage(entries));
});

test('the settings open', () => {
  expect(stores.settings.getState().settings).toMatchObject({
    language: 'de',
    animSeconds: 1.5,
    palette: { W: '#232326', G: '#1fb855' },
    areLettersShown: true,
    isVibrationEnabled: false,
    areTurnButtonsShown: true,
    solveSize: 2,
  });
});

test('the half-finished scan opens', () => {
  const draft = stores.draft.getState().draft!;
  expect(formatFacelets(draft)).toBe('........GGRG............');
  expect(draft.faceletConfidences[10]).toBe(0.5);
  expect(draft.scanFaces[0].cells[2].rgb).toEqual([230, 80, 40]);
});

test('the active solve opens at its step', () => {
  const { solution, stepIndex } = stores.player.getState().activeSolve!;
  expect([formatMoves(solution.moves), stepIndex]).toEqual(["U R U' R'", 2]);
});

test('the practice run opens', () => {
  const { scramble, turns, startedAtMs } = stores.practice.getState().run;
  expect([formatMoves(scramble), formatMoves(turns), startedAtMs]).toEqual([
    'R U2',
    'M',
    1799582400000,
  ]);
});

test('the history opens, newest first', () => {
  expect(stores.history.getState().records).toMatchObject([
    { size: 2, title: 'Würfel 🧩', moveCount: 10 },
    { size: 2, elapsedMs: 9876, moveCount: 2, assisted: true },
    { size: 4, elapsedMs: 4321, moveCount: 3, assisted: false },
  ]);
});

test.each([0, 1, 2])('history record %i replays to a solved cube', (index) => {
  const { start, moves } = decodeReplay(stores.history.getState().records[index])!;
  expect(isSolved(applyMoves(start, moves))).toBe(true);
});

test('the saved solve keeps its stages', () => {
  const { stages } = decodeReplay(stores.history.getState().records[0])!;
  expect(stages[0]).toEqual({
    id: 'firstLayer',
    groups: [{ stepCount: 1 }, { stepCount: 3, algorithmId: 'rightTrigger', targetPiece: 'YRB' }],
  });
});
