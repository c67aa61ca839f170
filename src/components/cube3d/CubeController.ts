import { MathUtils } from 'three';

import { getCubeScreenWidth, pickFacelet, subtractPoints } from './camera';
import type { Projection, ScreenPoint, Viewport } from './camera';
import { easeInOut, easeOut } from './easing';
import { getMoveRotation, QUARTER_TURN } from './layerRotation';
import type { LayerRotation } from './layerRotation';
import { Orbit } from './Orbit';
import {
  DEFAULT_ORIENTATION,
  findOrientationForFacelets,
  getFaceOrientation,
  getFacingFace,
  levelOrientation,
  rotateOrientation,
} from './orientation';
import { getSwipeAngle, lockLayerSwipe, resolveSwipe } from './swipe';
import type { LayerSwipe } from './swipe';
import { TurnQueue } from './TurnQueue';
import type { CubeViewHandle, CubeViewProps, TurnAnimation } from './types';
import type { Tween } from './useTween';
import type { Face, Move } from '../../cube/types';
import type { StickerCube } from '../stickers';

const HALF_TURN_DURATION_FACTOR = 1.5;
const MIN_SNAP_MS = 125;
const MAX_SNAP_MS = 220;
/** The view rotation, in radians, of a drag as long as the cube is wide at zoom 1. */
const VIEW_ROTATION_PER_CUBE_WIDTH = 2;

/** What to draw now. */
export interface CubeFrame {
  readonly stickers: StickerCube;
  readonly rotation: LayerRotation | null;
  readonly arrowMove: Move | null;
  readonly projection: Projection;
}

type ControllerProps = Pick<
  CubeViewProps,
  'stickers' | 'arrowMove' | 'onFaceletPress' | 'onLayerTurn' | 'onFacingFaceChange'
>;

type Drag =
  | { kind: 'view'; previous: ScreenPoint }
  | { kind: 'layer'; start: ScreenPoint; swipe: LayerSwipe; angle: number };

/** The state of a `CubeView` that changes per frame. It is kept out of React's render cycle. */
export class CubeController implements CubeViewHandle {
  private readonly turnQueue: TurnQueue;
  private readonly orbit: Orbit;
  private readonly listeners = new Set<() => void>();
  private viewport: Viewport = { width: 0, height: 0 };
  private drag: Drag | null = null;
  private facingFace: Face = 'F';

  constructor(
    private props: ControllerProps,
    turnTween: Tween,
    orbitTween: Tween,
  ) {
    this.turnQueue = new TurnQueue(turnTween, () => this.notifyListeners());
    this.orbit = new Orbit(orbitTween, () => this.handleOrbitChange());
  }

