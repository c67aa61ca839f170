import { ImageManipulator } from 'expo-image-manipulator';
import type { ImageManipulatorContext, ImageRef } from 'expo-image-manipulator';

import type { ImageUri } from './types';

/** Applies the image's orientation tag, then `transform`. The caller releases the result. */
export async function renderImage(
  uri: ImageUri,
  transform: (context: ImageManipulatorContext) => void,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    transform(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}
