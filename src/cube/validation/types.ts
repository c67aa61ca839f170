import type { FaceletConfidences } from '../confidence';
import type { SchemeKind } from '../scheme';
import type { Colour } from '../types';

export interface ValidationOptions {
  readonly faceletConfidences?: FaceletConfidences;
  /** Accepts a legal cube under a non-standard colour arrangement. */
  readonly allowsAnyScheme?: boolean;
}

/** Every piece is real, but no sequence of moves solves the cube. */
export type SolvabilityErrorCode = 'twistedCorner' | 'flippedEdge' | 'swappedPieces';

type ErrorDetails =
  | {
      readonly code: 'colourCountExceeded';
      readonly colour: Colour;
      readonly usedCount: number;
      readonly expectedCount: number;
    }
  | { readonly code: 'emptyFacelet' }
  | { readonly code: 'invalidCentres' }
  | { readonly code: 'nonStandardScheme'; readonly schemeKind: Exclude<SchemeKind, 'standard'> }
  | { readonly code: 'impossiblePiece' }
  | {
      readonly code: SolvabilityErrorCode;
      /** When false the piece is unknown, and `faceletIndices` holds every piece of its type. */
      readonly isLocated: boolean;
    };

export type ValidationError = ErrorDetails & {
  /** The facelets to highlight, ascending. Never empty. */
  readonly faceletIndices: readonly number[];
};
