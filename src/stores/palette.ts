import type { Palette } from './types';
import { COLOURS } from '../cube/types';
import type { Colour } from '../cube/types';

/** Lighter than the cube's body, so that a black sticker keeps its outline. */
export const BLACK_SHADE = '#232326';

export const PALETTE_PRESETS = {
  standard: { W: '#f5f5f2', Y: '#ffd60a', R: '#e5322d', O: '#ff8a1f', B: '#1f6feb', G: '#1fb855' },
  /** Separates red, orange and green by lightness and on the blue-yellow axis. */
  colourBlind: {
    W: '#ffffff',
    Y: '#ffe600',
    R: '#a50f2a',
    O: '#e8710a',
    B: '#1646d8',
    G: '#00a88a',
  },
} satisfies Record<string, Palette>;

export type PresetId = keyof typeof PALETTE_PRESETS;

export const PRESET_IDS = Object.keys(PALETTE_PRESETS) as PresetId[];

const { standard, colourBlind } = PALETTE_PRESETS;

/** The selectable shades of each colour, from light to dark. */
export const SHADES: Readonly<Record<Colour, readonly string[]>> = {
  W: [colourBlind.W, standard.W, '#f3e9cf', '#c9ccd1', BLACK_SHADE],
  Y: ['#fff799', '#e4f222', colourBlind.Y, standard.Y, '#e6b800'],
  R: ['#ff6b8b', '#ff4040', standard.R, '#d6195e', colourBlind.R],
  O: ['#ffb870', '#ffa02e', standard.O, '#ff6a13', colourBlind.O],
  B: ['#7cc8ff', '#2fa4f5', standard.B, colourBlind.B, '#1b3a9e'],
  G: ['#7ee85a', '#35d96b', standard.G, colourBlind.G, '#0b8043'],
};

/** True when black stickers replace the white ones. */
export function hasBlackStickers(palette: Palette): boolean {
  return palette.W === BLACK_SHADE;
}

export function findPresetId(palette: Palette): PresetId | undefined {
  return PRESET_IDS.find((id) =>
    COLOURS.every((colour) => PALETTE_PRESETS[id][colour] === palette[colour]),
  );
}
