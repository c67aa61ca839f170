import type { Colour, CubeSize, CubeState, Face, Move, PartialCubeState } from '../cube/types';
import type { ScanFace } from '../recognition/types';
import type { SolveMethod, Stage } from '../solvers/types';

export const MIN_ANIM_SECONDS = 0.5;
export const MAX_ANIM_SECONDS = 2;
export const MAX_TITLE_LENGTH = 40;

export interface CubeDraft extends PartialCubeState {
  readonly id: string;
  readonly source: 'camera' | 'manual';
  readonly updatedAt: string;
  /** The accepted captures. A camera draft with fewer than six is a half-finished scan. */
  readonly scanFaces: readonly ScanFace[];
  /** Per facelet, from 0 to 1. A painted facelet has 1. */
  readonly faceletConfidences: readonly number[];
  /** Faces whose capture rotation the recognition corrected. */
  readonly rotatedFaces: readonly Face[];
}

export interface Solution {
  readonly id: string;
  readonly size: CubeSize;
  readonly start: CubeState;
  readonly moves: readonly Move[];
  readonly method: SolveMethod;
  readonly stages: readonly Stage[];
  readonly computeMs: number;
  readonly createdAt: string;
}

/** A solved practice session. Abandoned sessions are not stored. */
export interface SavedSession {
  readonly id: string;
  readonly size: CubeSize;
  readonly scramble: readonly Move[];
  /** Every turn from the scrambled cube to the solved one. It can hold rotations from Help. */
  readonly turns: readonly Move[];
  readonly moveCount: number;
  readonly elapsedMs: number;
  readonly assisted: boolean;
  readonly startedAt: string;
  readonly endedAt: string;
}

/** The solution that the user is applying to a physical cube. */
export interface ActiveSolve {
  readonly solution: Solution;
  /** The number of steps that are done. */
  readonly stepIndex: number;
}

export type Palette = Readonly<Record<Colour, string>>;

export interface Settings {
  /** `null` follows the system. */
  readonly language: string | null;
  readonly animSeconds: number;
  readonly palette: Palette;
  readonly areLettersShown: boolean;
  readonly isVibrationEnabled: boolean;
  readonly areTurnButtonsShown: boolean;
  /** The size last selected on the Solve tab. */
  readonly solveSize: CubeSize;
}
