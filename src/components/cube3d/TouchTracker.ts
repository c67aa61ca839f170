import { subtractPoints } from './camera';
import type { ScreenPoint } from './camera';
import type { CubeController } from './CubeController';

/** In points. A shorter movement is a tap, and a longer one is a drag with a locked axis. */
export const DRAG_THRESHOLD = 10;
export const ZERO_VELOCITY: ScreenPoint = { x: 0, y: 0 };
/** The pan's velocity averages all touches, so an overlapped swipe is taken to last this long. */
const OVERLAPPED_SWIPE_SECONDS = 0.1;

export interface Touch extends ScreenPoint {
  readonly id: number;
}

type DragTarget = Pick<
  CubeController,
  'startDrag' | 'moveDrag' | 'endDrag' | 'isDraggingLayer' | 'handlePinch'
>;

/**
 * Divides the touches of one pan gesture into drags. A touch that lands after a layer swipe has
 * started is the next swipe. Any other second touch makes the gesture a pinch.
 */
export class TouchTracker {
  private mode: 'undecided' | 'swipes' | 'pinch' = 'undecided';
  private readonly touchIds = new Set<number>();
  /** By touch id, where each touch landed that has not started its drag. */
  private readonly pendingStarts = new Map<number, ScreenPoint>();
  private drag: { touchId: number; start: ScreenPoint; point: ScreenPoint } | null = null;

  constructor(private readonly target: DragTarget) {}

  addTouch(touch: Touch): void {
    this.touchIds.add(touch.id);
    this.pendingStarts.set(touch.id, touch);
    if (this.mode === 'swipes' || this.touchIds.size === 1) return;
    this.mode = 'pinch';
    this.endDrag(ZERO_VELOCITY);
  }

  moveTouch(touch: Touch): void {
    if (this.drag?.touchId === touch.id) {
      this.drag.point = touch;
      this.target.moveDrag(touch);
      return;
    }
    const start = this.pendingStarts.get(touch.id);
    if (start === undefined || this.mode === 'pinch') return;
    const { x, y } = subtractPoints(touch, start);
    if (Math.hypot(x, y) >= DRAG_THRESHOLD) this.startDrag(start, touch);
  }

  /** The drag of the last touch lasts until `endGesture`, which has its velocity. */
  removeTouch(touch: Touch): void {
    this.moveTouch(touch);
    this.touchIds.delete(touch.id);
    this.pendingStarts.delete(touch.id);
    if (this.drag?.touchId === touch.id && this.touchIds.size > 0) this.endOverlappedDrag();
  }

  /** Two overlapping swipes are a pinch to the recogniser, and must not zoom. */
  handlePinch(scaleChange: number): void {
    if (this.mode !== 'swipes') this.target.handlePinch(scaleChange);
  }

  /** `velocity` is in points per second. */
  endGesture(velocity: ScreenPoint): void {
    this.endDrag(velocity);
    this.mode = 'undecided';
    this.touchIds.clear();
    this.pendingStarts.clear();
  }

  private startDrag(start: ScreenPoint, touch: Touch): void {
    this.endOverlappedDrag();
    this.pendingStarts.delete(touch.id);
    this.drag = { touchId: touch.id, start, point: touch };
    this.target.startDrag(start, touch);
    if (this.target.isDraggingLayer()) this.mode = 'swipes';
  }

  private endOverlappedDrag(): void {
    if (this.drag === null) return;
    const { x, y } = subtractPoints(this.drag.point, this.drag.start);
    this.endDrag({ x: x / OVERLAPPED_SWIPE_SECONDS, y: y / OVERLAPPED_SWIPE_SECONDS });
  }

  private endDrag(velocity: ScreenPoint): void {
    this.drag = null;
    this.target.endDrag(velocity);
  }
}
