import { listPlacements } from '../pieceCatalogue';
import type { PieceCatalogue, Placement } from '../pieceCatalogue';
import type { PartialCubeState } from '../types';
import { sumPlacementOrientation } from '../validation/solvability';

/** For each slot of one piece type, the placements that may still be in it. */
export type SlotOptions = readonly (readonly Placement[])[];

/** One placement for each slot of a piece type. */
export type Completion = readonly Placement[];

/** Completions are enumerated only up to this product of option counts. */
const MAX_COMBINATION_COUNT = 600;

/** Bit `piece` is set for each piece among `placements`. */
function getPieceMask(placements: readonly Placement[]): number {
  let mask = 0;
  for (let index = 0; index < placements.length; index++) mask |= 1 << placements[index].piece;
  return mask;
}

function hasSingleBit(mask: number): boolean {
  return mask !== 0 && (mask & (mask - 1)) === 0;
}

/** A piece identified in one slot leaves the others, and a piece that fits only one slot takes it. */
function eliminatePieces(options: SlotOptions): SlotOptions {
  const masks = options.map(getPieceMask);
  let identifiedPieces = 0;
  let seenPieces = 0;
  let repeatedPieces = 0;
  for (const mask of masks) {
    if (hasSingleBit(mask)) identifiedPieces |= mask;
    repeatedPieces |= seenPieces & mask;
    seenPieces |= mask;
  }

  const narrowed = options.map((placements, slotIndex) => {
    const mask = masks[slotIndex];
    const exclusivePieces = mask & ~repeatedPieces;
    const narrowedMask = exclusivePieces !== 0 ? exclusivePieces : mask & ~identifiedPieces;
    if (hasSingleBit(mask) || narrowedMask === mask) return placements;
    return placements.filter(({ piece }) => narrowedMask & (1 << piece));
  });
  const isStable = narrowed.every((placements, slotIndex) => placements === options[slotIndex]);
  return isStable ? options : eliminatePieces(narrowed);
}

/** The options of each slot, given that every piece occurs once. */
export function findSlotOptions(state: PartialCubeState, catalogue: PieceCatalogue): SlotOptions {
  return eliminatePieces(catalogue.slots.map((slot) => listPlacements(state, catalogue, slot)));
}

/**
 * Every choice from `options` with distinct pieces and a legal total twist or flip. Returns `null`
 * when there are too many combinations to enumerate.
 */
export function listCompletions(
  options: SlotOptions,
  orientationCount: number,
): Completion[] | null {
  const combinationCount = options.reduce((product, { length }) => product * length, 1);
  if (combinationCount > MAX_COMBINATION_COUNT) return null;
  if (combinationCount === 0) return [];

  const completions: Completion[] = [];
  const chosen: Placement[] = [];
  function choosePlacement(slotIndex: number, usedPieces: number): void {
    if (slotIndex === options.length) {
      if (sumPlacementOrientation(chosen, orientationCount) === 0) completions.push(chosen.slice());
      return;
    }
    for (const placement of options[slotIndex]) {
      const pieceBit = 1 << placement.piece;
      if (usedPieces & pieceBit) continue;
      chosen[slotIndex] = placement;
      choosePlacement(slotIndex + 1, usedPieces | pieceBit);
    }
  }
  choosePlacement(0, 0);
  return completions;
}
