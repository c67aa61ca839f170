import { findSizeByFaceletCount, getFaceletCount, getFaceletLocations } from './geometry';
import { COLOURS, FACES } from './types';
import type { ColourScheme, Cube, CubeSize, CubeState, Face, PartialCubeState } from './types';

export const STANDARD_SCHEME: ColourScheme = { U: 'W', R: 'R', F: 'G', D: 'Y', L: 'O', B: 'B' };

const EMPTY_FACELET_CHARACTER = '.';

export function createSolvedState(size: CubeSize, scheme = STANDARD_SCHEME): CubeState {
  return { size, facelets: getFaceletLocations(size).map(({ face }) => scheme[face]) };
}

export function createEmptyState(size: CubeSize): PartialCubeState {
  return { size, facelets: new Array<null>(getFaceletCount(size)).fill(null) };
}

export function isComplete(state: PartialCubeState): state is CubeState {
  return !state.facelets.includes(null);
}

/** True when every face is uniform, in any orientation and any colour scheme. */
export function isSolved({ size, facelets }: CubeState): boolean {
  const faceLength = size * size;
  return facelets.every((colour, index) => colour === facelets[index - (index % faceLength)]);
}

export function getFaceValues<Value>({ size, facelets }: Cube<Value>, face: Face): Value[] {
  const firstIndex = FACES.indexOf(face) * size * size;
  return facelets.slice(firstIndex, firstIndex + size * size);
}

/** One `WYROBG` letter per facelet, and `.` for an empty one. */
export function formatFacelets({ facelets }: PartialCubeState): string {
  return facelets.map((colour) => colour ?? EMPTY_FACELET_CHARACTER).join('');
}

/** The inverse of `formatFacelets`. Ignores case and white space, and throws on other input. */
export function parseFacelets(text: string): PartialCubeState {
  const characters = text.replace(/\s/g, '').toUpperCase();
  const size = findSizeByFaceletCount(characters.length);
  if (size === undefined) {
    throw new Error(`Expected 24, 54 or 96 facelets, received ${characters.length}`);
  }
  const facelets = characters.split('').map((character, index) => {
    const colour = COLOURS.find((candidate) => candidate === character);
    if (colour === undefined && character !== EMPTY_FACELET_CHARACTER) {
      throw new Error(`Expected one of "WYROBG." at facelet ${index}, received "${character}"`);
    }
    return colour ?? null;
  });
  return { size, facelets };
}

/** As `parseFacelets`, but also throws on an empty facelet. */
export function parseState(text: string): CubeState {
  const state = parseFacelets(text);
  if (!isComplete(state)) {
    throw new Error(`Expected a colour at facelet ${state.facelets.indexOf(null)}, received "."`);
  }
  return state;
}
