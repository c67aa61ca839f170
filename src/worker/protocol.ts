import type { CubeSize, CubeState } from '../cube/types';
import type { ScanInput, ScanResult } from '../recognition/types';
import type { SearchHost, SearchOptions, SearchResult, SolveMethod } from '../solvers/types';

export type WorkerRequest =
  | { readonly kind: 'loadTable'; readonly name: string; readonly byteCount: number }
  | { readonly kind: 'prepareSearch'; readonly size: CubeSize }
  | {
      readonly kind: 'solve';
      readonly state: CubeState;
      readonly method: SolveMethod;
      readonly options?: SearchOptions;
    }
  | { readonly kind: 'resolveScan'; readonly input: ScanInput };

/** The response to each kind of request. */
export interface WorkerResponses {
  loadTable: null;
  prepareSearch: null;
  /** `null` after a cancellation. */
  solve: (SearchResult & { readonly computeMs: number }) | null;
  resolveScan: ScanResult;
}

/** The value of the evaluated worker bundle. */
export interface WorkerExports {
  /**
   * Takes a `WorkerRequest` and returns its response, both as JSON, because only strings cross
   * between threads cheaply. `tableText` is the content of a `loadTable` request, else empty.
   */
  runJob(requestJson: string, tableText: string, host: SearchHost): string;
}
