import * as v from 'valibot';

import { PALETTE_PRESETS } from './palette';
import { createPersistedStore } from './persistence/createPersistedStore';
import type { StoredFormat } from './persistence/createPersistedStore';
import type { Database } from './persistence/database';
import { SizeSchema } from './persistence/schemas';
import { MAX_ANIM_SECONDS, MIN_ANIM_SECONDS } from './types';
import type { Settings } from './types';
import { COLOURS } from '../cube/types';

export interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

const DEFAULT_SETTINGS: Settings = {
  language: null,
  animSeconds: 1,
  palette: PALETTE_PRESETS.standard,
  areLettersShown: false,
  isVibrationEnabled: true,
  areTurnButtonsShown: false,
  solveSize: 3,
};

const SettingsSchema = v.object({
  language: v.nullable(v.string()),
  animSeconds: v.pipe(v.number(), v.minValue(MIN_ANIM_SECONDS), v.maxValue(MAX_ANIM_SECONDS)),
  palette: v.object(v.entriesFromList(COLOURS, v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/)))),
  areLettersShown: v.boolean(),
  isVibrationEnabled: v.boolean(),
  areTurnButtonsShown: v.boolean(),
  solveSize: SizeSchema,
});

const SETTINGS_FORMAT: StoredFormat<SettingsState> = {
  name: 'settings',
  schema: v.object({ settings: SettingsSchema }),
  encode: ({ settings }) => ({ settings }),
};

export function createSettingsStore(database: Database) {
  return createPersistedStore(database, SETTINGS_FORMAT, (set) => ({
    settings: DEFAULT_SETTINGS,
    updateSettings: (changes) =>
      void set(({ settings }) => ({ settings: { ...settings, ...changes } })),
  }));
}
