import { useMemo } from 'react';

import type { EditorState } from './editorStore';
import { findDeterminedFacelets } from '../../cube/repair/determinedFacelets';

/** The offer to paint the empty facelets that the painted ones determine. */
export function useFillOffer({ draft, replaceFacelets }: EditorState) {
  const determinedFacelets = useMemo(() => findDeterminedFacelets(draft), [draft]);

  function fillFacelets() {
    const facelets = [...draft.facelets];
    for (const { index, colour } of determinedFacelets) facelets[index] = colour;
    replaceFacelets(facelets, 'fill');
  }

  return { fillableCount: determinedFacelets.length, fillFacelets };
}
