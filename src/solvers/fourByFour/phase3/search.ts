/** Phase 3 solves the centres, pairs the wings and removes the permutation parity. */
import type { SearchBudget } from '../../shared/searchBudget';
import { decodeIntegers } from '../../shared/tableEncoding';
import type { Tables } from '../../types';
import type { ReductionModel } from '../model';
import { getLastMove, listMoveIndices, PHASE_3_MOVE_COUNT } from '../moves';
import type { PieceState } from '../pieceState';
import { createCentreRanker, readCentres, SOLVED_CENTRE_VALUE } from './centres';
import {
  CENTRE_MULTIPLIER,
  createBitPatterns,
  getHashOffset,
  getSecondHash,
  hashState,
  INDEX_SCALE,
  isProbeSet,
  PAIRING_MULTIPLIER,
  PATTERN_INDEX_MASK,
  WHOLE_STATE_DEPTH,
} from './filter';
import { buildPairingMoveTable, CHUNK_RANGE, readPairing, SOLVED_PAIRING } from './pairing';

/**
 * The filter applies from this depth down, and in a longer search after the first three moves. Above
 * `PAIRING_RADIUS` it loses the solutions that spend nearly every move on the pairing, but each
 * unfiltered move would multiply the node count by 13.
 */
const MIN_FILTER_DEPTH = 9;
const UNFILTERED_MOVE_COUNT = 3;

/** With nearly paired wings the filter prunes little, and one prefix could take the whole budget. */
const NODE_LIMIT = 4000;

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
  const { phase3Mask, phase3Moves, successorMasks } = model;
  const filter = tables.reductionPhase3Filter;
  const patterns = createBitPatterns();
  const centreMoves = decodeIntegers(tables.reductionCentreMoves, 3);
  const pairingMoves = buildPairingMoveTable(model);
  const rankCentres = createCentreRanker(model);
  const columnsByLastMove = Array.from(successorMasks, (mask) =>
    listMoveIndices(mask & phase3Mask).map((move) => phase3Moves.indexOf(move)),
  );

  return (pieces, previousMoves, maxLength, budget) => {
    let filterDepth = 0;
    let nodeCount = 0;

    /**
     * Returns the `depth` moves that solve the state. Invariant: the state is in the filter if
     * `depth` is at most `filterDepth`. The loop inlines `movePairing`, `hashState` and the first
     * `isProbeSet`; a table entry is at its row offset plus the column of the move.
     */
    function visitNode(
      pairing: number,
      centres: number,
      depth: number,
      lastMove: number,
    ): number[] | null {
      if (depth === 0) {
        return pairing === SOLVED_PAIRING && centres === SOLVED_CENTRE_VALUE ? [] : null;
      }
      if (++nodeCount > NODE_LIMIT || budget.spendNodes(1)) return null;

      const table = pairingMoves;
      const lowHalf = pairing & 0xffffff;
      const highHalf = (pairing - lowHalf) / 0x1000000;
      const rowA = (lowHalf & 0xfff) * PHASE_3_MOVE_COUNT;
      const rowB = (CHUNK_RANGE + (lowHalf >> 12)) * PHASE_3_MOVE_COUNT;
      const rowC = (2 * CHUNK_RANGE + (highHalf & 0xfff)) * PHASE_3_MOVE_COUNT;
      const rowD = (3 * CHUNK_RANGE + (highHalf >> 12)) * PHASE_3_MOVE_COUNT;
      const centreRow = centres * PHASE_3_MOVE_COUNT;
      const childDepth = depth - 1;
      const isFiltered = childDepth <= filterDepth;
      const hashesCentres = childDepth <= WHOLE_STATE_DEPTH;
      const hashOffset = getHashOffset(childDepth);
      const columns = columnsByLastMove[lastMove];

      for (let index = columns.length - 1; index >= 0; index--) {
        const column = columns[index];
        const child =
          table[rowA + column] + table[rowB + column] + table[rowC + column] + table[rowD + column];
        if (isFiltered) {
          const offset = hashesCentres
            ? hashOffset + centreMoves[centreRow + column] * CENTRE_MULTIPLIER
            : hashOffset;
          const hash = (child * PAIRING_MULTIPLIER + offset) >>> 0;
          const pattern = patterns[hash & PATTERN_INDEX_MASK];
          if ((filter[(hash * INDEX_SCALE) | 0] & pattern) !== pattern) continue;
          if (!isProbeSet(filter, patterns, getSecondHash(hash))) continue;
        }
        const move = phase3Moves[column];
        const solution = visitNode(child, centreMoves[centreRow + column], childDepth, move);
        if (solution !== null) return [move, ...solution];
      }
      return null;
    }

    const pairing = readPairing(pieces.pairs);
    const centres = rankCentres(readCentres(pieces));
    for (let length = 0; length <= maxLength; length++) {
      filterDepth = Math.max(MIN_FILTER_DEPTH, length - UNFILTERED_MOVE_COUNT);
      const isPruned =
        length <= filterDepth && !isProbeSet(filter, patterns, hashState(pairing, centres, length));
      if (isPruned) continue;
      const solution = visitNode(pairing, centres, length, getLastMove(previousMoves));
      if (solution !== null) return solution;
    }
    return null;
  };
}
