/** Accuracy and Hermes time of the repair functions: `npx tsx scripts/timings/repair.ts`. */
import path from 'node:path';

import type { RepairInput, RepairRecord } from './hermes/repair';
import { createRange } from '../../src/cube/geometry';
import { getPieceSlots } from '../../src/cube/pieces';
import { formatFacelets } from '../../src/cube/state';
import { CUBE_SIZES } from '../../src/cube/types';
import type { CubeState, PartialCubeState } from '../../src/cube/types';
import {
  JAPANESE_SCHEME,
  keepFacelets,
  makeMistake,
  MISTAKE_KINDS,
  recolour,
  rotatePiece,
  swapPieces,
} from '../../test/support/mistakes';
import { createSeededRandom } from '../../test/support/random';
import { createStates } from '../benchmark/states';
import { roundFigure, summarise } from '../benchmark/statistics';
import { runMain } from '../lib/commandLine';
import { runUnderHermes } from '../lib/hermes';

const STATE_COUNT = 500;
const PAINTED_STATE_COUNT = 10;
const SEED = 1;

/** Each call starts a new engine, so the maximum time includes a first call. */
async function runTask(task: RepairInput['task'], states: readonly PartialCubeState[]) {
  const input: RepairInput = { task, faceletTexts: states.map(formatFacelets) };
  const entryPath = path.join(__dirname, 'hermes/repair.ts');
  const { records } = await runUnderHermes<RepairRecord>(entryPath, { input });
  const { mean, max } = summarise(records.map(({ elapsedMs }) => elapsedMs));
  return { records, times: { meanMs: mean, maxMs: max } };
}

async function measureRepair(originals: readonly CubeState[], entered: readonly CubeState[]) {
  const { records, times } = await runTask('repair', entered);
  const foundCount = records.filter(({ suggestedStates }, index) =>
    suggestedStates.includes(formatFacelets(originals[index])),
  ).length;
  return {
    foundPercent: roundFigure((100 * foundCount) / records.length),
    meanSuggestionCount: summarise(records.map((record) => record.suggestedStates.length)).mean,
    ...times,
  };
}

/** Paints each of `states` facelet by facelet, and times the deduction after every paint. */
async function measureFill(states: readonly CubeState[]) {
  const drafts = states.flatMap((state) =>
    state.facelets.map((_, index) => keepFacelets(state, createRange(index))),
  );
  return (await runTask('fill', drafts)).times;
}

runMain(async () => {
  const random = createSeededRandom(SEED);
  for (const size of CUBE_SIZES) {
    const states = createStates(size, STATE_COUNT, SEED);
    const rows: Record<string, object> = {};
    const addRepairRow = async (name: string, change: (state: CubeState) => CubeState) => {
      rows[name] = await measureRepair(states, states.map(change));
    };

    for (const kind of MISTAKE_KINDS) {
      await addRepairRow(kind, (state) => makeMistake(state, kind, random));
    }
    const { corners, edges } = getPieceSlots(size);
    await addRepairRow('twistedCorner', (state) => rotatePiece(state, corners[0], 1));
    if (size > 2) await addRepairRow('flippedEdge', (state) => rotatePiece(state, edges[0], 1));
    if (size === 3) {
      await addRepairRow('swappedPieces', (state) => swapPieces(state, edges[0], edges[1]));
    }

    const painted = states.slice(0, PAINTED_STATE_COUNT);
    rows.fillStandard = await measureFill(painted);
    rows.fillJapanese = await measureFill(painted.map((state) => recolour(state, JAPANESE_SCHEME)));
    console.log(`${size}x${size}`);
    console.table(rows);
  }
});
