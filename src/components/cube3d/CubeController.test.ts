import * as fc from 'fast-check';

import { ZERO_VELOCITY } from './TouchTracker';
import { createCubeController, STICKERS } from '../../../test/support/cubeController';
import { getFaceletPoint } from '../../../tools/harness/cubeInput';
import { getFaceletIndex } from '../../cube/geometry';
import { parseMove } from '../../cube/notation';
import { createSolvedState } from '../../cube/state';
import { createStickers } from '../stickers';

function createController(props = {}) {
  const { controller, tween } = createCubeController(props);
  const animateTurn = (notation, options = {}) =>
    controller.animateTurn({
      from: STICKERS,
      move: parseMove(3, notation),
      durationMs: 1000,
      ...options,
    });
  const dragRightLayer = (distance) => {
    const start = getFaceletPoint(controller.getFrame().projection, getFaceletIndex(3, 'F', 1, 2));
    controller.startDrag(start, { x: start.x, y: start.y - distance });
  };
  return { controller, tween, animateTurn, dragRightLayer };
}

describe('queued turns', () => {
  test('every onEnd is called once and in order, whatever interrupts the turns', () => {
    const actions = fc.array(fc.constantFrom('add', 'add', 'finish', 'skip'));
    fc.assert(
      fc.property(actions, (sequence) => {
        const { controller, tween, animateTurn } = createController();
        const addedIndices = [];
        const endedIndices = [];
        sequence.forEach((action, index) => {
          if (action === 'finish') tween.finish();
          if (action === 'skip') controller.skipTurns();
          if (action !== 'add') return;
          addedIndices.push(index);
          animateTurn('R', { onEnd: () => endedIndices.push(index) });
        });
        while (tween.run) tween.finish();
        expect(endedIndices).toEqual(addedIndices);
      }),
      { seed: 1 },
    );
  });

  test('a half turn takes 1.5 times as long', () => {
    const { tween, animateTurn } = createController();
    animateTurn('R2');
    expect(tween.run.durationMs).toBe(1500);
  });

  test('a reversed half turn rotates the opposite way', () => {
    const { controller, tween, animateTurn } = createController();
    animateTurn('R2', { isReversed: true });
    tween.run.onProgress(1);
    expect(controller.getFrame().rotation.angle).toBeCloseTo(Math.PI);
  });

  test('an interrupted turn continues from its angle, and quickly', () => {
    const { controller, tween, animateTurn } = createController();
    animateTurn('R');
    tween.run.onProgress(0.5);
    const { rotation } = controller.getFrame();
    animateTurn('U');
    expect(controller.getFrame().rotation).toEqual(rotation);
    expect(tween.run.durationMs).toBeLessThan(100);
  });

  test('a size change ends them', () => {
    const { controller, animateTurn } = createController();
    animateTurn('R');
    const stickers = createStickers(createSolvedState(2));
    controller.setProps({ stickers });
    expect(controller.getFrame()).toMatchObject({ stickers, rotation: null });
  });

  test("another move's arrow is hidden while they play", () => {
    const { controller, animateTurn } = createController({ arrowMove: parseMove(3, 'U') });
    animateTurn('R');
    expect(controller.getFrame().arrowMove).toBeNull();
  });
});

describe('a drag on a face', () => {
  test('turns the layer in proportion to the distance', () => {
    const [shortAngle, longAngle] = [20, 40].map((distance) => {
      const { controller, dragRightLayer } = createController({ onLayerTurn: jest.fn() });
      dragRightLayer(distance);
      return controller.getFrame().rotation.angle;
    });
    expect(longAngle / shortAngle).toBeCloseTo(2);
  });

  test.each([12, 40, 150, 400])('snaps in 125 to 300 ms after %i points', (distance) => {
    const { controller, tween, dragRightLayer } = createController({ onLayerTurn: jest.fn() });
    dragRightLayer(distance);
    controller.endDrag(ZERO_VELOCITY);
    expect(tween.run.durationMs).toBeGreaterThanOrEqual(125);
    expect(tween.run.durationMs).toBeLessThanOrEqual(300);
  });

  test('is dropped when the previous swipe has ended the run', () => {
    const { controller, dragRightLayer } = createController({ onLayerTurn: jest.fn() });
    dragRightLayer(100);
    controller.setProps({ stickers: STICKERS });
    expect(controller.getFrame().rotation).toBeNull();
  });

  test('rotates the view when layers cannot be turned', () => {
    const { controller, dragRightLayer } = createController();
    const { orientation } = controller.getFrame().projection;
    dragRightLayer(60);
    expect(controller.getFrame().projection.orientation.angleTo(orientation)).toBeGreaterThan(0.1);
  });
});
