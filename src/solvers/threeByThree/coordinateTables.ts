import {
  DOWN_EDGES,
  EDGES_PER_GROUP,
  LAYER_EDGE_GROUP_COUNT,
  listEdgeSlots,
  listSolverMoves,
  MOVE_COUNT,
  rankEdgeGroup,
  rankFlip,
  rankSlice,
  SLICE_EDGES,
  UP_EDGES,
} from './coordinates';
import { getMoveCubies, SOLVED_CUBIES } from './cubies';
import type { Cubies } from './cubies';
import { SYMMETRY_COUNT } from './tableLayout';
import type { IntegerTableName } from './tableLayout';
import type { Arrangement } from '../../cube/arrangement';
import { getPieceSlots } from '../../cube/pieces';
import {
  FLIPS_PER_EDGE,
  multiplyArrangements,
  rankCornerPermutation,
  rankTwist,
  TWISTS_PER_CORNER,
} from '../shared/arrangements';
import {
  buildSymmetryClasses,
  buildSymmetryProducts,
  createConjugator,
  listUpDownSymmetries,
} from '../shared/symmetry';
import type { Conjugator, SymmetryClasses } from '../shared/symmetry';
import { buildCoordinateTable } from '../shared/tableBuilding';

type RankFunction = (arrangement: Arrangement) => number;

const KEY_MASK = 0xffffff;
const EDGE_COUNT = 12;
const BITS_PER_LAYER_SLOT = 3;

function buildPieceCoordinate(pieceType: keyof Cubies, rankPieces: RankFunction) {
  const orientationCount = pieceType === 'corners' ? TWISTS_PER_CORNER : FLIPS_PER_EDGE;
  return buildCoordinateTable(
    SOLVED_CUBIES[pieceType],
    listSolverMoves().map((move) => getMoveCubies(move)[pieceType]),
    (pieces, move) => multiplyArrangements(pieces, move, orientationCount),
    rankPieces,
  );
}

/** The index of the image of each move, at `symmetry * MOVE_COUNT + move`. */
function buildConjugateMoves(conjugators: readonly Conjugator[]): number[] {
  const moves = listSolverMoves().map((move) => getMoveCubies(move).corners);
  const ranks = moves.map(rankCornerPermutation);
  return conjugators.flatMap((conjugate) =>
    moves.map((move) => ranks.indexOf(rankCornerPermutation(conjugate(move)))),
  );
}

function buildCornerClasses(conjugators: readonly Conjugator[], rankCorners: RankFunction) {
  const { representatives, moveTable } = buildPieceCoordinate('corners', rankCorners);
  const classes = buildSymmetryClasses(representatives.length, SYMMETRY_COUNT, (value, symmetry) =>
    rankCorners(conjugators[symmetry](representatives[value])),
  );
  const classMoves = classes.representatives.flatMap((value) =>
    Array.from(
      moveTable.subarray(value * MOVE_COUNT, (value + 1) * MOVE_COUNT),
      (nextValue) => classes.symmetryCoordinates[nextValue],
    ),
  );
  return { ...classes, classMoves };
}

/** Spreads every bit over all 24. It is a bijection and commutes with XOR. */
function mixKey(key: number): number {
  let mixed = key;
  for (const shift of [7, 11, 5]) {
    mixed ^= (mixed << shift) & KEY_MASK;
    mixed ^= mixed >> (shift + 2);
  }
  return mixed;
}

function packBits(values: readonly number[]): number {
  return values.reduce((bits, value, index) => bits | (value << index), 0);
}

/** Bits 0–11: the flip of each slot. */
function describeFlips({ orientation }: Arrangement): number {
  return packBits(orientation);
}

/**
 * Bits 12–23: the slots that hold a slice edge. Bits 0–11: the flips that conjugation adds for
 * those slots, as a quarter rotation about U changes the reference facelet of a slice edge.
 */
function describeSlice(edges: Arrangement): number {
  const isSliceEdge = edges.permutation.map((piece) => Number(getGroup(piece) === SLICE_EDGES));
  return (packBits(isSliceEdge) << EDGE_COUNT) | describeFlips(edges);
}

