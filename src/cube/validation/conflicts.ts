import { findMinimum } from '../arrays';
import { getPieceCatalogues, listPlacements } from '../pieceCatalogue';
import type { PieceCatalogue } from '../pieceCatalogue';
import { getPieceSlots } from '../pieces';
import { NON_STANDARD_SCHEMES } from '../scheme';
import { STANDARD_SCHEME } from '../state';
import { COLOURS } from '../types';
import type { ColourScheme, PartialCubeState } from '../types';

/** Facelet indices of which at least one has a wrong colour. */
export type Conflict = readonly number[];

function findCatalogueConflicts(state: PartialCubeState, catalogue: PieceCatalogue): Conflict[] {
  const conflicts: Conflict[] = [];
  const faceletsByPiece = new Array<Conflict | undefined>(catalogue.slots.length);
  for (const slot of catalogue.slots) {
    const placements = listPlacements(state, catalogue, slot);
    if (placements.length === 0) conflicts.push(slot);
    if (placements.length !== 1) continue;
    const earlierSlot = faceletsByPiece[placements[0].piece];
    if (earlierSlot === undefined) faceletsByPiece[placements[0].piece] = slot;
    else conflicts.push(earlierSlot.concat(slot));
  }
  return conflicts;
}

/**
 * One conflict for each corner or edge that `scheme` lacks, and one for each duplicate together
 * with its first occurrence. The orientation of `scheme` does not matter.
 */
export function findPieceConflicts(state: PartialCubeState, scheme: ColourScheme): Conflict[] {
  const [corners, edges] = getPieceCatalogues(state.size, scheme);
  return findCatalogueConflicts(state, corners).concat(findCatalogueConflicts(state, edges));
}

/** One conflict for each colour that has too many centres. */
export function findCentreConflicts({ size, facelets }: PartialCubeState): Conflict[] {
  const { centres } = getPieceSlots(size);
  return COLOURS.map((colour) => centres.filter((index) => facelets[index] === colour)).filter(
    (indices) => indices.length > centres.length / COLOURS.length,
  );
}

/** The arrangement with the fewest piece conflicts. The standard one wins a tie. */
export function findClosestScheme(state: PartialCubeState): ColourScheme {
  const schemes = [STANDARD_SCHEME, ...NON_STANDARD_SCHEMES];
  return findMinimum(schemes, (scheme) => findPieceConflicts(state, scheme).length);
}

/** The distinct facelet indices of `groups`, ascending. */
export function mergeFaceletIndices(groups: readonly (readonly number[])[]): number[] {
  return Array.from(new Set(groups.flat())).sort((a, b) => a - b);
}
