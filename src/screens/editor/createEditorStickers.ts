import type { Marks } from './diagnosis';
import type { StickerCube } from '../../components/stickers';
import { hasLowConfidence } from '../../cube/confidence';
import type { CubeDraft } from '../../stores/types';

export function createEditorStickers(
  { size, facelets, faceletConfidences }: CubeDraft,
  { highlightedIndices, undimmedIndices }: Marks,
): StickerCube {
  return {
    size,
    facelets: facelets.map((colour, index) => ({
      colour,
      isHighlighted: highlightedIndices.includes(index),
      isDimmed: undimmedIndices !== null && !undimmedIndices.includes(index),
      isUncertain: hasLowConfidence(faceletConfidences, index),
    })),
  };
}
