import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { SolverDialog } from './SolverDialog';
import type { SolverStatus } from './SolverDialog';
import type { CubeState } from '../../cube/types';
import { useServices } from '../../platform/services';
import type { SolveMethod } from '../../solvers/types';
import type { Solution } from '../../stores/types';

interface SolveJob {
  state: CubeState;
  method: SolveMethod;
  onSolved: (solution: Solution) => void;
}

/**
 * Runs the solver behind a dialog with progress, Cancel and Retry. The caller renders
 * `solverDialog`. `onSolved` is not called after a cancellation or an unmount.
 */
export function useSolver() {
  const { worker } = useServices();
  const [current, setCurrent] = useState<{ job: SolveJob; status: SolverStatus } | null>(null);
  const abortController = useRef<AbortController | null>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function startSolve(job: SolveJob) {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const { state, method, onSolved } = job;
    const onProgress = (progress: number) => {
      if (!signal.aborted) setCurrent({ job, status: { kind: 'searching', progress } });
    };

    onProgress(0);
    const outcome = await worker.solve({ state, method }, { signal, onProgress });
    if (signal.aborted || outcome.kind === 'cancelled') return;
    if (outcome.kind !== 'solved') {
      setCurrent({ job, status: { kind: outcome.kind } });
      return;
    }
    setCurrent(null);
    const { moves, stages, computeMs } = outcome;
    const createdAt = new Date().toISOString();
    onSolved({
      id: randomUUID(),
      size: state.size,
      start: state,
      moves,
      method,
      stages,
      computeMs,
      createdAt,
    });
  }

  function cancelSolve() {
    abortController.current?.abort();
    setCurrent(null);
  }

  const solverDialog = current && (
    <SolverDialog
      status={current.status}
      onRetry={() => startSolve(current.job)}
      onCancel={cancelSolve}
    />
  );
  return { startSolve, solverDialog };
}
