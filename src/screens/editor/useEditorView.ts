import { useState } from 'react';

import type { Face } from '../../cube/types';

/** What the view was last asked to show. Without a face, the flat view shows the whole net. */
export interface ViewTarget {
  readonly face?: Face;
  readonly faceletIndices?: readonly number[];
}

export type EditorView = ReturnType<typeof useEditorView>;

const DEFAULT_FACE: Face = 'F';

export function useEditorView() {
  const [isFlat, setIsFlat] = useState(false);
  const [target, setTarget] = useState<ViewTarget>({});
  const [facingFace, setFacingFace] = useState(DEFAULT_FACE);

  const shownFace = isFlat ? (target.face ?? null) : facingFace;
  const requestedFace = target.faceletIndices ? null : (target.face ?? DEFAULT_FACE);

  return {
    isFlat,
    target,
    /** `null` for the net. */
    shownFace,
    /** False once a drag or an error has turned the 3D cube to a face, at an unknown rotation. */
    isUpright: shownFace === requestedFace,
    setFacingFace,
    showFace(face: Face) {
      setTarget({ face });
      setFacingFace(face);
    },
    showFacelets: (faceletIndices: readonly number[]) => setTarget({ faceletIndices }),
    showNet: () => setTarget({}),
    toggleView(markedIndices: readonly number[]) {
      const face = isFlat ? target.face : undefined;
      setIsFlat(!isFlat);
      setTarget(!face && markedIndices.length > 0 ? { faceletIndices: markedIndices } : { face });
      setFacingFace(face ?? DEFAULT_FACE);
    },
  };
}
