import { createRange, getFaceletLocations, memoiseBySize } from './geometry';
import { getPieceSlots } from './pieces';
import type { Slot } from './pieces';
import { formatScheme } from './scheme';
import type { Colour, ColourScheme, CubeSize, PartialCubeState } from './types';

/** One way in which a real piece can occupy a slot. */
export interface Placement {
  /** As in `Arrangement`. */
  readonly piece: number;
  readonly orientation: number;
  /** In the order of the slot's facelets. */
  readonly colours: readonly Colour[];
}

/** The real corners, or the real edges, of one colour scheme. */
export interface PieceCatalogue {
  readonly slots: readonly Slot[];
  /** 3 for corners, 2 for 3x3 edges, and 1 for 4x4 wings, which cannot flip. */
  readonly orientationCount: number;
  /** Keyed by the colours of a slot, as base-7 digits in which 0 is an empty facelet. */
  readonly placementsByKey: readonly (readonly Placement[] | undefined)[];
}

const COLOUR_DIGITS: Readonly<Record<Colour, number>> = { W: 1, Y: 2, R: 3, O: 4, B: 5, G: 6 };
const KEY_BASE = 7;

/** The keys of `colours` with every subset of its facelets left empty. */
function listMatchingKeys(colours: readonly Colour[]): number[] {
  let keys = [0];
  for (const colour of colours) {
    const emptyKeys = keys.map((key) => key * KEY_BASE);
    keys = emptyKeys.concat(emptyKeys.map((key) => key + COLOUR_DIGITS[colour]));
  }
  return keys;
}

function createCatalogue(
  size: CubeSize,
  scheme: ColourScheme,
  slots: readonly Slot[],
  orientationCount: number,
): PieceCatalogue {
  const locations = getFaceletLocations(size);
  const placementsByKey = new Array<Placement[] | undefined>(KEY_BASE ** 3).fill(undefined);
  slots.forEach((slot, piece) => {
    for (const orientation of createRange(orientationCount)) {
      const colours = slot.map((_, offset) => {
        const solvedIndex = slot[(offset - orientation + slot.length) % slot.length];
        return scheme[locations[solvedIndex].face];
      });
      const placement = { piece, orientation, colours };
      for (const key of listMatchingKeys(colours)) (placementsByKey[key] ??= []).push(placement);
    }
  });
  return { slots, orientationCount, placementsByKey };
}

const getCatalogueCache = memoiseBySize(() => new Map<string, readonly PieceCatalogue[]>());

/** Corners, then edges. The edge catalogue of a 2x2 has no slots. */
export function getPieceCatalogues(
  size: CubeSize,
  scheme: ColourScheme,
): readonly PieceCatalogue[] {
  const cache = getCatalogueCache(size);
  let catalogues = cache.get(formatScheme(scheme));
  if (catalogues === undefined) {
    const { corners, edges } = getPieceSlots(size);
    catalogues = [
      createCatalogue(size, scheme, corners, 3),
      createCatalogue(size, scheme, edges, size === 3 ? 2 : 1),
    ];
    cache.set(formatScheme(scheme), catalogues);
  }
  return catalogues;
}

/** The placements that agree with the non-empty facelets of `slot`. */
export function listPlacements(
  { facelets }: PartialCubeState,
  catalogue: PieceCatalogue,
  slot: Slot,
): readonly Placement[] {
  let key = 0;
  for (let offset = 0; offset < slot.length; offset++) {
    const colour = facelets[slot[offset]];
    key = key * KEY_BASE + (colour === null ? 0 : COLOUR_DIGITS[colour]);
  }
  return catalogue.placementsByKey[key] ?? [];
}
