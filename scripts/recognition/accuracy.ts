/**
 * Measures recognition on labelled files, or without an argument on simulated captures.
 * A line holds `expected`, and either `rgb` or the `id` of a directory under `photos/` beside it.
 */
import fs from 'node:fs';
import path from 'node:path';

import { readScanInput } from './readScanInput';
import { LOW_CONFIDENCE_THRESHOLD } from '../../src/cube/confidence';
import { createRange } from '../../src/cube/geometry';
import { formatFacelets, getFaceValues, parseState } from '../../src/cube/state';
import { CUBE_SIZES } from '../../src/cube/types';
import type { CubeState } from '../../src/cube/types';
import { estimateFaces } from '../../src/recognition/estimateFaces';
import { resolveScan } from '../../src/recognition/resolveScan';
import { SCAN_ORDER } from '../../src/recognition/scanOrder';
import { computeMean } from '../../src/recognition/statistics';
import type { ScanInput } from '../../src/recognition/types';
import { createRandomState, createSeededRandom } from '../../test/support/random';
import { EFFECTS, simulateScan } from '../../test/support/scanSimulator';
import type { Effect } from '../../test/support/scanSimulator';
import { runMain } from '../lib/commandLine';

const SIMULATED_CUBE_COUNT = 100;

interface LabelledScan {
  input: ScanInput;
  expected: CubeState;
}

/** The share of stickers that is right on each thumbnail, at the time of its capture. */
function measureThumbnails({ input, expected }: LabelledScan): number {
  const cube = { size: input.size, facelets: input.samples };
  return computeMean(
    SCAN_ORDER.flatMap((face, position) => {
      const samples = SCAN_ORDER.slice(0, position + 1).flatMap((seen) =>
        getFaceValues(cube, seen),
      );
      const colours = estimateFaces({ ...input, samples }).facelets.slice(-(input.size ** 2));
      return getFaceValues(expected, face).map((colour, index) =>
        Number(colour === colours[index]),
      );
    }),
  );
}

function measureAccuracy(scans: readonly LabelledScan[]) {
  const outcomes = scans.map(({ input, expected }) => {
    const { facelets, faceletConfidences } = resolveScan(input);
    return {
      isCorrect: facelets.join('') === formatFacelets(expected),
      flagCount: faceletConfidences.filter((value) => value < LOW_CONFIDENCE_THRESHOLD).length,
    };
  });
  const correct = outcomes.filter(({ isCorrect }) => isCorrect);
  return {
    correct: `${correct.length} of ${scans.length}`,
    wrongWithoutFlag: outcomes.filter(({ isCorrect, flagCount }) => !isCorrect && flagCount === 0)
      .length,
    flagsPerCorrectCube: Number(computeMean(correct.map(({ flagCount }) => flagCount)).toFixed(2)),
    thumbnailPercentage: Number((100 * computeMean(scans.map(measureThumbnails))).toFixed(1)),
  };
}

function readLabelledScans(filePath: string): Promise<LabelledScan[]> {
  const lines = fs.readFileSync(filePath, 'utf8').trim().split('\n');
  return Promise.all(
    lines.map(async (line) => {
      const { id, rgb, expected } = JSON.parse(line);
      const photoDirectory = path.join(path.dirname(filePath), 'photos', String(id));
      return {
        input: await readScanInput({ rgb, photoDirectory }),
        expected: parseState(expected),
      };
    }),
  );
}

function measureSimulation(name: string, effects: readonly Effect[]) {
  return CUBE_SIZES.map((size) => {
    const random = createSeededRandom(size);
    const scans = createRange(SIMULATED_CUBE_COUNT).map(() => {
      const expected = createRandomState(size, random);
      return { input: simulateScan(expected, random, { effects }), expected };
    });
    return { effect: name, size, ...measureAccuracy(scans) };
  });
}

runMain(async () => {
  const filePaths = process.argv.slice(2);
  if (filePaths.length === 0) {
    console.table([
      ...EFFECTS.flatMap((effect) => measureSimulation(effect, [effect])),
      ...measureSimulation('all', EFFECTS),
    ]);
    return;
  }
  const rows = filePaths.map(async (filePath) => ({
    file: path.basename(filePath),
    ...measureAccuracy(await readLabelledScans(filePath)),
  }));
  console.table(await Promise.all(rows));
});
