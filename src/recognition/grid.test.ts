import * as fc from 'fast-check';

import { getPatchBounds, mapGridToStill } from './grid';
import { CUBE_SIZES } from '../cube/types';

/** Its grid is 234 points wide, so the cell centres of a 3x3 are 78 points apart. */
const PREVIEW = { width: 300, height: 500 };

/** Both have two pixels per point of the preview. */
const STILLS = [
  ['the iOS crop', 600, 1000],
  ['the Android frame', 750, 1000],
];

describe.each(STILLS)('%s', (_, shortSide, longSide) => {
  test.each([
    [0, [-156, -156], [0, -156]],
    [90, [156, -156], [156, 0]],
    [180, [156, 156], [0, 156]],
    [270, [-156, 156], [-156, 0]],
  ])('at %i° the first two cells are at %j and %j from the centre', (rotation, ...offsets) => {
    const [width, height] = rotation % 180 === 0 ? [shortSide, longSide] : [longSide, shortSide];
    const points = mapGridToStill(3, PREVIEW, { width, height, rotation });

    expect(points.slice(0, 2)).toEqual(
      offsets.map(([x, y]) => ({
        x: expect.closeTo(width / 2 + x),
        y: expect.closeTo(height / 2 + y),
        span: expect.closeTo(0.6 * 156),
      })),
    );
  });
});

test('a preview wider than the frame is scaled by its width', () => {
  const [point] = mapGridToStill(
    2,
    { width: 400, height: 200 },
    { width: 800, height: 1000, rotation: 0 },
  );

  expect(point).toMatchObject({ x: expect.closeTo(400 - 78), y: expect.closeTo(500 - 78) });
});

test('every patch lies inside the still', () => {
  const length = fc.integer({ min: 100, max: 4000 });
  const arbitraryStill = fc.record({
    width: length,
    height: length,
    rotation: fc.constantFrom(0, 90, 180, 270),
  });
  const arbitraryPreview = fc.record({ width: length, height: length });
  const property = fc.property(
    fc.constantFrom(...CUBE_SIZES),
    arbitraryPreview,
    arbitraryStill,
    (size, preview, still) =>
      mapGridToStill(size, preview, still)
        .map(getPatchBounds)
        .every(
          ({ left, top, width }) =>
            Math.min(left, top, still.width - left - width, still.height - top - width) >= 0,
        ),
  );
  fc.assert(property, { seed: 1 });
});
