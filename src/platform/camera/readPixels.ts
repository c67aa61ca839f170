import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { SaveFormat } from 'expo-image-manipulator';

import { renderImage } from './renderImage';
import type { ImageUri, ReadPixels } from './types';
import { getPatchBounds } from '../../recognition/grid';
import type { SamplePoint } from '../../recognition/grid';
import { createPatch, PATCH_WIDTH } from '../../recognition/sampling';
import type { Patch } from '../../recognition/sampling';

const PATCH_DIMENSIONS = { width: PATCH_WIDTH, height: PATCH_WIDTH };

/**
 * The manipulator gives bytes only through `saveAsync`, which also writes them to the cache
 * directory. Saving each 9×9 patch by itself keeps any picture of the scene off the disk.
 */
async function encodePatch(uri: ImageUri, point: SamplePoint): Promise<string> {
  const { left, top, width } = getPatchBounds(point);
  const image = await renderImage(uri, (context) =>
    context.crop({ originX: left, originY: top, width, height: width }).resize(PATCH_DIMENSIONS),
  );
  try {
    const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
    if (!base64) throw new Error(`saveAsync returned no base64 for the patch at ${left}, ${top}`);
    return base64;
  } finally {
    image.release();
  }
}

function decodePatch(base64: string): Patch {
  const data = Skia.Data.fromBase64(base64);
  const image = Skia.Image.MakeImageFromEncoded(data);
  // The default pixel format is the platform's own, which can be BGRA or 16 bits per channel.
  const bytes = image?.readPixels(0, 0, {
    ...PATCH_DIMENSIONS,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image?.dispose();
  data.dispose();
  if (!bytes)
    throw new Error(`Skia could not decode a patch of ${base64.length} base64 characters`);
  return createPatch(bytes);
}

export const readPixels: ReadPixels = (uri, points) =>
  Promise.all(points.map(async (point) => decodePatch(await encodePatch(uri, point))));
