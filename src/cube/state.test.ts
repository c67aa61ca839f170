import { createSolvedState, formatFacelets, parseFacelets, parseState } from './state';

const SOLVED_TEXT = 'WWWWRRRRGGGGYYYYOOOOBBBB';

test('parseFacelets ignores case and white space', () => {
  expect(parseFacelets(' wwww RRRR\tgggg yyyy oooo bbbb\r')).toEqual(createSolvedState(2));
});

test('an empty facelet survives parsing and formatting', () => {
  const text = `.${SOLVED_TEXT.slice(1)}`;
  expect(formatFacelets(parseFacelets(text))).toBe(text);
});

test('parseFacelets reports a wrong facelet count', () => {
  expect(() => parseFacelets('WWW')).toThrow('received 3');
});

test('parseFacelets reports the index of an unknown character', () => {
  expect(() => parseFacelets(SOLVED_TEXT.replace('R', 'X'))).toThrow('facelet 4, received "X"');
});

test('parseState rejects an empty facelet', () => {
  expect(() => parseState(SOLVED_TEXT.replace('R', '.'))).toThrow('facelet 4');
});
