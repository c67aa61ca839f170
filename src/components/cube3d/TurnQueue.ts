import { MathUtils } from 'three';

import { easeOut } from './easing';
import type { EasingFunction } from './easing';
import type { LayerRotation } from './layerRotation';
import type { Tween } from './useTween';
import type { StickerCube } from '../stickers';

/** The longest duration of a turn that another turn is waiting for. */
const FAST_FORWARD_MS = 70;

export interface QueuedTurn {
  /** The cube at angle 0. */
  readonly from: StickerCube;
  readonly startAngle: number;
  /** The rotation at the end of the turn. */
  readonly rotation: LayerRotation;
  readonly durationMs: number;
  readonly ease: EasingFunction;
  readonly onEnd?: () => void;
}

/** Plays turns in order. Each turn holds its own cube, so no sequence of calls can desynchronise. */
export class TurnQueue {
  private turns: QueuedTurn[] = [];
  private angle = 0;

  constructor(
    private readonly tween: Tween,
    private readonly onChange: () => void,
  ) {}

  /** The turn in progress, or `null` when the queue is empty. */
  getCurrentTurn(): { from: StickerCube; rotation: LayerRotation } | null {
    if (this.turns.length === 0) return null;
    const [{ from, rotation }] = this.turns;
    return { from, rotation: { ...rotation, angle: this.angle } };
  }

  addTurn(turn: QueuedTurn): void {
    this.turns.push(turn);
    if (this.turns.length === 2) {
      this.turns[0] = { ...this.turns[0], startAngle: this.angle, ease: easeOut };
    }
    if (this.turns.length <= 2) this.startFirstTurn();
  }

  skipTurns(): void {
    const skippedTurns = this.turns;
    this.turns = [];
    this.tween.stop();
    this.onChange();
    skippedTurns.forEach(({ onEnd }) => onEnd?.());
  }

  private startFirstTurn(): void {
    const [{ startAngle, rotation, durationMs, ease, onEnd }] = this.turns;
    this.tween.start({
      durationMs: this.turns.length > 1 ? Math.min(durationMs, FAST_FORWARD_MS) : durationMs,
      onProgress: (progress) => {
        this.angle = MathUtils.lerp(startAngle, rotation.angle, ease(progress));
        this.onChange();
      },
      onEnd: () => {
        this.turns.shift();
        if (this.turns.length > 0) this.startFirstTurn();
        this.onChange();
        // Last, because it may add a turn.
        onEnd?.();
      },
    });
  }
}
