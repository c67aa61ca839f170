import { Gesture } from 'react-native-gesture-handler';

import type { CubeController } from './CubeController';
import { DRAG_THRESHOLD, TouchTracker, ZERO_VELOCITY } from './TouchTracker';

/** In points. Drags that start this close to the left edge are left to the system's back swipe. */
const BACK_SWIPE_WIDTH = 24;
const MAX_DOUBLE_TAP_DISTANCE = 40;
const MAX_DOUBLE_TAP_DELAY_MS = 300;

/** The callbacks run on the JS thread, because three and the controller exist only there. */
export function createCubeGesture(controller: CubeController) {
  const tracker = new TouchTracker(controller);

  // The pan's own position averages all touches, so drags follow the touch events instead.
  const pan = Gesture.Pan()
    .withTestId('cube-pan')
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .hitSlop({ left: -BACK_SWIPE_WIDTH })
    .onTouchesDown(({ changedTouches }) =>
      changedTouches.forEach((touch) => tracker.addTouch(touch)),
    )
    .onTouchesMove(({ changedTouches }) =>
      changedTouches.forEach((touch) => tracker.moveTouch(touch)),
    )
    .onTouchesUp(({ changedTouches }) =>
      changedTouches.forEach((touch) => tracker.removeTouch(touch)),
    )
    .onFinalize(({ velocityX, velocityY }, isReleased) =>
      tracker.endGesture(isReleased ? { x: velocityX, y: velocityY } : ZERO_VELOCITY),
    );

  const pinch = Gesture.Pinch()
    .withTestId('cube-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => tracker.handlePinch(scaleChange));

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
