import * as fc from 'fast-check';

import { getRelevantFacelets, getStageGoal, getStagePicture } from './goals';
import { ALGORITHMS } from './method';
import { solveWithBeginnerMethod } from './solver';
import { arbitraryScheme, arbitraryState, recolour } from '../../../test/support/mistakes';
import { createRandomState, createSeededRandom } from '../../../test/support/random';
import { createRange, getFaceFaceletIndices } from '../../cube/geometry';
import { applyMoves, countMoves, invertMoves, isRotation } from '../../cube/moves';
import { formatMoves, parseMoves } from '../../cube/notation';
import { getPieceSlots } from '../../cube/pieces';
import { createSolvedState, formatFacelets, isSolved } from '../../cube/state';

const STAGE_IDS = {
  2: ['firstLayer', 'orientLastLayer', 'permuteCorners'],
  3: [
    'cross',
    'firstLayerCorners',
    'middleEdges',
    'lastLayerCross',
    'orientLastLayer',
    'permuteCorners',
    'permuteEdges',
  ],
};

const scramble = (size, notation) =>
  applyMoves(createSolvedState(size), parseMoves(size, notation));

/** The stages of the solution, each stage and group with its moves and the index at its end. */
function solveInStages(state) {
  const { moves, stages } = solveWithBeginnerMethod(state);
  let endIndex = 0;
  const splitStages = stages.map(({ id, groups }) => ({
    id,
    groups: groups.map((group) => {
      endIndex += group.stepCount;
      return { ...group, endIndex, moves: moves.slice(endIndex - group.stepCount, endIndex) };
    }),
    endIndex,
  }));
  return { moves, stages: splitStages, groups: splitStages.flatMap(({ groups }) => groups) };
}

/** The state after `stepCount` steps, and the solved cube as it is held at that point. */
function playSteps(state, moves, stepCount) {
  const laterRotations = moves.slice(stepCount).filter((move) => isRotation(state.size, move));
  return {
    current: applyMoves(state, moves.slice(0, stepCount)),
    solved: applyMoves(applyMoves(state, moves), invertMoves(state.size, laterRotations)),
  };
}

const readColours = ({ facelets }, indices) => indices.map((index) => facelets[index]).join('');

describe.each([2, 3])('size %i, in any orientation and colour scheme', (size) => {
  const forAllStates = (check) =>
    fc.assert(
      fc.property(arbitraryState(size), arbitraryScheme, (standardState, scheme) => {
        const state = recolour(standardState, scheme);
        check(state, solveInStages(state));
      }),
      { seed: 1, numRuns: 60 },
    );

  test('the solution solves the cube', () => {
    forAllStates((state, { moves }) => expect(isSolved(applyMoves(state, moves))).toBe(true));
  });

  test('the stages partition the steps in order', () => {
    forAllStates((_, { moves, stages }) => {
      expect(stages.map(({ id }) => id)).toEqual(STAGE_IDS[size]);
      expect(stages.at(-1).endIndex).toBe(moves.length);
    });
  });

  test('each stage reaches its goal with the earlier goals intact', () => {
    forAllStates((state, { moves, stages }) => {
      stages.forEach(({ endIndex }, stageIndex) => {
        const { current, solved } = playSteps(state, moves, endIndex);
        const goal = stages.slice(0, stageIndex + 1).flatMap(({ id }) => getStageGoal(size, id));
        expect(readColours(current, goal)).toBe(readColours(solved, goal));
      });
    });
  });

  test('an algorithm is always spelled in full and the same way', () => {
    forAllStates((_, { groups }) => {
      for (const { algorithmId, moves } of groups.filter((group) => group.algorithmId)) {
        expect(formatMoves(moves)).toBe(ALGORITHMS[algorithmId]);
      }
    });
  });

  test('after the cross, a set-up is at most a y rotation and a U move', () => {
    forAllStates((_, { stages }) => {
      const groups = stages.filter(({ id }) => id !== 'cross').flatMap((stage) => stage.groups);
      for (const { moves } of groups.filter((group) => !group.algorithmId)) {
        expect(formatMoves(moves)).toMatch(/^(y[2']?|U[2']?|y[2']? U[2']?)$/);
      }
    });
  });

  test('a target piece is solved at the end of its groups', () => {
    const { corners, edges } = getPieceSlots(size);
    forAllStates((state, { moves, groups }) => {
      groups.forEach(({ targetPiece, endIndex }, groupIndex) => {
        if (!targetPiece || groups[groupIndex + 1]?.targetPiece === targetPiece) return;
        const { current, solved } = playSteps(state, moves, endIndex);
        const sortLetters = (letters) => [...letters].sort().join('');
        const slot = [...corners, ...edges].find(
          (candidate) => sortLetters(readColours(solved, candidate)) === sortLetters(targetPiece),
        );
        expect(readColours(current, slot)).toBe(readColours(solved, slot));
      });
    });
  });

  test('solving again from the end of a stage skips that stage and the earlier ones', () => {
    forAllStates((state, { moves, stages }) => {
      stages.forEach(({ endIndex }, stageIndex) => {
        const resumed = solveWithBeginnerMethod(applyMoves(state, moves.slice(0, endIndex)));
        expect(resumed.stages.slice(0, stageIndex + 1).flatMap(({ groups }) => groups)).toEqual([]);
      });
    });
  });

  test('the relevant facelets of a first-layer stage hold its pieces wherever they are', () => {
    const stageId = size === 2 ? 'firstLayer' : 'firstLayerCorners';
    forAllStates((state, { moves }) => {
      const bottomColour = applyMoves(state, moves).facelets[getFaceFaceletIndices(size, 'D')[0]];
      const { corners, edges, centres } = getPieceSlots(size);
      const slots = [...corners, ...edges].filter((slot) =>
        readColours(state, slot).includes(bottomColour),
      );
      expect(new Set(getRelevantFacelets(size, stageId, moves))).toEqual(
        new Set([...slots.flat(), ...centres]),
      );
    });
  });
});

