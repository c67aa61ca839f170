import type { CubeSize, CubeState } from '../../cube/types';
import type { ScanInput, ScanResult } from '../../recognition/types';
import type { SearchResult, SolveMethod } from '../../solvers/types';

export interface SolveRequest {
  readonly state: CubeState;
  readonly method: SolveMethod;
}

export interface SolveControls {
  readonly signal: AbortSignal;
  /** `fraction` ascends from 0 to 1. */
  readonly onProgress: (fraction: number) => void;
}

export type SolveFailureKind = 'timedOut' | 'tableLoadFailed' | 'searchFailed';

export type SolveOutcome =
  | ({ readonly kind: 'solved'; readonly computeMs: number } & SearchResult)
  | { readonly kind: 'cancelled' }
  | { readonly kind: SolveFailureKind };

/** The computations that run off the UI thread. */
export interface CubeWorker {
  /** Starts loading in the background. `solve` repeats a load that failed, and reports the failure. */
  preloadTables(size: CubeSize): void;
  /** `request.state` must be valid. Never rejects. */
  solve(request: SolveRequest, controls: SolveControls): Promise<SolveOutcome>;
  resolveScan(input: ScanInput): Promise<ScanResult>;
}

/** A thread that has evaluated the worker bundle. It runs its jobs one at a time, in call order. */
export interface WorkerThread {
  /** Calls the bundle's `runJob`. `controls` applies to this job only. */
  runJob(requestJson: string, tableText: string, controls?: SolveControls): Promise<string>;
}

export interface TableSource {
  readonly name: string;
  readonly byteCount: number;
  readText(): Promise<string>;
}
