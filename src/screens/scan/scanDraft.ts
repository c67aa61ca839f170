import { getFaceFaceletIndices } from '../../cube/geometry';
import { FACES } from '../../cube/types';
import type { Face } from '../../cube/types';
import { estimateFaces } from '../../recognition/estimateFaces';
import { SCAN_ORDER } from '../../recognition/scanOrder';
import type { Rgb, ScanFace, ScanInput, ScanResult } from '../../recognition/types';
import type { CubeDraft } from '../../stores/types';

const PAINTED_CONFIDENCE = 1;

/** A draft's captures with one added or replaced, and their provisional colours. */
export interface PendingScan {
  readonly capture: ScanFace;
  /** Includes `capture`. In `FACES` order, as are `input.samples` and `estimate`. */
  readonly scanFaces: readonly ScanFace[];
  readonly input: ScanInput;
  readonly estimate: ScanResult;
}

export function isFaceScanned({ scanFaces }: CubeDraft, face: Face): boolean {
  return scanFaces.some((scanFace) => scanFace.face === face);
}

export function findNextFace(draft: CubeDraft): Face | undefined {
  return SCAN_ORDER.find((face) => !isFaceScanned(draft, face));
}

export function createPendingScan(
  draft: CubeDraft,
  face: Face,
  samples: readonly Rgb[],
  hasBlackStickers: boolean,
): PendingScan {
  const captures = [
    ...draft.scanFaces.filter((other) => other.face !== face),
    { face, cells: samples.map((rgb) => ({ rgb })), capturedAt: new Date().toISOString() },
  ].sort((a, b) => FACES.indexOf(a.face) - FACES.indexOf(b.face));
  const input = {
    size: draft.size,
    samples: captures.flatMap(({ cells }) => cells.map(({ rgb }) => rgb)),
    hasBlackStickers,
  };
  const estimate = estimateFaces(input);
  const scanFaces = captures.map((capture, position) => ({
    ...capture,
    cells: capture.cells.map(({ rgb }, offset) => {
      const index = position * samples.length + offset;
      return {
        rgb,
        colour: estimate.facelets[index],
        confidence: estimate.faceletConfidences[index],
      };
    }),
  }));
  const capture = scanFaces[captures.findIndex((other) => other.face === face)];
  return { capture, scanFaces, input, estimate };
}

/** Writes `result` into the scanned faces. Paint survives, except on the face just captured. */
export function applyScan(draft: CubeDraft, pending: PendingScan, result: ScanResult): CubeDraft {
  const { capture, scanFaces } = pending;
  const facelets = [...draft.facelets];
  const faceletConfidences = [...draft.faceletConfidences];
  scanFaces.forEach(({ face, cells }, position) => {
    getFaceFaceletIndices(draft.size, face).forEach((index, offset) => {
      if (face !== capture.face && faceletConfidences[index] === PAINTED_CONFIDENCE) return;
      facelets[index] = result.facelets[position * cells.length + offset];
      faceletConfidences[index] = result.faceletConfidences[position * cells.length + offset];
    });
  });
  return { ...draft, facelets, faceletConfidences, scanFaces, rotatedFaces: result.rotatedFaces };
}
