import type { Labels } from './countAssignment';
import { countOrientations } from './pieceAssignment';
import type { SolvedLabels } from './pieceAssignment';
import { createRange, getFaceletCount } from '../cube/geometry';
import type { Permutation } from '../cube/moves';
import { getPieceSlots } from '../cube/pieces';
import { FACES } from '../cube/types';
import type { CubeSize, Face } from '../cube/types';

export interface FaceRotation {
  readonly rotatedFaces: readonly Face[];
  readonly permutation: Permutation;
}

/** A pair of misread stickers spoils two pieces. */
const MAX_IMPOSSIBLE_PIECE_COUNT = 2;
/** More arrangements than this leave the rotation ambiguous. */
const MAX_CANDIDATE_COUNT = 12;

/** The facelet that moves to `index` when its face turns clockwise. */
export function findRotationSource(
  size: CubeSize,
  index: number,
  quarterTurnCount: number,
): number {
  if (quarterTurnCount === 0) return index;
  const offset = index % (size * size);
  const sourceOffset = (size - 1 - (offset % size)) * size + Math.floor(offset / size);
  return findRotationSource(size, index - offset + sourceOffset, quarterTurnCount - 1);
}

/**
 * The rotations of the six captures that leave the fewest impossible pieces. Of rotations that give
 * the same labels, only the one that turns the fewest faces is listed.
 */
export function listPlausibleRotations(labels: Labels, solved: SolvedLabels): FaceRotation[] {
  const { size } = solved;
  const { corners, edges } = getPieceSlots(size);
  const slots = [...corners, ...edges];
  const getFaceIndex = (index: number) => Math.floor(index / (size * size));
  const indices = createRange(getFaceletCount(size));
  const sources = createRange(4).map((turns) =>
    indices.map((index) => findRotationSource(size, index, turns)),
  );
  const encodePiece = (key: number, label: number) => key * 8 + label + 1;
  const pieceKeys = new Set(
    slots.flatMap((slot) =>
      createRange(countOrientations(size, slot)).map((shift) =>
        slot
          .map((_, index) => solved.facelets[slot[(index + shift) % slot.length]])
          .reduce(encodePiece, 0),
      ),
    ),
  );
  const slotsByLastFace = FACES.map((_, face) =>
    slots.filter((slot) => getFaceIndex(Math.max(...slot)) === face),
  );
  const distinctTurns = FACES.map((_, face) => {
    const patterns = sources.map((source) =>
      source.flatMap((index) => (getFaceIndex(index) === face ? labels[index] : [])).join(),
    );
    return createRange(4).filter((turns) => patterns.indexOf(patterns[turns]) === turns);
  });

  let bound = MAX_IMPOSSIBLE_PIECE_COUNT;
  let best: number[][] = [];
  function searchTurns(turns: number[], impossibleCount: number) {
    if (impossibleCount > bound) return;
    const face = turns.length;
    if (face === FACES.length) {
      if (impossibleCount < bound) best = [];
      bound = impossibleCount;
      best.push(turns);
      return;
    }
    distinctTurns[face].forEach((turn) => {
      const next = [...turns, turn];
      const addLabel = (key: number, index: number) =>
        encodePiece(key, labels[sources[next[getFaceIndex(index)]][index]]);
      const impossible = slotsByLastFace[face].filter(
        (slot) => !pieceKeys.has(slot.reduce(addLabel, 0)),
      );
      searchTurns(next, impossibleCount + impossible.length);
    });
  }
  searchTurns([], 0);

  if (best.length > MAX_CANDIDATE_COUNT) return [];
  return best.map((turns) => ({
    rotatedFaces: FACES.filter((_, face) => turns[face] !== 0),
    permutation: indices.map((index) => sources[turns[getFaceIndex(index)]][index]),
  }));
}
