import type { Sticker } from './stickers';
import type { Colour } from '../cube/types';
import { hasBlackStickers } from '../stores/palette';
import type { Palette } from '../stores/types';
import { colours } from '../theme';

/** Every colour is an opaque `#rrggbb` string. */
export interface StickerAppearance {
  readonly fill: string;
  /** Contrasts with `fill`. For the letter, and for outlines inside the sticker. */
  readonly ink: string;
  /** A thin border, for a fill that would vanish on the dark ground. Otherwise `null`. */
  readonly rim: string | null;
  /** The same Latin letter in every language. `null` for an empty sticker. */
  readonly letter: StickerLetter | null;
}

export type StickerLetter = Colour | 'K';

const CHANNEL_OFFSETS = [1, 3, 5];
const DIMMED_OPACITY = 0.42;
/** At this relative luminance, white and black ink have the same contrast ratio. */
const INK_THRESHOLD_LUMINANCE = 0.18;

function parseChannels(hexColour: string): number[] {
  return CHANNEL_OFFSETS.map((offset) => parseInt(hexColour.slice(offset, offset + 2), 16));
}

/** The WCAG relative luminance, from 0 to 1. */
export function computeLuminance(hexColour: string): number {
  const [red, green, blue] = parseChannels(hexColour).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function dimColour(hexColour: string): string {
  const backgroundChannels = parseChannels(colours.background);
  const channels = parseChannels(hexColour).map((channel, index) =>
    Math.round(channel * DIMMED_OPACITY + backgroundChannels[index] * (1 - DIMMED_OPACITY)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function getStickerAppearance(
  { colour, isDimmed }: Sticker,
  palette: Palette,
): StickerAppearance {
  const applyDimming = (hexColour: string) => (isDimmed ? dimColour(hexColour) : hexColour);
  const baseFill = colour === null ? colours.emptySticker : palette[colour];
  const isBlack = colour === 'W' && hasBlackStickers(palette);
  const fill = applyDimming(baseFill);
  return {
    fill,
    ink: computeLuminance(fill) > INK_THRESHOLD_LUMINANCE ? colours.cubeBody : colours.text,
    rim: isBlack ? applyDimming(colours.textSecondary) : null,
    letter: isBlack ? 'K' : colour,
  };
}
