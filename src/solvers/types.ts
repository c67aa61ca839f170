import type { CubeState, Move } from '../cube/types';

export const SOLVE_METHODS = ['fewestMoves', 'beginner'] as const;
export type SolveMethod = (typeof SOLVE_METHODS)[number];

/** Stages of the 4x4 reduction. */
export const REDUCTION_STAGE_IDS = ['centres', 'edgePairing', 'threeByThree'] as const;

/** Stages of the beginner method, in order. The 2x2 uses a subset. */
export const BEGINNER_STAGE_IDS = [
  'cross',
  'firstLayerCorners',
  'firstLayer',
  'middleEdges',
  'lastLayerCross',
  'orientLastLayer',
  'permuteCorners',
  'permuteEdges',
] as const;

export const ALGORITHM_IDS = [
  'rightTrigger',
  'leftTrigger',
  'edgeInsertRight',
  'edgeInsertLeft',
  'edgeFlip',
  'sune',
  'cornerCycle',
  'edgeCycle',
] as const;

export type BeginnerStageId = (typeof BEGINNER_STAGE_IDS)[number];
export type StageId = (typeof REDUCTION_STAGE_IDS)[number] | BeginnerStageId;
export type AlgorithmId = (typeof ALGORITHM_IDS)[number];

/** Consecutive steps of a solution. A step is a move or a whole-cube rotation. */
export interface StepGroup {
  readonly stepCount: number;
  /** Absent for set-up moves, rotations and search results. */
  readonly algorithmId?: AlgorithmId;
  /** The colour letters of the piece that these steps place, for example "YGR". */
  readonly targetPiece?: string;
}

/** Stages partition a solution's steps in order. A stage that was already complete has no groups. */
export interface Stage {
  readonly id: StageId;
  readonly groups: readonly StepGroup[];
}

export interface SearchResult {
  readonly moves: readonly Move[];
  /** Empty when the method has no stages. */
  readonly stages: readonly Stage[];
}

/** What a search needs from the runtime it executes in. */
export interface SearchHost {
  getTimeMs(): number;
  /** May cross threads, so it is polled every few milliseconds and not per node. */
  isCancelled(): boolean;
  /** `fraction` ascends from 0 to 1. */
  reportProgress(fraction: number): void;
}

export interface SearchOptions {
  /** Stops at the first solution of at most this length, instead of at the node budget. */
  readonly targetMoveCount?: number;
}

/**
 * Solves a valid state in any orientation and any colour scheme. Returns `null` when `host`
 * cancels the search.
 */
export type Search = (
  state: CubeState,
  host: SearchHost,
  options?: SearchOptions,
) => SearchResult | null;

/** Precomputed tables by name. Every byte is in 1..127, so that a table is also ASCII text. */
export type Tables = Readonly<Record<string, Uint8Array>>;
