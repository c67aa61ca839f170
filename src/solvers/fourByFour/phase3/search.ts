/** Phase 3 solves the centres, pairs the wings and removes the permutation parity. */
import type { SearchBudget } from '../../shared/searchBudget';
import { decodeIntegers } from '../../shared/tableEncoding';
import type { Tables } from '../../types';
import type { ReductionModel } from '../model';
import { DE_BRUIJN, getLastMove, PHASE_3_MOVE_COUNT } from '../moves';
import type { PieceState } from '../pieceState';
import { createCentreRanker, readCentres } from './centres';
import {
  CENTRE_MULTIPLIER,
  containsHash,
  FILTER_INDEX_BIT_COUNT,
  FILTER_LENGTH,
  FILTER_PATTERNS,
  HASH_OFFSETS,
  hashState,
  PAIRING_MULTIPLIER,
} from './filter';
import { buildPairingMoveTable, CHUNK_RANGE, readPairing, SOLVED_PAIRING } from './pairing';
import { CENTRE_RADII, WHOLE_STATE_DEPTH } from './pruning';

const MIN_FILTER_DEPTH = 9;
const UNFILTERED_MOVE_COUNT = 3;

/**
 * A short solution of at most `maxLength` moves that may follow `previousMoves`. Returns `null`
 * when it finds none, or when `budget` stops it.
 */
export type Phase3Search = (
  pieces: PieceState,
  previousMoves: readonly number[],
  maxLength: number,
  budget: SearchBudget,
) => number[] | null;

export function createPhase3Search(tables: Tables, model: ReductionModel): Phase3Search {
  const { bitIndices, phase3Moves } = model;
  const filter = tables.reductionPhase3Filter;
  const centreMoves = decodeIntegers(tables.reductionCentreMoves, 3);
  const masksByRadius: Int32Array[] = [];
  const centreMasksByDepth = CENTRE_RADII.map(
    (radius) =>
      (masksByRadius[radius] ??= decodeIntegers(tables[`reductionCentreMasks${radius}`], 3)),
  );
  const pairingMoves = buildPairingMoveTable(model);
  const rankCentres = createCentreRanker(model);
  // These are masks of columns, which index `phase3Moves`.
  const successorsByMove = model.successorMasks.map((moveMask) =>
    phase3Moves.reduce((mask, move, column) => mask | (((moveMask >> move) & 1) << column), 0),
  );
  const successorsByColumn = Int32Array.from(phase3Moves, (move) => successorsByMove[move]);

  return (pieces, previousMoves, maxLength, budget) => {
    let filterDepth = 0;

    /**
     * Returns the `depth` moves that solve the state, last move first. Invariant: the state passed
     * the filter if `depth` is at most `filterDepth`. The loop inlines `movePairing`, `hashState`
     * and `containsHash`.
     */
    function visitNode(
      pairing: number,
      centres: number,
      depth: number,
      successorMask: number,
    ): number[] | null {
      if (depth === 0) return pairing === SOLVED_PAIRING && centres === 0 ? [] : null;
      const childDepth = depth - 1;
      let mask = successorMask & centreMasksByDepth[childDepth][centres];
      if (mask === 0 || budget.spendNodes(1)) return null;

      const table = pairingMoves;
      const lowHalf = pairing & 0xffffff;
      const highHalf = (pairing - lowHalf) / 0x1000000;
      const rowA = (lowHalf & 0xfff) * PHASE_3_MOVE_COUNT;
      const rowB = (CHUNK_RANGE + (lowHalf >> 12)) * PHASE_3_MOVE_COUNT;
      const rowC = (2 * CHUNK_RANGE + (highHalf & 0xfff)) * PHASE_3_MOVE_COUNT;
      const rowD = (3 * CHUNK_RANGE + (highHalf >> 12)) * PHASE_3_MOVE_COUNT;
      const centreRow = centres * PHASE_3_MOVE_COUNT;
      const isFiltered = childDepth <= filterDepth;
      const hashesCentres = childDepth <= WHOLE_STATE_DEPTH;
      const hashOffset = HASH_OFFSETS[childDepth];

      for (; mask !== 0; mask &= mask - 1) {
        const column = bitIndices[((mask & -mask) * DE_BRUIJN) >>> 27];
        const child =
          table[rowA + column] + table[rowB + column] + table[rowC + column] + table[rowD + column];
        if (isFiltered) {
          const offset = hashesCentres
            ? hashOffset + centreMoves[centreRow + column] * CENTRE_MULTIPLIER
            : hashOffset;
          const hash = (child * PAIRING_MULTIPLIER + offset) | 0;
          const pattern = FILTER_PATTERNS[hash >>> FILTER_INDEX_BIT_COUNT];
          if ((filter[hash & (FILTER_LENGTH - 1)] & pattern) !== pattern) continue;
        }
        const childCentres = centreMoves[centreRow + column];
        const solution = visitNode(child, childCentres, childDepth, successorsByColumn[column]);
        if (solution !== null) return [...solution, phase3Moves[column]];
      }
      return null;
    }

    const pairing = readPairing(pieces.pairs);
    const centres = rankCentres(readCentres(pieces));
    const successorMask = successorsByMove[getLastMove(previousMoves)];
    for (let length = 0; length <= maxLength; length++) {
      filterDepth = Math.max(MIN_FILTER_DEPTH, length - UNFILTERED_MOVE_COUNT);
      if (length <= filterDepth && !containsHash(filter, hashState(pairing, centres, length))) {
        continue;
      }
      const solution = visitNode(pairing, centres, length, successorMask);
      if (solution !== null) return solution.reverse();
    }
    return null;
  };
}
