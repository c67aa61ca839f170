import {
  computeCrossProduct,
  computeDotProduct,
  getFaceletLocations,
  memoiseBySize,
} from './geometry';
import type { CubeSize } from './types';

/** The facelet indices of one piece position. */
export type Slot = readonly number[];

export interface PieceSlots {
  /** 8 triples. Each starts at its U or D facelet and continues clockwise. */
  readonly corners: readonly Slot[];
  /**
   * 2x2: none. 3x3: 12 pairs, each starting at its U or D facelet, or else its F or B facelet.
   * 4x4: 24 wing pairs, ordered by handedness: every move maps a first facelet to a first facelet.
   */
  readonly edges: readonly Slot[];
  /** Facelet indices, ascending: 0, 6 or 24 of them. */
  readonly centres: readonly number[];
}

/** U and D rank first, then F and B, then R and L. */
const REFERENCE_RANKS = { U: 0, D: 0, F: 1, B: 1, R: 2, L: 2 };

/** Groups facelet indices by cubie, each group sorted by `REFERENCE_RANKS`. */
function groupFaceletsByCubie(size: CubeSize): number[][] {
  const locations = getFaceletLocations(size);
  const groups = new Map<string, number[]>();
  locations.forEach(({ position }, index) => {
    const key = position.join();
    groups.set(key, [...(groups.get(key) ?? []), index]);
  });
  const getRank = (index: number) => REFERENCE_RANKS[locations[index].face];
  return Array.from(groups.values(), (group) => group.sort((a, b) => getRank(a) - getRank(b)));
}

/** True when `second` follows `first` anticlockwise. False for a 3x3 edge, which has no handedness. */
function isAnticlockwise(size: CubeSize, first: number, second: number): boolean {
  const locations = getFaceletLocations(size);
  const crossProduct = computeCrossProduct(locations[first].normal, locations[second].normal);
  return computeDotProduct(crossProduct, locations[first].position) > 0;
}

export const getPieceSlots = memoiseBySize((size): PieceSlots => {
  const groups = groupFaceletsByCubie(size);
  return {
    corners: groups
      .filter((group) => group.length === 3)
      .map(([a, b, c]) => (isAnticlockwise(size, a, b) ? [a, c, b] : [a, b, c])),
    edges: groups
      .filter((group) => group.length === 2)
      .map(([a, b]) => (isAnticlockwise(size, a, b) ? [b, a] : [a, b])),
    centres: groups.filter((group) => group.length === 1).flat(),
  };
});
