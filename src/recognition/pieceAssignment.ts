import { munkres } from 'munkres';

import { assignByCount, sumCosts } from './countAssignment';
import type { CostMatrix, Labels } from './countAssignment';
import {
  computeParity,
  readArrangement,
  sumOrientation,
  writeArrangement,
} from '../cube/arrangement';
import type { Arrangement } from '../cube/arrangement';
import { findMinimum } from '../cube/arrays';
import { createRange } from '../cube/geometry';
import { getPieceSlots } from '../cube/pieces';
import type { Slot } from '../cube/pieces';
import type { Cube, CubeSize } from '../cube/types';

/** A solved cube of colour indices. It defines the pieces that exist. */
export type SolvedLabels = Cube<number>;

/** A 4x4 wing fits its slot one way only. */
export function countOrientations(size: CubeSize, slot: Slot): number {
  return size === 4 && slot.length === 2 ? 1 : slot.length;
}

/** Indexed by slot, piece and orientation. */
function computePieceCosts(costs: CostMatrix, solved: SolvedLabels, slots: readonly Slot[]) {
  const orientations = createRange(countOrientations(solved.size, slots[0]));
  return slots.map((slot) =>
    slots.map((piece) =>
      orientations.map((orientation) => {
        let sum = 0;
        for (let index = 0; index < slot.length; index++) {
          sum += costs[slot[(index + orientation) % slot.length]][solved.facelets[piece[index]]];
        }
        return sum;
      }),
    ),
  );
}

/** Places each piece once, by the Hungarian algorithm. */
export function arrangePieces(costs: CostMatrix, solved: SolvedLabels, slots: readonly Slot[]) {
  const pieceCosts = computePieceCosts(costs, solved, slots);
  const bestCosts = pieceCosts.map((row) => row.map((options) => Math.min(...options)));
  const permutation = slots.map(() => 0);
  const orientation = slots.map(() => 0);
  let cost = 0;
  for (const [slot, piece] of munkres(bestCosts)) {
    permutation[slot] = piece;
    orientation[slot] = pieceCosts[slot][piece].indexOf(bestCosts[slot][piece]);
    cost += bestCosts[slot][piece];
  }
  return { permutation, orientation, cost };
}

function listPieceTypes(size: CubeSize): (readonly Slot[])[] {
  const { corners, edges } = getPieceSlots(size);
  return [corners, edges].filter((slots) => slots.length > 0);
}

/** The cheapest labels that show every piece of `solved` once, at any twist, flip and parity. */
export function assignByPiece(costs: CostMatrix, solved: SolvedLabels): Labels {
  const { size } = solved;
  const { centres } = getPieceSlots(size);
  const facelets = [...solved.facelets];
  if (size === 4) {
    const centreCosts = centres.map((index) => costs[index]);
    assignByCount(centreCosts, 4).forEach((label, index) => (facelets[centres[index]] = label));
  }
  return listPieceTypes(size).reduce<Cube<number>>(
    (cube, slots) => writeArrangement(cube, solved, slots, arrangePieces(costs, solved, slots)),
    { size, facelets },
  ).facelets;
}

/** Every arrangement that reorients one piece, or swaps two pieces at any orientations. */
function listNeighbours({ permutation, orientation }: Arrangement, orientationCount: number) {
  const neighbours: Arrangement[] = [];
  for (let first = 0; first < permutation.length; first++) {
    for (let second = first; second < permutation.length; second++) {
      const swapped = [...permutation];
      swapped[first] = permutation[second];
      swapped[second] = permutation[first];
      for (let value = 0; value < orientationCount; value++) {
        const reoriented = [...orientation];
        reoriented[first] = value;
        const excess = sumOrientation(reoriented, orientationCount);
        reoriented[second] = (reoriented[second] + orientationCount - excess) % orientationCount;
        neighbours.push({ permutation: swapped, orientation: reoriented });
      }
    }
  }
  return neighbours;
}

/** `arrangements` has the corners, then the edges. */
function isSolvable(size: CubeSize, [corners, edges]: readonly Arrangement[]): boolean {
  if (sumOrientation(corners.orientation, 3) !== 0) return false;
  return (
    size !== 3 ||
    (sumOrientation(edges.orientation, 2) === 0 &&
      computeParity(edges.permutation) === computeParity(corners.permutation))
  );
}

/**
 * `labels` when they are solvable, else the cheapest solvable labels that differ in at most two
 * pieces, or `null` when there are none. `labels` must show every piece of `solved` once.
 */
export function findSolvableLabels(
  costs: CostMatrix,
  solved: SolvedLabels,
  labels: Labels,
): Labels | null {
  const { size } = solved;
  const cube = { size, facelets: labels };
  const pieceTypes = listPieceTypes(size).slice(0, size === 3 ? 2 : 1);
  const arrangements = pieceTypes.map((slots) => readArrangement(cube, solved, slots));
  if (isSolvable(size, arrangements)) return labels;

  const candidates = pieceTypes.flatMap((slots, type) =>
    listNeighbours(arrangements[type], slots[0].length)
      .filter((neighbour) =>
        isSolvable(
          size,
          arrangements.map((other, index) => (index === type ? neighbour : other)),
        ),
      )
      .map((neighbour) => writeArrangement(cube, solved, slots, neighbour).facelets),
  );
  if (candidates.length === 0) return null;
  return findMinimum(candidates, (candidate) => sumCosts(costs, candidate));
}