  /** `listener` is called whenever `getFrame` would return something new. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  getFrame(): CubeFrame {
    const { stickers, arrowMove = null } = this.props;
    const turn = this.turnQueue.getCurrentTurn();
    const rotation = turn?.rotation ?? this.getDragRotation();
    // An arrow that lies across other turning layers would describe the wrong move.
    const isArrowHidden =
      rotation !== null &&
      (rotation.axis !== arrowMove?.axis || rotation.layers.join() !== arrowMove.layers.join());
    return {
      stickers: turn?.from ?? stickers,
      rotation,
      arrowMove: isArrowHidden ? null : arrowMove,
      projection: this.getProjection(),
    };
  }

  setProps(props: ControllerProps): void {
    const previous = this.props;
    this.props = props;
    if (props.stickers.size !== previous.stickers.size) this.skipTurns();
    if (props.onLayerTurn === undefined) this.cancelLayerDrag();
    if (props.stickers !== previous.stickers || props.arrowMove !== previous.arrowMove) {
      this.notifyListeners();
    }
  }

  setViewport(viewport: Viewport): void {
    this.viewport = viewport;
    this.notifyListeners();
  }

  animateTurn({ from, move, isReversed, durationMs, onEnd }: TurnAnimation): void {
    this.cancelLayerDrag();
    const rotation = getMoveRotation(from.size, move);
    this.turnQueue.addTurn({
      from,
      startAngle: 0,
      rotation: isReversed ? { ...rotation, angle: -rotation.angle } : rotation,
      durationMs: move.turns === 2 ? durationMs * HALF_TURN_DURATION_FACTOR : durationMs,
      ease: easeInOut,
      onEnd,
    });
  }

  skipTurns(): void {
    this.cancelLayerDrag();
    this.turnQueue.skipTurns();
  }

  resetOrientation(): void {
    this.orbit.animateTo(DEFAULT_ORIENTATION);
  }

  showFace(face: Face): void {
    this.orbit.animateTo(getFaceOrientation(face));
  }

  showFacelets(faceletIndices: readonly number[]): void {
    this.orbit.animateTo(findOrientationForFacelets(this.props.stickers.size, faceletIndices));
  }

  handleTap(point: ScreenPoint): void {
    const faceletIndex = pickFacelet(this.getProjection(), point);
    if (faceletIndex !== null) this.props.onFaceletPress?.(faceletIndex);
  }

  handleDoubleTap(point: ScreenPoint): void {
    const isPainting =
      this.props.onFaceletPress !== undefined && pickFacelet(this.getProjection(), point) !== null;
    if (!isPainting) this.orbit.animateTo(DEFAULT_ORIENTATION, 1);
  }

  handlePinch(scaleChange: number): void {
    this.orbit.scaleZoom(scaleChange);
  }

  /** `start` is where the finger landed, and `point` is where the drag was recognised. */
  startDrag(start: ScreenPoint, point: ScreenPoint): void {
    const projection = this.getProjection();
    const faceletIndex = this.props.onLayerTurn ? pickFacelet(projection, start) : null;
    if (faceletIndex === null) {
      this.drag = { kind: 'view', previous: start };
    } else {
      this.turnQueue.skipTurns();
      const swipe = lockLayerSwipe(projection, faceletIndex, subtractPoints(point, start));
      this.drag = { kind: 'layer', start, swipe, angle: 0 };
    }
    this.moveDrag(point);
  }

  moveDrag(point: ScreenPoint): void {
    const { drag, orbit } = this;
    if (drag?.kind === 'layer') {
      drag.angle = getSwipeAngle(drag.swipe, subtractPoints(point, drag.start));
      this.notifyListeners();
    } else if (drag?.kind === 'view') {
      const { x, y } = subtractPoints(point, drag.previous);
      const cubeWidth = getCubeScreenWidth({ ...this.getProjection(), zoom: 1 });
      const scale = VIEW_ROTATION_PER_CUBE_WIDTH / cubeWidth;
      drag.previous = point;
      orbit.setOrientation(rotateOrientation(orbit.orientation, x * scale, y * scale));
    }
  }

  isDraggingLayer(): boolean {
    return this.drag?.kind === 'layer';
  }

  /** `velocity` is in points per second. */
  endDrag(velocity: ScreenPoint): void {
    const { drag } = this;
    this.drag = null;
    if (drag?.kind === 'view') this.orbit.animateTo(levelOrientation(this.orbit.orientation));
    if (drag?.kind === 'layer') this.snapLayer(drag.swipe, drag.angle, velocity);
  }

  private snapLayer(swipe: LayerSwipe, angle: number, velocity: ScreenPoint): void {
    const { stickers, onLayerTurn } = this.props;
    const { endAngle, move } = resolveSwipe(stickers.size, swipe, angle, velocity);
    const remainingFraction = Math.abs(endAngle - angle) / QUARTER_TURN;
    this.turnQueue.addTurn({
      from: stickers,
      startAngle: angle,
      rotation: { axis: swipe.axis, layers: [swipe.layer], angle: endAngle },
      durationMs: MathUtils.lerp(MIN_SNAP_MS, MAX_SNAP_MS, remainingFraction),
      ease: easeOut,
    });
    if (move !== null) onLayerTurn?.(move);
  }

  private cancelLayerDrag(): void {
    if (this.isDraggingLayer()) this.drag = null;
  }

  private getDragRotation(): LayerRotation | null {
    if (this.drag?.kind !== 'layer') return null;
    const { swipe, angle } = this.drag;
    return { axis: swipe.axis, layers: [swipe.layer], angle };
  }

  private getProjection(): Projection {
    const { orientation, zoom } = this.orbit;
    return { size: this.props.stickers.size, orientation, zoom, viewport: this.viewport };
  }

  private handleOrbitChange(): void {
    this.notifyListeners();
    const facingFace = getFacingFace(this.orbit.orientation);
    if (facingFace === this.facingFace) return;
    this.facingFace = facingFace;
    this.props.onFacingFaceChange?.(facingFace);
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
