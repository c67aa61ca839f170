import { getMoveSentence } from './moveSentence';
import { getFaceletLocations } from '../cube/geometry';
import { getMovePermutation } from '../cube/moves';
import { listMoves, parseMove } from '../cube/notation';
import { CUBE_SIZES } from '../cube/types';
import { createI18n } from '../locales/createI18n';

const { t } = createI18n('en');

/** The phrase, a face that the user watches, and the face that its stickers move to. */
const DIRECTION_PHRASES = [
  ['up, away from you', 'F', 'U'],
  ['down, towards you', 'F', 'D'],
  ['to the left', 'F', 'L'],
  ['to the right', 'F', 'R'],
  [' clockwise', 'U', 'R'],
  ['anticlockwise', 'U', 'L'],
  ['top edge goes right', 'U', 'R'],
  ['top edge goes left', 'U', 'L'],
];

/** The axis index and sign of each side. */
const SIDES = {
  right: [0, 1],
  left: [0, -1],
  top: [1, 1],
  bottom: [1, -1],
  front: [2, 1],
  back: [2, -1],
};

function listDisplacements(size, move) {
  const locations = getFaceletLocations(size);
  return getMovePermutation(size, move)
    .map((source, destination) => ({ from: locations[source], to: locations[destination] }))
    .filter(({ from, to }) => from !== to);
}

function parseExpectedDepths(sentence) {
  if (sentence.includes('two layers')) return [0, 1];
  return sentence.includes('second layer') ? [1] : [0];
}

test('R reads as a plain sentence', () => {
  expect(getMoveSentence(t, 3, parseMove(3, 'R'))).toBe('Turn the right side up, away from you');
});

describe.each(CUBE_SIZES)('size %i', (size) => {
  const allMoves = listMoves(size, ['outer', 'wide', 'slice', 'rotation']);

  test("a quarter turn's sentence gives the direction of its permutation", () => {
    for (const move of allMoves.filter(({ turns }) => turns !== 2)) {
      const sentence = getMoveSentence(t, size, move);
      const [, sourceFace, expectedFace] = DIRECTION_PHRASES.find(([phrase]) =>
        sentence.endsWith(phrase),
      );
      const destinationFaces = listDisplacements(size, move)
        .filter(({ from }) => from.face === sourceFace)
        .map(({ to }) => to.face);
      expect([sentence, ...new Set(destinationFaces)]).toEqual([sentence, expectedFace]);
    }
  });

  test('a sentence says "half a turn" exactly when its permutation is its own inverse', () => {
    for (const move of allMoves) {
      const permutation = getMovePermutation(size, move);
      const isOwnInverse = permutation.every((source, index) => permutation[source] === index);
      expect(getMoveSentence(t, size, move).endsWith('half a turn')).toBe(isOwnInverse);
    }
  });

  test('a sentence names the layers that its permutation moves', () => {
    for (const move of listMoves(size, ['outer', 'wide', 'slice'])) {
      const sentence = getMoveSentence(t, size, move);
      const [axisIndex, sign] = SIDES[sentence.match(/right|left|top|bottom|front|back/)[0]];
      const depths = listDisplacements(size, move).map(
        ({ from }) => (size - 1) / 2 - sign * from.position[axisIndex],
      );
      expect(new Set(depths)).toEqual(new Set(parseExpectedDepths(sentence)));
    }
  });
});
