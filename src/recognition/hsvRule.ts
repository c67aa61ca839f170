import { getReferenceColours } from './palette';
import type { Rgb, ScanInput } from './types';
import { findMinimum } from '../cube/arrays';
import { COLOURS } from '../cube/types';
import type { Colour } from '../cube/types';

const MAX_WHITE_SATURATION = 0.25;
const MAX_BLACK_VALUE = 0.2;
const HUED_COLOURS = COLOURS.filter((colour) => colour !== 'W');

/** `hue` is in degrees from -60 to 300, so that red and orange are not split at 0. */
function convertToHsv([red, green, blue]: Rgb) {
  const maximum = Math.max(red, green, blue);
  const range = maximum - Math.min(red, green, blue);
  const value = maximum / 255;
  if (range === 0) return { hue: 0, saturation: 0, value };
  const saturation = range / maximum;
  if (maximum === red) return { hue: (60 * (green - blue)) / range, saturation, value };
  if (maximum === green) return { hue: 120 + (60 * (blue - red)) / range, saturation, value };
  return { hue: 240 + (60 * (red - green)) / range, saturation, value };
}

function matchHue(rgb: Rgb, hues: readonly number[], hasBlackStickers: boolean): Colour {
  const { hue, saturation, value } = convertToHsv(rgb);
  if (saturation < MAX_WHITE_SATURATION) return 'W';
  if (hasBlackStickers && value < MAX_BLACK_VALUE) return 'W';
  return findMinimum(HUED_COLOURS, (colour) => {
    const difference = Math.abs(hue - hues[COLOURS.indexOf(colour)]);
    return Math.min(difference, 360 - difference);
  });
}

/**
 * The first estimate: each sample takes the palette colour of the nearest hue, or white at a low
 * saturation. The red and orange centres of a 3x3, once both are seen, replace their palette hues.
 */
export function classifyByHsv({ size, samples, hasBlackStickers }: ScanInput): Colour[] {
  const hues = getReferenceColours(hasBlackStickers).map((rgb) => convertToHsv(rgb).hue);
  const warmCentreHues = samples
    .filter((_, index) => size === 3 && index % 9 === 4)
    .filter((rgb) => 'RO'.includes(matchHue(rgb, hues, hasBlackStickers)))
    .map((rgb) => convertToHsv(rgb).hue);
  if (warmCentreHues.length === 2) {
    hues[COLOURS.indexOf('R')] = Math.min(...warmCentreHues);
    hues[COLOURS.indexOf('O')] = Math.max(...warmCentreHues);
  }
  return samples.map((rgb) => matchHue(rgb, hues, hasBlackStickers));
}
