import { useEffect, useRef, useState } from 'react';

import { applyScan, createPendingScan } from './scanDraft';
import type { PendingScan } from './scanDraft';
import { useHaptics } from '../../components/useHaptics';
import { FACES } from '../../cube/types';
import type { Face } from '../../cube/types';
import type { CameraHandle } from '../../platform/camera/types';
import { useServices } from '../../platform/services';
import { mapGridToStill } from '../../recognition/grid';
import type { Dimensions } from '../../recognition/grid';
import { findCaptureHint } from '../../recognition/hints';
import type { CaptureHint } from '../../recognition/hints';
import { sampleFace } from '../../recognition/sampling';
import { useSettingsStore } from '../../stores/context';
import { hasBlackStickers } from '../../stores/palette';
import type { CubeDraft } from '../../stores/types';

export interface Review {
  readonly kind: 'reviewing' | 'resolving' | 'resolveFailed';
  readonly pending: PendingScan;
  readonly hint: CaptureHint | null;
}

export type CaptureState = { readonly kind: 'aiming' | 'capturing' | 'captureFailed' } | Review;

/** Takes one face from the shutter to Accept. `onAccepted` is not called after an unmount. */
export function useFaceCapture(
  draft: CubeDraft,
  face: Face,
  onAccepted: (draft: CubeDraft) => void,
) {
  const { readPixels, worker } = useServices();
  const isBlackUsed = useSettingsStore(({ settings }) => hasBlackStickers(settings.palette));
  const playHaptic = useHaptics();
  const [state, setState] = useState<CaptureState>({ kind: 'aiming' });
  // A second tap can arrive before the render that disables its button.
  const isBusy = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function runExclusively(
    busyState: CaptureState,
    failedState: CaptureState,
    runTask: () => Promise<CaptureState>,
  ) {
    if (isBusy.current) return;
    isBusy.current = true;
    setState(busyState);
    try {
      setState(await runTask());
    } catch {
      if (isMounted.current) playHaptic('error');
      setState(failedState);
    }
    isBusy.current = false;
  }

  function captureFace(camera: CameraHandle, preview: Dimensions) {
    return runExclusively({ kind: 'capturing' }, { kind: 'captureFailed' }, async () => {
      playHaptic('impact');
      const still = await camera.takePicture();
      const points = mapGridToStill(draft.size, preview, still);
      const patches = await readPixels(still.uri, points).finally(still.release);
      const samples = sampleFace(draft.size, patches);
      const otherFaces = draft.scanFaces.filter((other) => other.face !== face);
      const hint = findCaptureHint(draft.size, patches, samples, otherFaces);
      return {
        kind: 'reviewing',
        pending: createPendingScan(draft, face, samples, isBlackUsed),
        hint: hint ?? (still.isRotationUncertain ? { kind: 'tilted' } : null),
      };
    });
  }

  function acceptFace(review: Review) {
    const { pending } = review;
    const isComplete = pending.scanFaces.length === FACES.length;
    return runExclusively(
      { ...review, kind: 'resolving' },
      { ...review, kind: 'resolveFailed' },
      async () => {
        const result = await (isComplete ? worker.resolveScan(pending.input) : pending.estimate);
        if (isMounted.current) {
          playHaptic(isComplete ? 'success' : 'selection');
          onAccepted(applyScan(draft, pending, result));
        }
        return { kind: 'aiming' };
      },
    );
  }

  return { state, captureFace, acceptFace, discardCapture: () => setState({ kind: 'aiming' }) };
}
