import type { SearchHost } from '../types';

/** About 3 ms of search on Hermes. */
const NODES_PER_POLL = 1000;

export interface SearchLimits {
  /** The number of nodes after which a search that has a solution stops. */
  readonly nodeLimit: number;
  /** The time after which a search that has a solution stops, even below `nodeLimit`. */
  readonly cutoffMs: number;
}

/**
 * Decides when a search stops. Only cancellation stops a search that has no solution yet. The node
 * limit makes results reproducible; the clock matters only on a processor too slow to reach it.
 */
export interface SearchBudget {
  /** Counts `nodeCount` more nodes. Returns true when the search must stop. */
  spendNodes(nodeCount: number): boolean;
  /** Records that a complete solution exists, which enables the limits. */
  markSolutionFound(): void;
  isCancelled(): boolean;
  /**
   * A budget for one stage of this search. It shares the node count, the clock and the solution
   * flag, and also stops `nodeLimit` nodes from now.
   */
  createStageBudget(nodeLimit: number): SearchBudget;
}

/** Starts the clock. Reports progress to `host` as the nearer of the two limits approaches. */
export function createSearchBudget(
  host: SearchHost,
  { nodeLimit, cutoffMs }: SearchLimits,
): SearchBudget {
  const startMs = host.getTimeMs();
  let spentNodeCount = 0;
  let nextPollNodeCount = 0;
  let hasSolution = false;
  let isPastCutoff = false;
  let isCancelled = false;

  function pollHost() {
    const timeFraction = (host.getTimeMs() - startMs) / cutoffMs;
    nextPollNodeCount = spentNodeCount + NODES_PER_POLL;
    isPastCutoff = timeFraction >= 1;
    isCancelled ||= host.isCancelled();
    host.reportProgress(Math.min(1, Math.max(spentNodeCount / nodeLimit, timeFraction)));
  }

  function createBudget(lastNodeCount: number): SearchBudget {
    return {
      spendNodes(nodeCount) {
        spentNodeCount += nodeCount;
        if (spentNodeCount >= nextPollNodeCount) pollHost();
        return isCancelled || (hasSolution && (isPastCutoff || spentNodeCount >= lastNodeCount));
      },
      markSolutionFound() {
        hasSolution = true;
      },
      isCancelled: () => isCancelled,
      createStageBudget: (stageNodeLimit) =>
        createBudget(Math.min(lastNodeCount, spentNodeCount + stageNodeLimit)),
    };
  }

  return createBudget(nodeLimit);
}
