import type { SolveControls, WorkerThread } from './types';
import type { WorkerRequest, WorkerResponses } from '../../worker/protocol';

export async function sendRequest<Request extends WorkerRequest>(
  thread: WorkerThread,
  request: Request,
  { tableText = '', controls }: { tableText?: string; controls?: SolveControls } = {},
): Promise<WorkerResponses[Request['kind']]> {
  return JSON.parse(await thread.runJob(JSON.stringify(request), tableText, controls));
}
