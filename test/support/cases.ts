import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface StateCase {
  id: string;
  facelets: string;
  expected: { maxMoveCount?: number; errorCodes?: string[] };
}

/** States that other solvers got wrong, and edge cases. */
export const STATE_CASES: StateCase[] = readFileSync(path.join(__dirname, 'states.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
