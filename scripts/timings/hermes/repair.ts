/** Runs under Hermes for `scripts/timings/repair.ts`. */
import { findCorrections } from '../../../src/cube/repair/corrections';
import { findDeterminedFacelets } from '../../../src/cube/repair/determinedFacelets';
import { findHandFix } from '../../../src/cube/repair/handFix';
import { formatFacelets, parseFacelets } from '../../../src/cube/state';
import { getInput, printRecord } from '../../lib/hermesGlobals';

export interface RepairInput {
  /** `repair` is the work after a failed Solve, and `fill` the work after a paint. */
  readonly task: 'repair' | 'fill';
  readonly faceletTexts: readonly string[];
}

export interface RepairRecord {
  readonly elapsedMs: number;
  readonly suggestedStates: readonly string[];
}

const { task, faceletTexts } = getInput<RepairInput>();
for (const state of faceletTexts.map(parseFacelets)) {
  const startMs = Date.now();
  const corrections = task === 'repair' ? findCorrections(state) : [];
  if (task === 'repair') findHandFix(state);
  else findDeterminedFacelets(state);
  const record: RepairRecord = {
    elapsedMs: Date.now() - startMs,
    suggestedStates: corrections.map((correction) => formatFacelets(correction.state)),
  };
  printRecord(record);
}
