import { getElapsedMs, getMoveCount, getRunStatus, getUndoMove } from './practiceRun';
import { createFakeStorage } from '../../test/fakes/storage';
import { loadStores } from '../../test/support/history';
import { invertMoves } from '../cube/moves';
import { getMoveByLayers, invertTurns, parseMove, parseMoves } from '../cube/notation';
import { createSolvedState } from '../cube/state';

const START_MS = Date.UTC(2027, 0, 10);

const setTime = (offsetMs) => jest.spyOn(Date, 'now').mockReturnValue(START_MS + offsetMs);

async function loadPractice(storage = createFakeStorage()) {
  const stores = await loadStores(storage);
  const practice = stores.practice.getState();
  const getRun = () => stores.practice.getState().run;
  return {
    storage,
    practice,
    getRun,
    getRecords: () => stores.history.getState().records,
    getSolution: () => invertMoves(getRun().cube.size, [...getRun().scramble, ...getRun().turns]),
  };
}

async function loadScrambled() {
  const context = await loadPractice();
  context.practice.scrambleCube('run');
  return context;
}

beforeEach(() => setTime(0));
afterEach(() => jest.restoreAllMocks());

test.each([
  [2, 11],
  [3, 25],
  [4, 40],
])('a size %i scramble has %i moves', async (size, expectedLength) => {
  const { practice, getRun } = await loadPractice();
  practice.resetCube(size);
  practice.scrambleCube('run');
  expect(getRun().scramble).toHaveLength(expectedLength);
});

test('the elapsed time runs from the first turn to the last', async () => {
  const { practice, getRun, getSolution } = await loadScrambled();
  const [firstMove, ...otherMoves] = getSolution();
  setTime(5000);
  practice.applyTurn(firstMove);
  setTime(17_345);
  otherMoves.forEach(practice.applyTurn);
  expect(getElapsedMs(getRun(), START_MS + 99_000)).toBe(12_345);
});

test('a clock that is set back gives no negative time', async () => {
  const { practice, getRun } = await loadScrambled();
  practice.applyTurn(parseMove(3, 'R'));
  expect(getElapsedMs(getRun(), START_MS - 1000)).toBe(0);
});

test('a whole-cube rotation neither starts the timer nor counts', async () => {
  const { practice, getRun } = await loadScrambled();
  practice.applyTurn(parseMove(3, 'y'));
  expect([getRunStatus(getRun()), getMoveCount(getRun())]).toEqual(['scrambled', 0]);
});

test('a half turn and a slice turn count 1 each', async () => {
  const { practice, getRun } = await loadScrambled();
  parseMoves(3, 'R2 M').forEach(practice.applyTurn);
  expect(getMoveCount(getRun())).toBe(2);
});

test('Undo walks back through the turns, and each one counts', async () => {
  const { practice, getRun } = await loadScrambled();
  const { cube } = getRun();
  parseMoves(3, 'R U').forEach(practice.applyTurn);
  practice.undoTurn();
  practice.undoTurn();
  expect([getRun().cube, getMoveCount(getRun()), getUndoMove(getRun())]).toEqual([cube, 4, null]);
});

test('a cube solved in another orientation ends the run', async () => {
  const { practice, getRun, getSolution } = await loadScrambled();
  const solution = getSolution();
  const { axis, layers, turns } = solution.pop();
  // Turning the other two layers the opposite way solves the cube and rotates it.
  const otherMoves = [0, 1, 2]
    .filter((layer) => layer !== layers[0])
    .map((layer) => getMoveByLayers(3, axis, [layer], invertTurns(turns)));
  [...solution, ...otherMoves].forEach(practice.applyTurn);
  expect(getRunStatus(getRun())).toBe('solved');
});

test('a solved run is saved once, and ignores later moves', async () => {
  const { practice, getRun, getRecords, getSolution } = await loadScrambled();
  getSolution().forEach(practice.applyTurn);
  practice.applyHelpMoves(parseMoves(3, 'R'));
  expect(getRun().cube).toEqual(createSolvedState(3));
  expect(getRecords()).toMatchObject([{ id: 'run', moveCount: 25, assisted: false }]);
});

test('a run that Help solves is saved as assisted', async () => {
  const { practice, getRecords, getSolution } = await loadScrambled();
  practice.applyHelpMoves(getSolution());
  expect(getRecords()).toMatchObject([{ assisted: true }]);
});

test.each([
  ['Reset', (practice) => practice.resetCube(3)],
  ['Scramble', (practice) => practice.scrambleCube('next')],
  ['a size change', (practice) => practice.resetCube(4)],
])('%s abandons a run unsaved', async (_, abandonRun) => {
  const { practice, getRun, getRecords } = await loadScrambled();
  practice.applyTurn(parseMove(3, 'R'));
  abandonRun(practice);
  expect([getRun().turns, getRun().startedAtMs, getRecords()]).toEqual([[], null, []]);
});

test('solving the cube in free play saves nothing', async () => {
  const { practice, getRecords } = await loadPractice();
  parseMoves(3, "R R'").forEach(practice.applyTurn);
  expect(getRecords()).toEqual([]);
});

test('a run survives a restart', async () => {
  const { storage, practice, getRun } = await loadScrambled();
  parseMoves(3, "R M' U2").forEach(practice.applyTurn);
  practice.undoTurn();
  await new Promise(setImmediate);
  expect((await loadPractice(storage)).getRun()).toEqual(getRun());
});
