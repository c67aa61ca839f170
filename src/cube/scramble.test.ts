import { createScramble } from './scramble';
import { CUBE_SIZES } from './types';
import { createSeededRandom } from '../../test/support/random';

test.each([
  [2, 11],
  [3, 25],
  [4, 40],
])('a scramble of size %i has %i moves', (size, expectedLength) => {
  expect(createScramble(size, createSeededRandom(1))).toHaveLength(expectedLength);
});

test.each(CUBE_SIZES)('a scramble of size %i never repeats an axis', (size) => {
  for (let seed = 0; seed < 50; seed++) {
    const axes = createScramble(size, createSeededRandom(seed)).map(({ axis }) => axis);
    expect(axes.join('')).not.toMatch(/(.)\1/);
  }
});
