import { createSolvedArrangement, getMoveArrangement, multiplyArrangements } from './arrangements';
import { buildSymmetryProducts, createConjugator, listUpDownSymmetries } from './symmetry';
import { createSeededRandom } from '../../../test/support/random';
import { getPieceSlots } from '../../cube/pieces';
import { createRandomMoves } from '../../cube/scramble';

const symmetries = listUpDownSymmetries(3);

test('there are 16 distinct symmetries', () => {
  expect(new Set(symmetries.map(({ faceletImages }) => faceletImages.join())).size).toBe(16);
});

describe.each(['corners', 'edges'])('conjugation of %s', (pieceType) => {
  const slots = getPieceSlots(3)[pieceType];
  const conjugators = symmetries.map((symmetry) => createConjugator(slots, symmetry));
  const moves = createRandomMoves(3, 20, createSeededRandom(1)).map((move) =>
    getMoveArrangement(3, slots, move),
  );
  const multiplyAll = (factors) =>
    factors.reduce(
      (first, second) => multiplyArrangements(first, second, slots[0].length),
      createSolvedArrangement(slots.length),
    );
  const scrambled = multiplyAll(moves);

  test('distributes over a move sequence', () => {
    for (const conjugate of conjugators) {
      expect(conjugate(scrambled)).toEqual(multiplyAll(moves.map(conjugate)));
    }
  });

  test('composes as the product table says', () => {
    const composed = conjugators.flatMap((first) =>
      conjugators.map((second) => second(first(scrambled))),
    );
    expect(buildSymmetryProducts(symmetries).map((index) => conjugators[index](scrambled))).toEqual(
      composed,
    );
  });
});
