import { findCaptureHint } from './hints';
import { classifyByHsv } from './hsvRule';
import { PATCH_WIDTH, sampleFace } from './sampling';
import { createRange } from '../cube/geometry';

const RED = [190, 30, 40];
const GREEN = [20, 160, 80];
const BLUE = [20, 70, 180];
const WHITE = [220, 220, 220];
const GLARE = [250, 235, 235];
const BLACK = [12, 12, 12];

const createPatch = (getPixel) =>
  createRange(PATCH_WIDTH ** 2).map((index) =>
    getPixel(index % PATCH_WIDTH, Math.floor(index / PATCH_WIDTH)),
  );
const createUniformPatch = (rgb) => createPatch(() => rgb);

describe('sampleFace', () => {
  const sampleCentre = (patch) => sampleFace(3, new Array(9).fill(patch))[4];

  test('ignores glare on more than half of a patch', () => {
    expect(sampleCentre(createPatch((x) => (x < 5 ? GLARE : RED)))).toEqual(RED);
  });

  test('ignores the gap beside a sticker', () => {
    expect(sampleCentre(createPatch((x) => (x < 3 ? BLACK : RED)))).toEqual(RED);
  });

  test('reads the background of a logo on a centre', () => {
    expect(sampleCentre(createPatch((x, y) => ((x + y) % 3 === 0 ? WHITE : BLUE)))).toEqual(WHITE);
  });
});

describe('classifyByHsv', () => {
  test('chooses white below a saturation of 0.25, and else the nearest hue', () => {
    const samples = [[155, 160, 200], [145, 160, 200], RED, GREEN];
    expect(classifyByHsv({ size: 2, samples, hasBlackStickers: false })).toEqual([
      'W',
      'B',
      'R',
      'G',
    ]);
  });

  test('takes the threshold between red and orange from the centres', () => {
    const samples = [
      [200, 70, 30],
      [230, 140, 30],
    ].flatMap((rgb) => new Array(9).fill(rgb));
    expect(classifyByHsv({ size: 3, samples, hasBlackStickers: false }).join('')).toBe(
      'RRRRRRRRROOOOOOOOO',
    );
  });
});

describe('findCaptureHint', () => {
  const findHint = (patches, otherFaces = []) =>
    findCaptureHint(2, patches, sampleFace(2, patches), otherFaces);
  const patches = [RED, GREEN, BLUE, WHITE].map(createUniformPatch);
  const createTopFace = (colours) => ({ face: 'U', cells: colours.map((rgb) => ({ rgb })) });

  test('has none for a clear, new face', () => {
    expect(findHint(patches, [createTopFace([GREEN, RED, BLUE, WHITE])])).toBeNull();
  });

  test('reports a dark face', () => {
    expect(findHint(new Array(4).fill(createUniformPatch([45, 8, 10])))).toEqual({ kind: 'dark' });
  });

  test('reports glare', () => {
    expect(
      findHint(
        patches.with(
          0,
          createPatch((x) => (x < 4 ? GLARE : RED)),
        ),
      ),
    ).toEqual({ kind: 'glare' });
  });

  test('reports a repeat at another rotation and exposure', () => {
    const dimmer = [BLUE, RED, WHITE, GREEN].map((rgb) => rgb.map((level) => level * 0.7));
    expect(findHint(patches, [createTopFace(dimmer)])).toEqual({ kind: 'repeat', face: 'U' });
  });
});
