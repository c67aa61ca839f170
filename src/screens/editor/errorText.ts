import type { TFunction } from 'i18next';

import type { Colour } from '../../cube/types';
import type { ValidationError } from '../../cube/validation/types';

export function getErrorTitle(
  t: TFunction,
  error: ValidationError,
  getColourName: (colour: Colour) => string,
): string {
  switch (error.code) {
    case 'colourCountExceeded':
      return t('editor.error.colourCountExceeded.title', {
        colour: getColourName(error.colour),
        count: error.usedCount,
        required: error.expectedCount,
      });
    case 'emptyFacelet':
      return t('editor.error.emptyFacelet.title', { count: error.faceletIndices.length });
    case 'nonStandardScheme':
      return t(`editor.error.nonStandardScheme.${error.schemeKind}.title`);
    default:
      return t(`editor.error.${error.code}.title`);
  }
}

/** What to check when no correction is suggested. */
export function getErrorAdvice(t: TFunction, error: ValidationError): string {
  switch (error.code) {
    case 'nonStandardScheme':
      return t(`editor.error.nonStandardScheme.${error.schemeKind}.advice`);
    case 'twistedCorner':
    case 'flippedEdge':
    case 'swappedPieces':
      return t(`editor.error.${error.code}.${error.isLocated ? 'advice' : 'unlocatedAdvice'}`);
    default:
      return t(`editor.error.${error.code}.advice`);
  }
}
