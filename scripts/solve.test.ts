import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { applyMoves, countMoves } from '../src/cube/moves';
import { parseMoves } from '../src/cube/notation';
import { isSolved, parseState } from '../src/cube/state';

const SOLVED = 'WWWWRRRRGGGGYYYYOOOOBBBB';
const ONE_TURN = 'WWWWBBRRRRGGYYYYGGOOOOBB';
const JAPANESE = 'WWYOGOYYRBROBWBRRWOGGGBY';

function runScript(input, ...options) {
  const args = ['--import', 'tsx', path.join(__dirname, 'solve.ts'), ...options];
  const { status, stdout, stderr } = spawnSync(process.execPath, args, { input, encoding: 'utf8' });
  const lines = stdout.split('\n').filter((line) => line !== '');
  return { status, stderr, outputs: lines.map((line) => JSON.parse(line)) };
}

const solves = (facelets, { moves }) =>
  isSolved(applyMoves(parseState(facelets), parseMoves(2, moves)));

test('prints one solution per line, and no moves for a solved cube', () => {
  const { outputs } = runScript(`${ONE_TURN}\n${SOLVED}\n`);
  expect(outputs).toEqual([
    { moves: "U'", computeMs: expect.any(Number) },
    { moves: '', computeMs: expect.any(Number) },
  ]);
});

test('ignores a byte order mark, CRLF, blank lines, spaces and letter case', () => {
  const { outputs } = runScript(`\uFEFF${ONE_TURN}\r\n \r\n\r\nwwww bbrr rrgg\tyyyy ggoo oobb`);
  expect(outputs.map(({ moves }) => moves)).toEqual(["U'", "U'"]);
});

test('reports a malformed line and goes on', () => {
  expect(runScript(`WWW\n${SOLVED.replace('B', 'X')}\n${SOLVED}`)).toMatchObject({
    status: 0,
    outputs: [
      { errorCode: 'invalidInput', message: expect.stringContaining('received 3') },
      { errorCode: 'invalidInput', message: expect.stringContaining('facelet 20') },
      { moves: '' },
    ],
  });
});

test('prints a validation error with its corrections', () => {
  expect(runScript(SOLVED.replace('O', 'R')).outputs).toEqual([
    { errorCode: 'colourCountExceeded', faceletIndices: [16], suggestedStates: [SOLVED] },
  ]);
});

test('solves a non-standard arrangement only with --any-scheme', () => {
  expect(runScript(JAPANESE).outputs[0].errorCode).toBe('nonStandardScheme');
  expect(solves(JAPANESE, runScript(JAPANESE, '--any-scheme').outputs[0])).toBe(true);
});

describe('--method beginner', () => {
  test('lists a skipped stage with 0 moves', () => {
    expect(runScript(ONE_TURN, '--method', 'beginner').outputs[0].stages).toEqual([
      { id: 'firstLayer', moveCount: 0 },
      { id: 'orientLastLayer', moveCount: 0 },
      { id: 'permuteCorners', moveCount: 1 },
    ]);
  });

  test('does not count rotations', () => {
    const [{ moves, stages }] = runScript(JAPANESE, '--any-scheme', '--method=beginner').outputs;
    expect(moves).toContain('y');
    expect(stages.reduce((sum, { moveCount }) => sum + moveCount, 0)).toBe(
      countMoves(2, parseMoves(2, moves)),
    );
  });

  test('reports a 4x4 as invalid input', () => {
    expect(runScript('W'.repeat(96), '--method', 'beginner').outputs).toEqual([
      { errorCode: 'invalidInput', message: expect.stringContaining('--method beginner') },
    ]);
  });
});

test.each([
  [['--method', 'quick'], 'Expected --method fewestMoves or beginner, received "quick"'],
  [['--size'], "Unknown option '--size'"],
])('rejects the options %j', (options, message) => {
  expect(runScript(SOLVED, ...options)).toEqual({
    status: 1,
    stderr: expect.stringContaining(message),
    outputs: [],
  });
});
