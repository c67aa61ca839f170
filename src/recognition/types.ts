import type { Colour, CubeSize, Face } from '../cube/types';

export type Rgb = readonly [red: number, green: number, blue: number];

export interface ScanCell {
  readonly rgb: Rgb;
  readonly colour: Colour;
  /** From 0 to 1. */
  readonly confidence: number;
}

export interface ScanFace {
  readonly face: Face;
  /** Row-major, as captured. */
  readonly cells: readonly ScanCell[];
  readonly capturedAt: string;
}

export interface ScanInput {
  readonly size: CubeSize;
  /** One sample per facelet, in facelet order. */
  readonly samples: readonly Rgb[];
  /** The cube has black stickers in place of white ones. */
  readonly hasBlackStickers: boolean;
}

export interface ScanResult {
  readonly facelets: readonly Colour[];
  readonly faceletConfidences: readonly number[];
  /** Faces that were captured at a wrong rotation. Both arrays above are already corrected. */
  readonly rotatedFaces: readonly Face[];
}
