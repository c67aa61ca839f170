/**
 * Solves one cube per line of standard input, and prints one JSON object per line.
 *
 *     echo GGGGRRRRYYYYBBBBOOOOWWWW | npm run -s solve -- [--any-scheme] [--method beginner]
 */
import { parseArgs } from 'node:util';

import { runMain } from './lib/commandLine';
import { processLines } from './lib/lines';
import { readTables } from './lib/tableFiles';
import { countMoves } from '../src/cube/moves';
import { formatMoves } from '../src/cube/notation';
import { findCorrections } from '../src/cube/repair/corrections';
import { formatFacelets, isComplete, parseFacelets } from '../src/cube/state';
import type { CubeSize, CubeState, PartialCubeState } from '../src/cube/types';
import type { ValidationOptions } from '../src/cube/validation/types';
import { validateCube } from '../src/cube/validation/validate';
import { createCubeSolver, UNATTENDED_HOST } from '../src/solvers/cubeSolver';
import { SOLVE_METHODS } from '../src/solvers/types';
import type { SearchResult, SolveMethod } from '../src/solvers/types';

const solver = createCubeSolver(readTables);

function parseMethod(text: string): SolveMethod {
  const method = SOLVE_METHODS.find((candidate) => candidate === text);
  if (method === undefined) {
    throw new Error(`Expected --method ${SOLVE_METHODS.join(' or ')}, received "${text}"`);
  }
  return method;
}

function parseCube(line: string, method: SolveMethod): PartialCubeState {
  const state = parseFacelets(line);
  if (method === 'beginner' && state.size === 4) {
    throw new Error('Expected 24 or 54 facelets for --method beginner, received 96');
  }
  return state;
}

function summariseStages(size: CubeSize, { moves, stages }: SearchResult) {
  const remainingMoves = [...moves];
  return stages.map(({ id, groups }) => {
    const stageMoves = groups.flatMap(({ stepCount }) => remainingMoves.splice(0, stepCount));
    return { id, moveCount: countMoves(size, stageMoves) };
  });
}

function solveValidState(state: CubeState, method: SolveMethod): object {
  // Loading the tables is not part of `computeMs`.
  if (method === 'fewestMoves') solver.prepareSearch(state.size);
  const startMs = performance.now();
  const result = solver.solve(state, method, UNATTENDED_HOST);
  if (result === null) throw new Error('The search was cancelled');
  return {
    moves: formatMoves(result.moves),
    computeMs: Math.round(performance.now() - startMs),
    stages: method === 'beginner' ? summariseStages(state.size, result) : undefined,
  };
}

function solveCube(state: PartialCubeState, method: SolveMethod, options: ValidationOptions) {
  const error = validateCube(state, options);
  if (error === null && isComplete(state)) return solveValidState(state, method);
  return {
    errorCode: error?.code,
    faceletIndices: error?.faceletIndices,
    suggestedStates: findCorrections(state, options).map((correction) =>
      formatFacelets(correction.state),
    ),
  };
}

runMain(async () => {
  const { values } = parseArgs({
    options: {
      'any-scheme': { type: 'boolean', default: false },
      method: { type: 'string', default: 'fewestMoves' },
    },
  });
  const method = parseMethod(values.method);
  await processLines(
    (line) => parseCube(line, method),
    (state) => solveCube(state, method, { allowsAnyScheme: values['any-scheme'] }),
  );
});
