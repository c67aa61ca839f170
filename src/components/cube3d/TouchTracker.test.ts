import { TouchTracker, ZERO_VELOCITY } from './TouchTracker';
import { createCubeController } from '../../../test/support/cubeController';
import { EMPTY_SPACE_POINT, getFaceletPoint } from '../../../tools/harness/cubeInput';
import { getFaceletIndex } from '../../cube/geometry';
import { formatMoves } from '../../cube/notation';

/** In points. Too short to complete a turn without velocity. */
const FLICK_DISTANCE = 35;
const SWIPE_DISTANCE = 100;

function createTracker() {
  const moves = [];
  const { controller } = createCubeController({ onLayerTurn: (move) => moves.push(move) });
  const getProjection = () => controller.getFrame().projection;
  const createTouch = (id, column) => ({
    id,
    ...getFaceletPoint(getProjection(), getFaceletIndex(3, 'F', 1, column)),
  });
  return {
    tracker: new TouchTracker(controller),
    leftTouch: createTouch(0, 0),
    rightTouch: createTouch(1, 2),
    getProjection,
    getNotation: () => formatMoves(moves),
  };
}

function raiseTouch(touch, distance) {
  return { ...touch, y: touch.y - distance };
}

describe('a second touch that lands during a swipe', () => {
  function startOverlap(firstDistance = SWIPE_DISTANCE) {
    const context = createTracker();
    const { tracker, leftTouch, rightTouch } = context;
    tracker.addTouch(rightTouch);
    tracker.moveTouch(raiseTouch(rightTouch, firstDistance));
    tracker.addTouch(leftTouch);
    return context;
  }

  test('swipes after the first touch has lifted', () => {
    const { tracker, leftTouch, rightTouch, getNotation } = startOverlap();
    tracker.removeTouch(raiseTouch(rightTouch, SWIPE_DISTANCE));
    tracker.removeTouch(raiseTouch(leftTouch, SWIPE_DISTANCE));
    tracker.endGesture(ZERO_VELOCITY);
    expect(getNotation()).toBe("R L'");
  });

  test('swipes while the first touch is still down', () => {
    const { tracker, leftTouch, rightTouch, getNotation } = startOverlap();
    tracker.removeTouch(raiseTouch(leftTouch, SWIPE_DISTANCE));
    tracker.removeTouch(raiseTouch(rightTouch, 2 * SWIPE_DISTANCE));
    tracker.endGesture(ZERO_VELOCITY);
    expect(getNotation()).toBe("R L'");
  });

  test('lets a short first swipe count as a flick', () => {
    const { tracker, rightTouch, getNotation } = startOverlap(FLICK_DISTANCE);
    tracker.removeTouch(raiseTouch(rightTouch, FLICK_DISTANCE));
    expect(getNotation()).toBe('R');
  });

  test('does not zoom', () => {
    const { tracker, getProjection } = startOverlap();
    tracker.handlePinch(2);
    expect(getProjection().zoom).toBe(1);
  });

  test('leaves the next gesture free to zoom', () => {
    const { tracker, getProjection } = startOverlap();
    tracker.endGesture(ZERO_VELOCITY);
    tracker.handlePinch(2);
    expect(getProjection().zoom).toBe(2);
  });
});

test('two touches that land before either moves turn no layer', () => {
  const { tracker, leftTouch, rightTouch, getNotation } = createTracker();
  tracker.addTouch(leftTouch);
  tracker.addTouch(rightTouch);
  tracker.removeTouch(raiseTouch(leftTouch, SWIPE_DISTANCE));
  tracker.removeTouch(raiseTouch(rightTouch, -SWIPE_DISTANCE));
  tracker.endGesture(ZERO_VELOCITY);
  expect(getNotation()).toBe('');
});

test('a second touch that lands during a view drag zooms', () => {
  const { tracker, rightTouch, getProjection } = createTracker();
  const firstTouch = { id: 0, ...EMPTY_SPACE_POINT };
  tracker.addTouch(firstTouch);
  tracker.moveTouch(raiseTouch(firstTouch, -SWIPE_DISTANCE));
  tracker.addTouch(rightTouch);
  tracker.handlePinch(2);
  expect(getProjection().zoom).toBe(2);
});
