import { estimateFaces } from '../../../src/recognition/estimateFaces';
import { resolveScan } from '../../../src/recognition/resolveScan';
import type { ScanInput } from '../../../src/recognition/types';
import { getInput, printRecord } from '../../lib/hermesGlobals';

export interface RecognitionRecord {
  resolveMs: number;
  estimateMs: number;
}

function measureMs(run: () => unknown): number {
  const startMs = Date.now();
  run();
  return Date.now() - startMs;
}

for (const input of getInput<ScanInput[]>()) {
  const record: RecognitionRecord = {
    resolveMs: measureMs(() => resolveScan(input)),
    estimateMs: measureMs(() => estimateFaces(input)),
  };
  printRecord(record);
}
