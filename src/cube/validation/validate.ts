import { hasLowConfidence } from '../confidence';
import type { FaceletConfidences } from '../confidence';
import { createRange } from '../geometry';
import { getPieceSlots } from '../pieces';
import { classifyScheme, findScheme, listSchemeOrientations } from '../scheme';
import { isComplete, STANDARD_SCHEME } from '../state';
import { COLOURS, FACES } from '../types';
import type { Colour, ColourScheme, CubeState, PartialCubeState } from '../types';
import {
  findCentreConflicts,
  findClosestScheme,
  findPieceConflicts,
  mergeFaceletIndices,
} from './conflicts';
import { listPieceFixes, locatePieceFix } from './pieceFixes';
import { findLegalScheme, findSolvabilityFault } from './solvability';
import type { ValidationError, ValidationOptions } from './types';

export function listFaceletIndices({ facelets }: PartialCubeState, value: Colour | null): number[] {
  return createRange(facelets.length).filter((index) => facelets[index] === value);
}

function checkColourCounts(
  state: PartialCubeState,
  expectedScheme: ColourScheme,
  confidences: FaceletConfidences | undefined,
): ValidationError | null {
  const expectedCount = state.size * state.size;
  const colour = COLOURS.find((value) => listFaceletIndices(state, value).length > expectedCount);
  if (colour === undefined) return null;

  const indices = listFaceletIndices(state, colour);
  const conflicts = [...findPieceConflicts(state, expectedScheme), ...findCentreConflicts(state)];
  const conflicting = indices.filter((index) => conflicts.some((group) => group.includes(index)));
  const doubtful = indices.filter((index) => hasLowConfidence(confidences, index));
  return {
    code: 'colourCountExceeded',
    colour,
    usedCount: indices.length,
    expectedCount,
    faceletIndices: [conflicting, doubtful].find((subset) => subset.length > 0) ?? indices,
  };
}

/** The 3x3 centres that differ from the nearest orientations of `scheme`. */
function findMisplacedCentres({ facelets }: CubeState, scheme: ColourScheme): number[] {
  const { centres } = getPieceSlots(3);
  const differences = listSchemeOrientations(scheme).map((oriented) =>
    centres.filter((index, faceIndex) => facelets[index] !== oriented[FACES[faceIndex]]),
  );
  const minCount = Math.min(...differences.map(({ length }) => length));
  return mergeFaceletIndices(differences.filter(({ length }) => length === minCount));
}

function checkCentres(state: CubeState, expectedScheme: ColourScheme): ValidationError | null {
  let faceletIndices = mergeFaceletIndices(findCentreConflicts(state));
  if (faceletIndices.length === 0 && state.size === 3) {
    faceletIndices = findMisplacedCentres(state, expectedScheme);
  }
  return faceletIndices.length > 0 ? { code: 'invalidCentres', faceletIndices } : null;
}

/** Reports a cube that is legal, but only under a non-standard arrangement. */
function checkScheme(state: CubeState): ValidationError | null {
  const scheme = findLegalScheme(state);
  if (scheme === null) return null;
  const schemeKind = classifyScheme(scheme);
  if (schemeKind === 'standard') return null;

  const cornerIndices = getPieceSlots(state.size).corners.flat();
  const faceletIndices =
    state.size === 3
      ? findMisplacedCentres(state, STANDARD_SCHEME)
      : mergeFaceletIndices(findPieceConflicts(state, STANDARD_SCHEME)).filter((index) =>
          cornerIndices.includes(index),
        );
  return { code: 'nonStandardScheme', schemeKind, faceletIndices };
}

function checkPieces(state: CubeState, expectedScheme: ColourScheme): ValidationError | null {
  const faceletIndices = mergeFaceletIndices(findPieceConflicts(state, expectedScheme));
  return faceletIndices.length > 0 ? { code: 'impossiblePiece', faceletIndices } : null;
}

function checkSolvability(
  state: CubeState,
  confidences: FaceletConfidences | undefined,
): ValidationError | null {
  const scheme = findScheme(state);
  const fault = scheme && findSolvabilityFault(state, scheme);
  if (fault === null) return null;

  const fixes = listPieceFixes(state, fault);
  const locatedFix = locatePieceFix(fixes, confidences);
  return {
    code: fault.code,
    isLocated: locatedFix !== null,
    faceletIndices: mergeFaceletIndices(locatedFix?.slots ?? fixes.flatMap(({ slots }) => slots)),
  };
}

/** Returns the first rule that `state` breaks, or `null` when moves can solve it. */
export function validateCube(
  state: PartialCubeState,
  { faceletConfidences, allowsAnyScheme = false }: ValidationOptions = {},
): ValidationError | null {
  const expectedScheme = allowsAnyScheme ? findClosestScheme(state) : STANDARD_SCHEME;
  const countError = checkColourCounts(state, expectedScheme, faceletConfidences);
  if (countError !== null) return countError;
  if (!isComplete(state)) {
    return { code: 'emptyFacelet', faceletIndices: listFaceletIndices(state, null) };
  }
  // The scheme check precedes the centre check because a legal cube never has invalid centres.
  return (
    (allowsAnyScheme ? null : checkScheme(state)) ??
    checkCentres(state, expectedScheme) ??
    checkPieces(state, expectedScheme) ??
    checkSolvability(state, faceletConfidences)
  );
}