/** Three bits for each of `pieces`, which are U or D edges: its slot. */
function describeLayerEdges({ permutation }: Arrangement, pieces: readonly number[]): number {
  return pieces.reduce(
    (bits, piece) => bits | (permutation.indexOf(piece) << (piece * BITS_PER_LAYER_SLOT)),
    0,
  );
}

function getGroup(piece: number): number {
  return Math.floor(piece / EDGES_PER_GROUP);
}

/**
 * One half of a position's key, at `value * MOVE_COUNT + symmetry`. With `cancelsSymmetry`, the
 * half also removes the symmetry that a class entry brings into the key.
 */
function buildKeys(
  states: readonly Arrangement[],
  cancelsSymmetry: boolean,
  describeConjugate: (state: Arrangement, symmetry: number) => number,
): Int32Array {
  const keys = new Int32Array(states.length * MOVE_COUNT);
  states.forEach((state, value) => {
    for (let symmetry = 0; symmetry < SYMMETRY_COUNT; symmetry++) {
      const key = mixKey(describeConjugate(state, symmetry));
      keys[value * MOVE_COUNT + symmetry] = cancelsSymmetry ? key ^ symmetry : key;
    }
  });
  return keys;
}

function buildEdgeTables(conjugators: readonly Conjugator[]) {
  const solved = SOLVED_CUBIES.edges;
  const flip = buildPieceCoordinate('edges', rankFlip);
  const slice = buildPieceCoordinate('edges', rankSlice);
  const buildLayerEdgeTables = (group: number) => {
    const { representatives, moveTable } = buildPieceCoordinate('edges', (edges) =>
      rankEdgeGroup(edges, group),
    );
    // Flipping the edges of the group marks them, so that a conjugate shows their images.
    const groupFlips = {
      ...solved,
      orientation: solved.permutation.map((piece) => Number(getGroup(piece) === group)),
    };
    const pieceImages = conjugators.map((conjugate) =>
      solved.permutation.filter((piece) => conjugate(groupFlips).orientation[piece] === 1),
    );
    const keys = buildKeys(
      representatives.slice(0, LAYER_EDGE_GROUP_COUNT),
      group === UP_EDGES,
      (edges, symmetry) => describeLayerEdges(conjugators[symmetry](edges), pieceImages[symmetry]),
    );
    return { moveTable, keys };
  };
  const upEdges = buildLayerEdgeTables(UP_EDGES);

  return {
    flipMoves: flip.moveTable,
    sliceMoves: slice.moveTable,
    edgeGroupMoves: upEdges.moveTable,
    flipKeys: buildKeys(flip.representatives, true, ({ orientation }, symmetry) =>
      describeFlips(conjugators[symmetry]({ ...solved, orientation })),
    ),
    sliceKeys: buildKeys(slice.representatives, false, ({ permutation }, symmetry) =>
      describeSlice(conjugators[symmetry]({ ...solved, permutation })),
    ),
    upEdgeKeys: upEdges.keys,
    downEdgeKeys: buildLayerEdgeTables(DOWN_EDGES).keys,
  };
}

interface CoordinateTables {
  readonly values: Readonly<Record<IntegerTableName, ArrayLike<number>>>;
  readonly twistStabilisers: SymmetryClasses['stabilisers'];
  readonly cornerStabilisers: SymmetryClasses['stabilisers'];
}

/** The move, class and key tables, before encoding. */
export function buildCoordinateTables(): CoordinateTables {
  const symmetries = listUpDownSymmetries(3);
  const cornerConjugators = symmetries.map((symmetry) =>
    createConjugator(getPieceSlots(3).corners, symmetry),
  );
  const edgeConjugators = symmetries.map((symmetry) => createConjugator(listEdgeSlots(), symmetry));
  const twist = buildCornerClasses(cornerConjugators, rankTwist);
  const corners = buildCornerClasses(cornerConjugators, rankCornerPermutation);
  return {
    values: {
      symmetryProducts: buildSymmetryProducts(symmetries),
      conjugateMoves: buildConjugateMoves(cornerConjugators),
      twistClasses: twist.symmetryCoordinates,
      twistClassMoves: twist.classMoves,
      cornerClasses: corners.symmetryCoordinates,
      cornerClassMoves: corners.classMoves,
      ...buildEdgeTables(edgeConjugators),
    },
    twistStabilisers: twist.stabilisers,
    cornerStabilisers: corners.stabilisers,
  };
}
