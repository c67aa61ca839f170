import type { Colour, CubeState } from './types';

/** Returns `state` with `colours[k]` at facelet `indices[k]`. */
export function paintFacelets(
  state: CubeState,
  indices: readonly number[],
  colours: readonly Colour[],
): CubeState {
  const facelets = state.facelets.slice();
  indices.forEach((index, offset) => (facelets[index] = colours[offset]));
  return { size: state.size, facelets };
}

/** Returns `state` with the colour of facelet `sources[k]` at facelet `destinations[k]`. */
export function copyFacelets(
  state: CubeState,
  sources: readonly number[],
  destinations: readonly number[],
): CubeState {
  const colours = sources.map((index) => state.facelets[index]);
  return paintFacelets(state, destinations, colours);
}

/** Returns `state` with the colours of facelets `first[k]` and `second[k]` exchanged. */
export function exchangeFacelets(
  state: CubeState,
  first: readonly number[],
  second: readonly number[],
): CubeState {
  return copyFacelets(state, first.concat(second), second.concat(first));
}
