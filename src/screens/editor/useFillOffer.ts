import { useDeferredValue, useMemo } from 'react';

import type { EditorState } from './editorStore';
import { findDeterminedFacelets } from '../../cube/repair/determinedFacelets';

/** The offer to paint the empty facelets that the painted ones determine. */
export function useFillOffer({ draft, replaceFacelets }: EditorState) {
  // The search runs after the painted sticker is drawn, so it never delays a tap.
  const deferredDraft = useDeferredValue(draft);
  const fillableCount = useMemo(
    () => findDeterminedFacelets(deferredDraft).length,
    [deferredDraft],
  );

  function fillFacelets() {
    const facelets = [...draft.facelets];
    for (const { index, colour } of findDeterminedFacelets(draft)) facelets[index] = colour;
    replaceFacelets(facelets, 'fill');
  }

  return { fillableCount, fillFacelets };
}
