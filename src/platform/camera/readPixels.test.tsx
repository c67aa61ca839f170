/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup.js';
import sharp from 'sharp';

import { readPixels } from './readPixels';
import { imageManipulatorLog } from '../../../test/fakes/imageManipulator';
import { getCellPoints } from '../../recognition/grid';
import { sampleFace } from '../../recognition/sampling';

jest.mock('expo-image-manipulator', () => require('../../../test/fakes/imageManipulator'));

const COLOURS = [
  [200, 30, 40],
  [20, 80, 180],
  [240, 100, 30],
  [220, 220, 220],
];
const STILL = { width: 200, height: 200, rotation: 0 };
const POINTS = getCellPoints(2, STILL.width, STILL);

async function createJpegUri() {
  const jpeg = await sharp(Buffer.from(COLOURS.flat()), {
    raw: { width: 2, height: 2, channels: 3 },
  })
    .resize(STILL.width, STILL.height, { kernel: 'nearest' })
    .jpeg({ quality: 95 })
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

test('each cell of a JPEG is read in red, green, blue order', async () => {
  const samples = sampleFace(2, await readPixels(await createJpegUri(), POINTS));

  expect(samples).toEqual(COLOURS.map((rgb) => rgb.map((value) => expect.closeTo(value, -1))));
});

test('no image larger than a patch is saved', async () => {
  await readPixels(await createJpegUri(), POINTS);

  expect(new Set(imageManipulatorLog.savedDimensions)).toEqual(new Set(['9x9']));
});

test('every native object is released', async () => {
  await readPixels(await createJpegUri(), POINTS);

  expect(imageManipulatorLog.liveObjectCount).toBe(0);
});

test('a corrupt image rejects', async () => {
  await expect(readPixels('data:image/jpeg;base64,AAAA', POINTS)).rejects.toThrow(
    /unsupported image/,
  );
});
