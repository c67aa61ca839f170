import { getFaceFaceletIndices } from '../../cube/geometry';
import { findCorrections } from '../../cube/repair/corrections';
import { findHandFix } from '../../cube/repair/handFix';
import type { Correction, HandFix } from '../../cube/repair/types';
import type { ValidationError } from '../../cube/validation/types';
import { validateCube } from '../../cube/validation/validate';
import type { CubeDraft } from '../../stores/types';

/** Why a draft cannot be solved, and which way out the user is looking at. */
export interface Diagnosis {
  readonly error: ValidationError;
  /** Equally likely, when there are several. */
  readonly corrections: readonly Correction[];
  readonly correctionIndex: number;
  readonly handFix: HandFix | null;
  /** False until the user confirms that the entered colours match the real cube. */
  readonly isHandFixShown: boolean;
}

export interface Marks {
  /** The facelets that the view turns to. */
  readonly focusedIndices: readonly number[];
  readonly highlightedIndices: readonly number[];
  /** Every other facelet is dimmed. `null` dims nothing. */
  readonly undimmedIndices: readonly number[] | null;
}

export const NO_MARKS: Marks = {
  focusedIndices: [],
  highlightedIndices: [],
  undimmedIndices: null,
};

/** Returns `null` for a solvable draft. */
export function diagnoseDraft(draft: CubeDraft, allowsAnyScheme: boolean): Diagnosis | null {
  const options = { faceletConfidences: draft.faceletConfidences, allowsAnyScheme };
  const error = validateCube(draft, options);
  if (error === null) return null;
  return {
    error,
    corrections: error.code === 'nonStandardScheme' ? [] : findCorrections(draft, options),
    correctionIndex: 0,
    handFix: findHandFix(draft, options),
    isHandFixShown: false,
  };
}

/** A face is marked whole, although some of its facelets keep their colour. */
function getCorrectionIndices(correction: Correction): readonly number[] {
  const { size } = correction.state;
  switch (correction.kind) {
    case 'rotatedFace':
      return getFaceFaceletIndices(size, correction.face);
    case 'exchangedFaces':
      return correction.faces.flatMap((face) => getFaceFaceletIndices(size, face));
    default:
      return correction.faceletIndices;
  }
}

function createMarks(indices: readonly number[]): Marks {
  return { focusedIndices: indices, highlightedIndices: indices, undimmedIndices: indices };
}

export function getMarks(diagnosis: Diagnosis): Marks {
  const { error, corrections, correctionIndex, handFix, isHandFixShown } = diagnosis;
  if (handFix !== null && isHandFixShown) return createMarks(handFix.slots.flat());
  if (corrections.length > 0) {
    return {
      ...createMarks(getCorrectionIndices(corrections[correctionIndex])),
      highlightedIndices: corrections.flatMap(getCorrectionIndices),
    };
  }
  const marks = createMarks(error.faceletIndices);
  return error.code === 'emptyFacelet' ? { ...marks, undimmedIndices: null } : marks;
}
