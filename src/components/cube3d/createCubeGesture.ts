import { Gesture } from 'react-native-gesture-handler';

import type { ScreenPoint } from './camera';
import type { CubeController } from './CubeController';

/** In points. A shorter movement is a tap, and a longer one is a drag with a locked axis. */
const DRAG_THRESHOLD = 10;
/** In points. Drags that start this close to the left edge are left to the system's back swipe. */
const BACK_SWIPE_WIDTH = 24;
const MAX_DOUBLE_TAP_DISTANCE = 40;
const MAX_DOUBLE_TAP_DELAY_MS = 300;

/** The callbacks run on the JS thread, because three and the controller exist only there. */
export function createCubeGesture(controller: CubeController) {
  // Phones measure `translationX` from the activation, so it lacks the first points of a drag.
  const touchDown: { point: ScreenPoint } = { point: { x: 0, y: 0 } };

  const pan = Gesture.Pan()
    .withTestId('cube-pan')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .hitSlop({ left: -BACK_SWIPE_WIDTH })
    .onBegin(({ x, y }) => {
      touchDown.point = { x, y };
    })
    .onStart(({ x, y }) => controller.startDrag(touchDown.point, { x, y }))
    .onUpdate(({ x, y }) => controller.moveDrag({ x, y }))
    .onEnd(({ x, y, velocityX, velocityY }, isReleased) => {
      // A second finger cancels the drag, and its event no longer describes the first finger.
      if (isReleased) controller.moveDrag({ x, y });
      controller.endDrag(isReleased ? { x: velocityX, y: velocityY } : { x: 0, y: 0 });
    });

  const pinch = Gesture.Pinch()
    .withTestId('cube-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => controller.handlePinch(scaleChange));

  const tap = Gesture.Tap()
    .withTestId('cube-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x, y }) => controller.handleTap({ x, y }));

  const doubleTap = Gesture.Tap()
    .withTestId('cube-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => controller.handleDoubleTap({ x, y }));

  // The taps are simultaneous, so that a single tap never waits for the double-tap delay.
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Simultaneous(tap, doubleTap));
}
