import { computeParity, sumOrientation } from '../arrangement';
import { getPieceCatalogues, listPlacements } from '../pieceCatalogue';
import type { Placement } from '../pieceCatalogue';
import { findScheme } from '../scheme';
import type { ColourScheme, CubeState } from '../types';
import { findCentreConflicts, findPieceConflicts } from './conflicts';

/** A total twist of 1 is one corner turned clockwise, and 2 is one turned anticlockwise. */
export type SolvabilityFault =
  | { readonly code: 'twistedCorner'; readonly totalTwist: number }
  | { readonly code: 'flippedEdge' | 'swappedPieces' };

/** `placements` holds one placement for each slot of a piece type. */
export function sumPlacementOrientation(
  placements: readonly Placement[],
  orientationCount: number,
): number {
  const orientations = placements.map(({ orientation }) => orientation);
  return sumOrientation(orientations, orientationCount);
}

export function computePlacementParity(placements: readonly Placement[]): number {
  return computeParity(placements.map(({ piece }) => piece));
}

/** `state` must have no piece conflicts. For a 3x3, `scheme` must match its centres. */
export function findSolvabilityFault(
  state: CubeState,
  scheme: ColourScheme,
): SolvabilityFault | null {
  const [corners, edges] = getPieceCatalogues(state.size, scheme).map((catalogue) =>
    catalogue.slots.map((slot) => listPlacements(state, catalogue, slot)[0]),
  );
  const totalTwist = sumPlacementOrientation(corners, 3);
  if (totalTwist !== 0) return { code: 'twistedCorner', totalTwist };
  if (state.size !== 3) return null;
  if (sumPlacementOrientation(edges, 2) !== 0) return { code: 'flippedEdge' };
  const hasEqualParity = computePlacementParity(corners) === computePlacementParity(edges);
  return hasEqualParity ? null : { code: 'swappedPieces' };
}

/** True when `state` holds exactly the corners, edges and centres of `scheme`. */
export function hasAllPieces(state: CubeState, scheme: ColourScheme): boolean {
  return findPieceConflicts(state, scheme).length === 0 && findCentreConflicts(state).length === 0;
}

/** The scheme, standard or not, under which moves can solve `state`, or `null` for none. */
export function findLegalScheme(state: CubeState): ColourScheme | null {
  const scheme = findScheme(state);
  if (scheme === null || !hasAllPieces(state, scheme)) return null;
  return findSolvabilityFault(state, scheme) === null ? scheme : null;
}
