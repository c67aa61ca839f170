import { computeLuminance, getStickerAppearance } from './stickerAppearance';
import { COLOURS } from '../cube/types';
import { BLACK_SHADE, PALETTE_PRESETS, SHADES } from '../stores/palette';
import { colours } from '../theme';

const { standard } = PALETTE_PRESETS;
const BLACK_PALETTE = { ...standard, W: BLACK_SHADE };

function computeContrast(first: string, second: string): number {
  const [darker, lighter] = [first, second].map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(COLOURS)('the ink has a contrast of 4.5 on every shade of %s', (colour) => {
  for (const shade of SHADES[colour]) {
    const { fill, ink } = getStickerAppearance({ colour }, { ...standard, [colour]: shade });
    expect(computeContrast(fill, ink)).toBeGreaterThanOrEqual(4.5);
  }
});

test('a sticker has its palette colour and its letter', () => {
  expect(getStickerAppearance({ colour: 'O' }, standard)).toMatchObject({
    fill: standard.O,
    letter: 'O',
  });
});

test('dimming darkens the fill', () => {
  const { fill } = getStickerAppearance({ colour: 'Y', isDimmed: true }, standard);
  expect(computeLuminance(fill)).toBeLessThan(computeLuminance(standard.Y) / 2);
});

test('a black sticker has the letter K', () => {
  expect(getStickerAppearance({ colour: 'W' }, BLACK_PALETTE).letter).toBe('K');
});

test('the rim of a black sticker has a contrast of 3 on the background', () => {
  const { rim } = getStickerAppearance({ colour: 'W' }, BLACK_PALETTE);
  expect(computeContrast(rim, colours.background)).toBeGreaterThanOrEqual(3);
});
