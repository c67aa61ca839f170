import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import * as v from 'valibot';

import type { Scenario } from './types';
import { LANGUAGES } from '../../src/locales/languages';
import { AppDriver } from '../harness/AppDriver';
import { launchBrowser } from '../harness/browser';
import { DEVICES } from '../harness/devices';
import type { DeviceName } from '../harness/devices';
import { startPreviewServer } from '../harness/server';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const TRANSITION_DURATION_MS = 600;
const SCENARIO_NAMES = readdirSync(SCENARIO_DIRECTORY).map((file) => path.parse(file).name);

const OptionsSchema = v.object({
  device: v.optional(v.picklist(Object.keys(DEVICES) as DeviceName[]), 'medium'),
  language: v.optional(v.picklist(LANGUAGES), 'en'),
  'font-scale': v.optional(v.pipe(v.string(), v.toNumber()), '1'),
  scenario: v.optional(v.array(v.picklist(SCENARIO_NAMES)), SCENARIO_NAMES),
});

function parseOptions() {
  const { values } = parseArgs({
    options: {
      device: { type: 'string' },
      language: { type: 'string' },
      'font-scale': { type: 'string' },
      scenario: { type: 'string', multiple: true },
    },
  });
  return v.parse(OptionsSchema, values);
}

async function captureScreenshots() {
  const { device, language, 'font-scale': fontScale, scenario: scenarioNames } = parseOptions();
  const outputDirectory = path.join('screenshots', `${device}-${language}-${fontScale}x`);
  mkdirSync(outputDirectory, { recursive: true });

  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    for (const scenarioName of scenarioNames) {
      const { runScenario }: { runScenario: Scenario } = await import(
        path.join(SCENARIO_DIRECTORY, `${scenarioName}.ts`)
      );
      const app = await AppDriver.create(browser, server.url, {
        device,
        language,
        fontScale,
        pixelRatio: 2,
      });
      await runScenario(app, async (name) => {
        await setTimeout(TRANSITION_DURATION_MS);
        const filePath = `${outputDirectory}/${scenarioName}-${name}.png` as const;
        await app.page.screenshot({ path: filePath });
        console.log(filePath);
      });
      if (app.errors.length > 0)
        throw new AggregateError(app.errors, `Scenario "${scenarioName}" threw`);
      await app.close();
    }
  } finally {
    await browser.close();
    server.close();
  }
}

void captureScreenshots();
