/** Entry of the bundle that the solver thread evaluates. It has no access to React Native. */
import type { WorkerExports, WorkerRequest, WorkerResponses } from './protocol';
import { resolveScan } from '../recognition/resolveScan';
import { createCubeSolver } from '../solvers/cubeSolver';
import type { SearchHost } from '../solvers/types';

const tables: Record<string, Uint8Array> = {};
const solver = createCubeSolver(() => tables);

function loadTable(name: string, byteCount: number, tableText: string): void {
  // Native, and a hundred times faster on Hermes than a loop over `charCodeAt`.
  const bytes = new TextEncoder().encode(tableText);
  if (bytes.length !== byteCount) {
    throw new Error(`Table "${name}" has ${bytes.length} bytes, expected ${byteCount}`);
  }
  tables[name] = bytes;
}

function handleRequest(
  request: WorkerRequest,
  tableText: string,
  host: SearchHost,
): WorkerResponses[keyof WorkerResponses] {
  switch (request.kind) {
    case 'loadTable':
      loadTable(request.name, request.byteCount, tableText);
      return null;
    case 'prepareSearch':
      solver.prepareSearch(request.size);
      return null;
    case 'solve': {
      const startMs = host.getTimeMs();
      const result = solver.solve(request.state, request.method, host, request.options);
      return result && { ...result, computeMs: host.getTimeMs() - startMs };
    }
    case 'resolveScan':
      return resolveScan(request.input);
  }
}

export const runJob: WorkerExports['runJob'] = (requestJson, tableText, host) =>
  JSON.stringify(handleRequest(JSON.parse(requestJson), tableText, host));
