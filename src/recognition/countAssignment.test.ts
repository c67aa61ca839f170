import * as fc from 'fast-check';
import { munkres } from 'munkres';

import { assignByCount, sumCosts } from './countAssignment';
import { computeSum } from './statistics';

const MAX_COUNT = 4;

test('the labels cost as little as those of the Hungarian algorithm', () => {
  const arbitraryRow = fc.array(fc.integer({ min: 0, max: 30 }), { minLength: 6, maxLength: 6 });
  const arbitraryCosts = fc.array(arbitraryRow, {
    minLength: 1,
    maxLength: 6 * MAX_COUNT,
    size: 'max',
  });
  const property = fc.property(arbitraryCosts, (costs) => {
    const expanded = costs.map((row) => row.flatMap((cost) => new Array(MAX_COUNT).fill(cost)));
    const expectedCost = computeSum(
      munkres(expanded).map(([row, column]) => expanded[row][column]),
    );
    expect(sumCosts(costs, assignByCount(costs, MAX_COUNT))).toBe(expectedCost);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
