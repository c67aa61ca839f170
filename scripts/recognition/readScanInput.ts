import path from 'node:path';
import sharp from 'sharp';
import * as v from 'valibot';

import { detectSize } from './detectSize';
import { findSizeByFaceletCount } from '../../src/cube/geometry';
import { CUBE_SIZES, FACES } from '../../src/cube/types';
import type { CubeSize } from '../../src/cube/types';
import { getCellPoints, getPatchBounds } from '../../src/recognition/grid';
import { createPatch, PATCH_WIDTH, sampleFace } from '../../src/recognition/sampling';
import type { Rgb, ScanInput } from '../../src/recognition/types';

/** Photos are stretched to this square, which every size divides. */
const PHOTO_WIDTH = 360;

const channelSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(255));
const caseSchema = v.object({
  rgb: v.optional(v.array(v.strictTuple([channelSchema, channelSchema, channelSchema]))),
  photoDirectory: v.optional(v.string()),
  size: v.optional(v.picklist(CUBE_SIZES)),
  hasBlackStickers: v.optional(v.boolean(), false),
});

const RAW_FORMAT = { raw: { width: PHOTO_WIDTH, height: PHOTO_WIDTH, channels: 4 } } as const;

/** RGBA bytes, upright according to the photo's orientation tag. */
function decodePhoto(filePath: string): Promise<Buffer> {
  return sharp(filePath)
    .autoOrient()
    .resize(PHOTO_WIDTH, PHOTO_WIDTH, { fit: 'fill' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
}

async function samplePhoto(size: CubeSize, photo: Buffer): Promise<Rgb[]> {
  const points = getCellPoints(size, PHOTO_WIDTH, { ...RAW_FORMAT.raw, rotation: 0 });
  const buffers = points.map(getPatchBounds).map((bounds) =>
    sharp(photo, RAW_FORMAT)
      .extract({ ...bounds, height: bounds.width })
      .resize(PATCH_WIDTH, PATCH_WIDTH, { kernel: 'linear' })
      .raw()
      .toBuffer(),
  );
  return sampleFace(size, (await Promise.all(buffers)).map(createPatch));
}

/** Turns one input case of the `recognise` script into samples. Rejects on a malformed case. */
export async function readScanInput(json: unknown): Promise<ScanInput> {
  const parsed = v.safeParse(caseSchema, json, { abortEarly: true });
  if (!parsed.success) {
    const [issue] = parsed.issues;
    throw new Error(`${issue.message} at "${v.getDotPath(issue) ?? 'line'}"`);
  }
  const { rgb, photoDirectory, hasBlackStickers } = parsed.output;
  if (rgb !== undefined) {
    const size = findSizeByFaceletCount(rgb.length);
    if (size === undefined)
      throw new Error(`Expected 24, 54 or 96 "rgb" values, received ${rgb.length}`);
    return { size, samples: rgb, hasBlackStickers };
  }
  if (photoDirectory === undefined) throw new Error('Expected the key "rgb" or "photoDirectory"');
  const photos = await Promise.all(
    FACES.map((face) => decodePhoto(path.join(photoDirectory, `${face}.jpg`))),
  );
  const size = parsed.output.size ?? detectSize(photos, PHOTO_WIDTH);
  const faces = await Promise.all(photos.map((photo) => samplePhoto(size, photo)));
  return { size, samples: faces.flat(), hasBlackStickers };
}