test.each([
  [2, 50],
  [3, 120],
])('the mean length on size %i is at most %i moves', (size, maxMeanMoveCount) => {
  const random = createSeededRandom(1);
  const moveCounts = createRange(200).map(() =>
    countMoves(size, solveWithBeginnerMethod(createRandomState(size, random)).moves),
  );
  expect(moveCounts.reduce((a, b) => a + b) / moveCounts.length).toBeLessThanOrEqual(
    maxMeanMoveCount,
  );
});

test.each([2, 3])('a solved cube of size %i lists every stage without groups', (size) => {
  expect(solveWithBeginnerMethod(scramble(size, "x y'"))).toEqual({
    moves: [],
    stages: STAGE_IDS[size].map((id) => ({ id, groups: [] })),
  });
});

test.each(['', 'y', 'y2', "y'"])(
  'a 2x2 keeps three solved corners, held after "%s"',
  (rotation) => {
    const { moves } = solveWithBeginnerMethod(scramble(2, `R U' R' ${rotation}`));
    expect(formatMoves(moves.filter((move) => !isRotation(2, move)))).toBe("R U R'");
  },
);

test('a 4x4 is rejected', () => {
  expect(() => solveWithBeginnerMethod(createSolvedState(4))).toThrow('received size 4');
});

test.each([
  [3, 'cross', '....W.... ....R..R. ....G..G. .Y.YYY.Y. ....O..O. ....B..B.'],
  [3, 'middleEdges', '....W.... ...RRRRRR ...GGGGGG YYYYYYYYY ...OOOOOO ...BBBBBB'],
  [3, 'lastLayerCross', '.W.WWW.W. ...RRRRRR ...GGGGGG YYYYYYYYY ...OOOOOO ...BBBBBB'],
  [3, 'permuteCorners', 'WWWWWWWWW R.RRRRRRR G.GGGGGGG YYYYYYYYY O.OOOOOOO B.BBBBBBB'],
  [2, 'firstLayer', '.... ..RR ..GG YYYY ..OO ..BB'],
  [2, 'orientLastLayer', 'WWWW ..RR ..GG YYYY ..OO ..BB'],
])('the picture of size %i, stage %s', (size, stageId, expected) => {
  const picture = getStagePicture(createSolvedState(size), stageId);
  expect(formatFacelets(picture)).toBe(expected.replaceAll(' ', ''));
});
