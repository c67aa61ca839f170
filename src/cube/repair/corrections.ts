import { removeDuplicates } from '../arrays';
import { getConfidence, hasLowConfidence, LOW_CONFIDENCE_THRESHOLD } from '../confidence';
import type { FaceletConfidences } from '../confidence';
import { createRange } from '../geometry';
import { classifyScheme } from '../scheme';
import { formatFacelets, isComplete } from '../state';
import type { CubeState, PartialCubeState } from '../types';
import {
  findCentreConflicts,
  findClosestScheme,
  findPieceConflicts,
} from '../validation/conflicts';
import type { Conflict } from '../validation/conflicts';
import { findLegalScheme, hasAllPieces } from '../validation/solvability';
import type { ValidationError, ValidationOptions } from '../validation/types';
import { validateCube } from '../validation/validate';
import {
  listFaceExchanges,
  listFaceRotations,
  listRepaints,
  listStickerExchanges,
} from './candidates';
import type { Candidate } from './candidates';
import type { Correction } from './types';

function listConflictExchanges(state: CubeState, error: ValidationError): Candidate[] {
  const scheme = findClosestScheme(state);
  const conflicts: Conflict[] = [
    ...findPieceConflicts(state, scheme),
    ...findCentreConflicts(state),
  ];
  // Distinct but misplaced 3x3 centres are no conflict, so the error supplies their indices.
  const candidates = listStickerExchanges(
    state,
    conflicts.length > 0 ? conflicts : [error.faceletIndices],
  );
  // There can be hundreds, and this test is several times cheaper than `findLegalScheme`.
  return candidates.filter((candidate) => hasAllPieces(candidate.state, scheme));
}

/** In ascending size of the mistake. */
function listCandidates(
  state: CubeState,
  error: ValidationError,
  confidences: FaceletConfidences | undefined,
): Candidate[] {
  switch (error.code) {
    case 'emptyFacelet':
      return [];
    case 'colourCountExceeded':
      return listRepaints(state, error.colour);
    case 'nonStandardScheme':
      return listFaceExchanges(state);
    case 'invalidCentres':
    case 'impossiblePiece':
      return [
        ...listConflictExchanges(state, error),
        ...listFaceRotations(state),
        ...listFaceExchanges(state),
      ];
    case 'twistedCorner':
    case 'flippedEdge':
    case 'swappedPieces': {
      // The cube itself may be at fault, so only two doubtful stickers suggest an entry mistake.
      const doubtful = error.faceletIndices.filter((index) => hasLowConfidence(confidences, index));
      if (!error.isLocated || doubtful.length !== 2) return [];
      return listStickerExchanges(state, [[doubtful[0]], [doubtful[1]]]);
    }
  }
}

function hasStandardScheme({ state }: Candidate): boolean {
  const scheme = findLegalScheme(state);
  return scheme !== null && classifyScheme(scheme) === 'standard';
}

/** Sorts by the mean confidence of the changed facelets. Doubtful ones exclude the rest. */
function selectLikeliest(
  corrections: readonly Correction[],
  confidences: FaceletConfidences | undefined,
): Correction[] {
  const computeMeanConfidence = ({ faceletIndices }: Correction) =>
    faceletIndices.reduce((sum, index) => sum + getConfidence(confidences, index), 0) /
    faceletIndices.length;
  const ranked = [...corrections].sort(
    (a, b) => computeMeanConfidence(a) - computeMeanConfidence(b),
  );
  const doubtful = ranked.filter(
    (correction) => computeMeanConfidence(correction) < LOW_CONFIDENCE_THRESHOLD,
  );
  return doubtful.length > 0 ? doubtful : ranked;
}

/**
 * Every equally likely way to make `state` legal by undoing one entry mistake, likeliest first.
 * Empty for a valid or incomplete cube, and when no single mistake explains the error.
 *
 * A correction under a non-standard scheme is returned only when none is standard. Its state then
 * fails validation with `nonStandardScheme`, unless `allowsAnyScheme` is set.
 */
export function findCorrections(
  state: PartialCubeState,
  options: ValidationOptions = {},
): Correction[] {
  if (!isComplete(state)) return [];
  const error = validateCube(state, options);
  if (error === null) return [];

  const legal = removeDuplicates(
    listCandidates(state, error, options.faceletConfidences).filter(
      (candidate) => findLegalScheme(candidate.state) !== null,
    ),
    ({ state }) => formatFacelets(state),
  );
  const standard = options.allowsAnyScheme ? [] : legal.filter(hasStandardScheme);
  const accepted = standard.length > 0 || error.code === 'nonStandardScheme' ? standard : legal;

  const corrections = accepted.map(({ mistake, state: corrected }) => ({
    ...mistake,
    faceletIndices: createRange(state.facelets.length).filter(
      (index) => corrected.facelets[index] !== state.facelets[index],
    ),
    state: corrected,
  }));
  return selectLikeliest(corrections, options.faceletConfidences);
}
