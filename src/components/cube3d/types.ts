import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Face, Move } from '../../cube/types';
import type { StickerCube } from '../stickers';

export interface TurnAnimation {
  /** The cube before the animation. */
  readonly from: StickerCube;
  readonly move: Move;
  /** Undoes `move`: the layer rotates the opposite way, also for a half turn. */
  readonly isReversed?: boolean;
  /** For a quarter turn. A half turn takes 1.5 times as long. */
  readonly durationMs: number;
  /** Called exactly once, in queue order, also when the animation is shortened or skipped. */
  readonly onEnd?: () => void;
}

export interface CubeViewHandle {
  /** Queues a turn and fast-forwards the earlier ones. Call it with the update of `stickers`. */
  animateTurn(animation: TurnAnimation): void;
  /** Ends every queued turn at once. */
  skipTurns(): void;
  /** Restores the default orientation and keeps the zoom. */
  resetOrientation(): void;
  showFace(face: Face): void;
  /** Rotates the view to show as many of these facelets as possible. */
  showFacelets(faceletIndices: readonly number[]): void;
}

export interface CubeViewProps {
  ref?: Ref<CubeViewHandle>;
  /** The current model. It is drawn whenever no turn is queued. */
  stickers: StickerCube;
  /** The accessibility label. */
  label: string;
  /** Marks this move's layers with a direction arrow. */
  arrowMove?: Move | null;
  onFaceletPress?: (faceletIndex: number) => void;
  /** Enables turning layers by swipe. The handler must apply `move` to `stickers`. */
  onLayerTurn?: (move: Move) => void;
  /** Called when another face becomes the one that faces the viewer most. */
  onFacingFaceChange?: (face: Face) => void;
  style?: StyleProp<ViewStyle>;
}
