import path from 'node:path';
import { transformSync } from 'esbuild';

import { PLATFORMS, readExportedModules } from './exportedApp';
import type { ExportedModule, Platform } from './exportedApp';
import { lowerForHermes } from '../../scripts/lib/bundle';
import { runUnderHermes } from '../../scripts/lib/hermes';
import { applyMoves } from '../../src/cube/moves';
import { isSolved } from '../../src/cube/state';
import { CUBE_SIZES } from '../../src/cube/types';
import { createRandomState, createSeededRandom } from '../support/random';

const STICKER_SAMPLES = {
  W: [240, 240, 235],
  Y: [240, 220, 30],
  R: [200, 25, 35],
  O: [250, 125, 25],
  B: [20, 80, 200],
  G: [25, 170, 80],
};

/** The exported modules that `createPhoneWorker` needs, down to the native libraries. */
function extractWorkerModules(platform: Platform) {
  const modules = readExportedModules(platform);
  const findId = (pattern: RegExp) => modules.find(({ sourcePath }) => pattern.test(sourcePath)).id;
  const entryId = findId(/createPhoneWorker/);
  const fakeIds = {
    workletsCore: findId(/react-native-worklets-core\/src\/index/),
    expoAsset: findId(/expo-asset\/\w+\/index/),
    assetRegistry: findId(/polyfill:assets-registry/),
  };

  const includedModules = new Set<ExportedModule>();
  const includeModule = (id: number) => {
    const module = modules.find((candidate) => candidate.id === id);
    if (includedModules.has(module) || Object.values(fakeIds).includes(id)) return;
    includedModules.add(module);
    module.dependencyIds.forEach(includeModule);
  };
  includeModule(entryId);

  const properties = [...includedModules].map(
    ({ id, factorySource, dependencyIds }) => `${id}: [${factorySource}, [${dependencyIds}]]`,
  );
  // The export targets a newer Hermes. The worklets' code is in strings, which stay unchanged.
  const { code } = transformSync(`({${properties.join()}})`, { target: 'es2016' });
  return { modulesSource: lowerForHermes(code), entryId, fakeIds };
}

describe.each(PLATFORMS)('the solver thread of the %s export, under Hermes', (platform) => {
  const workerModules = extractWorkerModules(platform);

  describe.each(CUBE_SIZES)('size %i', (size) => {
    const state = createRandomState(size, createSeededRandom(size));
    const samples = state.facelets.map((colour) => STICKER_SAMPLES[colour]);
    let results;

    function expectSolution({ outcome }) {
      expect(outcome.kind).toBe('solved');
      expect(isSolved(applyMoves(state, outcome.moves))).toBe(true);
    }

    beforeAll(async () => {
      const scanInput = { size, samples, hasBlackStickers: false };
      const { records } = await runUnderHermes(path.join(__dirname, 'hermes/solverThread.ts'), {
        tableSize: size,
        input: { ...workerModules, state, scanInput },
      });
      [results] = records;
      if (results.error !== undefined) throw new Error(results.error);
    });

    test('refuses a truncated table', () => {
      expect(results.truncated.outcome).toEqual({ kind: 'tableLoadFailed' });
    });

    test('loads the tables on a retry, and solves', () => {
      expectSolution(results.retried);
    });

    test('resolves a scan', () => {
      expect(results.scan.facelets).toEqual(state.facelets);
    });

    if (size !== 4) {
      test('solves with the beginner method', () => {
        expectSolution(results.beginner);
      });
    }

    // A 2x2 solve is too short to report progress or to poll for cancellation.
    if (size !== 2) {
      test('reports ascending progress', () => {
        const { fractions } = results.retried;
        expect(fractions.at(-1)).toBeGreaterThan(0);
        expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
      });

      test('stops a running search at its next poll after a cancellation', () => {
        expect(results.cancelled.outcome).toEqual({ kind: 'cancelled' });
        expect(results.cancelled.progressReportCount).toBeLessThanOrEqual(2);
      });

      test('solves again after a cancellation', () => {
        expectSolution(results.afterCancellation);
      });
    }
  });
});
