import { findPresetId, PALETTE_PRESETS, PRESET_IDS, SHADES } from './palette';
import { COLOURS } from '../cube/types';

test.each(PRESET_IDS)('every colour of the %s preset is a selectable shade', (presetId) => {
  for (const colour of COLOURS) expect(SHADES[colour]).toContain(PALETTE_PRESETS[presetId][colour]);
});

test('no shade belongs to two colours', () => {
  const shades = Object.values(SHADES).flat();
  expect(new Set(shades).size).toBe(shades.length);
});

test('a palette with one changed shade matches no preset', () => {
  expect(findPresetId({ ...PALETTE_PRESETS.standard, G: SHADES.G[0] })).toBeUndefined();
});
