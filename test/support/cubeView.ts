import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Color, LinearSRGBColorSpace, Matrix3 } from 'three';

import { getFocalLength } from '../../src/components/cube3d/camera';
import type { Projection, ScreenPoint } from '../../src/components/cube3d/camera';
import { LETTERS } from '../../src/components/cube3d/scene/letterChunk';
import { createRange, findSizeByFaceletCount } from '../../src/cube/geometry';
import { COLOURS } from '../../src/cube/types';
import type { Move, PartialCubeState } from '../../src/cube/types';
import { PALETTE_PRESETS } from '../../src/stores/palette';
import {
  createLinePoints,
  createSwipePoints,
  EMPTY_SPACE_POINT,
  getFaceletPoint,
} from '../../tools/harness/cubeInput';
import { renderLog } from '../fakes/gl';

const VIEWPORT = { width: 360, height: 360 };
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, ...VIEWPORT } } };
/** The library does not export its own. */
const TouchEventType = { TOUCHES_DOWN: 1, TOUCHES_MOVE: 2, TOUCHES_UP: 3 };
const IDLE_INTERVAL_MS = 60;
const IDLE_TIMEOUT_MS = 10_000;

function getMesh(name: string) {
  return renderLog.scene.getObjectByName(name);
}

/**
 * Lays out the focused screen's `CubeView`, which creates its GL view, and waits until it stops
 * drawing. Call it before the other functions, and again after a change. It needs real timers.
 */
export async function waitForCube(): Promise<void> {
  if (screen.queryByTestId('cube-canvas') === null) renderLog.scene = null;
  fireEvent(await screen.findByTestId('cube-view'), 'layout', LAYOUT_EVENT);
  const canvas = await screen.findByTestId('cube-canvas');
  // `fireEvent` skips a view whose ancestor has `pointerEvents: 'none'`.
  await act(async () => canvas.props.onLayout(LAYOUT_EVENT));
  await waitFor(() => expect(renderLog.scene && getMesh('stickers')).toBeTruthy(), {
    timeout: IDLE_TIMEOUT_MS,
  });
  let frameCount;
  do {
    frameCount = renderLog.frameCount;
    await act(() => new Promise((resolve) => setTimeout(resolve, IDLE_INTERVAL_MS)));
  } while (renderLog.frameCount !== frameCount || isLayerTurned());
}

/** Whether the last frame showed a layer part of the way through a turn. */
function isLayerTurned(): boolean {
  return !getMesh('stickers').material.uniforms.turnMatrix.value.equals(new Matrix3());
}

export function isArrowDrawn(): boolean {
  return getMesh('arrow').visible;
}

/** The stickers of the last frame, in facelet order, decoded from the GPU buffers. */
export function readDrawnStickers() {
  const { fill, marks } = getMesh('stickers').geometry.attributes;
  return createRange(fill.count).map((index) => ({
    fill: `#${new Color().fromBufferAttribute(fill, index).getHexString(LinearSRGBColorSpace)}`,
    letter: LETTERS[marks.getX(index)] ?? null,
    isHighlighted: marks.getY(index) === 1,
    isUncertain: marks.getZ(index) === 1,
  }));
}

/** The colours of the last frame. An empty or dimmed sticker reads as `null`. */
export function readDrawnState(palette = PALETTE_PRESETS.standard): PartialCubeState {
  const facelets = readDrawnStickers().map(
    ({ fill }) => COLOURS.find((colour) => palette[colour] === fill) ?? null,
  );
  return { size: findSizeByFaceletCount(facelets.length), facelets };
}

/** The orientation and zoom of the last frame. */
export function readProjection(): Projection {
  const { size } = readDrawnState();
  const orientation = getMesh('stickers').parent.quaternion.clone();
  const projection = { size, orientation, zoom: 1, viewport: VIEWPORT };
  const focalLength = (renderLog.camera.projectionMatrix.elements[5] * VIEWPORT.height) / 2;
  return { ...projection, zoom: focalLength / getFocalLength(projection) };
}

function fireGesture(testId: string, events: object[]): void {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

/** The library's jest utilities send no touch events. */
function fireTouch(eventType: number, point: ScreenPoint): void {
  const { handlerTag } = getByGestureTestId('cube-pan');
  const event = { handlerTag, eventType, changedTouches: [{ id: 0, ...point }] };
  act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
}

function fireDrag([start, ...rest]: ScreenPoint[]): void {
  fireTouch(TouchEventType.TOUCHES_DOWN, start);
  rest.forEach((point) => fireTouch(TouchEventType.TOUCHES_MOVE, point));
  fireTouch(TouchEventType.TOUCHES_UP, rest[rest.length - 1]);
  fireGesture('cube-pan', [{ state: State.END, velocityX: 0, velocityY: 0 }]);
}

function fireTap(testId: string, point: ScreenPoint): void {
  fireGesture(
    testId,
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...point })),
  );
}

/** Throws when the view does not show the facelet. */
export function tapFacelet(faceletIndex: number): void {
  fireTap('cube-tap', getFaceletPoint(readProjection(), faceletIndex));
}

export function doubleTapCube(point = EMPTY_SPACE_POINT): void {
  fireTap('cube-double-tap', point);
}

/** Swipes single-layer `moves`, and does not wait for a snap between them. */
export function swipeLayers(moves: readonly Move[]): void {
  moves.forEach((move) => fireDrag(createSwipePoints(readProjection(), move)));
}

export function dragEmptySpace(translation: ScreenPoint): void {
  fireDrag(createLinePoints(EMPTY_SPACE_POINT, translation));
}

export function pinchCube(scale: number): void {
  fireGesture('cube-pinch', [{ scale: 1 }, { scale: 1 }, { scale }, { scale }]);
}
