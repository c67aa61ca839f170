import { getFaceletLocations, getOppositeFace } from './geometry';
import { getOrientations } from './orientations';
import { getPieceSlots } from './pieces';
import { STANDARD_SCHEME } from './state';
import { COLOURS, FACES } from './types';
import type { Colour, ColourScheme, CubeState, Face } from './types';

/**
 * `mirrored` has the standard opposite pairs in the other handedness. `japanese` has white
 * opposite blue and yellow opposite green.
 */
export type SchemeKind = 'standard' | 'mirrored' | 'japanese' | 'other';

const JAPANESE_SCHEME: ColourScheme = { ...STANDARD_SCHEME, D: 'B', B: 'Y' };

/** `colours` is in `FACES` order. */
function createScheme([U, R, F, D, L, B]: readonly Colour[]): ColourScheme {
  return { U, R, F, D, L, B };
}

/** The colour letters in `FACES` order. */
export function formatScheme({ U, R, F, D, L, B }: ColourScheme): string {
  return U + R + F + D + L + B;
}

/** `scheme` in each of the 24 whole-cube orientations, itself first. */
export function listSchemeOrientations(scheme: ColourScheme): ColourScheme[] {
  const locations = getFaceletLocations(3);
  const { centres } = getPieceSlots(3);
  return getOrientations(3).map(({ permutation }) =>
    createScheme(centres.map((index) => scheme[locations[permutation[index]].face])),
  );
}

function listOrderings(colours: readonly Colour[]): Colour[][] {
  if (colours.length === 0) return [[]];
  return colours.flatMap((first) =>
    listOrderings(colours.filter((colour) => colour !== first)).map((rest) => [first, ...rest]),
  );
}

/** Fixing U, and R as the first colour that D leaves, removes the 24 orientations. */
function listDistinctSchemes(): ColourScheme[] {
  const [upColour, ...otherColours] = FACES.map((face) => STANDARD_SCHEME[face]);
  return otherColours.flatMap((downColour) => {
    const [rightColour, ...sideColours] = otherColours.filter((colour) => colour !== downColour);
    return listOrderings(sideColours).map(([F, L, B]) =>
      createScheme([upColour, rightColour, F, downColour, L, B]),
    );
  });
}

/** The 29 colour arrangements that no rotation turns into the standard one or into each other. */
export const NON_STANDARD_SCHEMES: readonly ColourScheme[] = listDistinctSchemes().filter(
  (scheme) => formatScheme(scheme) !== formatScheme(STANDARD_SCHEME),
);

export function areSchemesEquivalent(a: ColourScheme, b: ColourScheme): boolean {
  return listSchemeOrientations(a).some((scheme) => formatScheme(scheme) === formatScheme(b));
}

function haveSameOpposites(a: ColourScheme, b: ColourScheme): boolean {
  return FACES.every((faceOfA) =>
    FACES.some(
      (faceOfB) =>
        a[faceOfA] === b[faceOfB] && a[getOppositeFace(faceOfA)] === b[getOppositeFace(faceOfB)],
    ),
  );
}

export function classifyScheme(scheme: ColourScheme): SchemeKind {
  if (areSchemesEquivalent(scheme, STANDARD_SCHEME)) return 'standard';
  if (haveSameOpposites(scheme, STANDARD_SCHEME)) return 'mirrored';
  return haveSameOpposites(scheme, JAPANESE_SCHEME) ? 'japanese' : 'other';
}

/** D, L and B come from the DBL corner. The opposite of a colour shares no corner with it. */
function readFaceColoursFromCorners({ size, facelets }: CubeState): (Colour | undefined)[] {
  const locations = getFaceletLocations(size);
  const { corners } = getPieceSlots(size);
  const cornerColours = corners.map((slot) => slot.map((index) => facelets[index]));
  const findOppositeColour = (colour: Colour) =>
    COLOURS.find((other) =>
      cornerColours.every((colours) => !(colours.includes(colour) && colours.includes(other))),
    );
  const fixedCornerIndices = corners
    .flat()
    .filter((index) => locations[index].position.every((coordinate) => coordinate < 0));

  const faceColours: Partial<Record<Face, Colour>> = {};
  for (const index of fixedCornerIndices) {
    faceColours[locations[index].face] = facelets[index];
    faceColours[getOppositeFace(locations[index].face)] = findOppositeColour(facelets[index]);
  }
  return FACES.map((face) => faceColours[face]);
}

/**
 * The colour of each face when `state` is solved in place, for any colour arrangement. A 3x3 keeps
 * its centres; a 2x2 or 4x4 keeps its DBL corner. Returns `null` when that does not give six
 * distinct colours. A result does not imply that `state` is valid.
 */
export function findScheme(state: CubeState): ColourScheme | null {
  const faceColours =
    state.size === 3
      ? getPieceSlots(3).centres.map((index) => state.facelets[index])
      : readFaceColoursFromCorners(state);
  const colours = faceColours.filter((colour) => colour !== undefined);
  return new Set(colours).size === FACES.length ? createScheme(colours) : null;
}
