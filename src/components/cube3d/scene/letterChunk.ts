import type { StickerLetter } from '../../stickerAppearance';

/** `measureLetter` takes an index into this list. */
export const LETTERS: readonly StickerLetter[] = ['W', 'Y', 'R', 'O', 'B', 'G', 'K'];

/**
 * Letters as strokes, because expo-gl has no canvas to rasterise a font with. Each function
 * returns the distance to the centre line of a letter that spans y from -1 to 1.
 */
export const LETTER_CHUNK = /* glsl */ `
  // A semicircle that opens to the left, with both ends extended to x = stemX.
  float measureBowl(vec2 p, vec2 centre, float radius, float stemX) {
    vec2 q = p - centre;
    if (q.x > 0.0) return abs(length(q) - radius);
    return length(vec2(min(p.x - stemX, 0.0), abs(q.y) - radius));
  }

  float measureStem(vec2 p) {
    return measureSegment(p, vec2(-0.6, -1.0), vec2(-0.6, 1.0));
  }

  float measureW(vec2 p) {
    p.x = abs(p.x);
    return min(
      measureSegment(p, vec2(0.0, 0.8), vec2(0.6, -1.0)),
      measureSegment(p, vec2(0.6, -1.0), vec2(1.15, 1.0)));
  }

  float measureY(vec2 p) {
    p.x = abs(p.x);
    return min(
      measureSegment(p, vec2(0.0, -1.0), vec2(0.0, -0.1)),
      measureSegment(p, vec2(0.0, -0.1), vec2(0.75, 1.0)));
  }

  float measureR(vec2 p) {
    float leg = measureSegment(p, vec2(0.15, -0.1), vec2(0.7, -1.0));
    return min(min(measureStem(p), leg), measureBowl(p, vec2(0.12, 0.45), 0.55, -0.6));
  }

  float measureO(vec2 p) {
    return abs(measureSegment(p, vec2(0.0, -0.15), vec2(0.0, 0.15)) - 0.85);
  }

  float measureB(vec2 p) {
    float upperBowl = measureBowl(p, vec2(0.12, 0.53), 0.47, -0.6);
    return min(min(measureStem(p), upperBowl), measureBowl(p, vec2(0.18, -0.47), 0.53, -0.6));
  }

  float measureG(vec2 p) {
    bool isInGap = p.y > -0.1 && p.y - 0.15 < p.x * 0.7;
    float ring = isInGap ? distance(p, vec2(0.696, 0.637)) : measureO(p);
    return min(ring, measureSegment(p, vec2(0.15, -0.1), vec2(0.85, -0.1)));
  }

  float measureK(vec2 p) {
    float arm = measureSegment(p, vec2(-0.6, -0.3), vec2(0.65, 1.0));
    return min(min(measureStem(p), arm), measureSegment(p, vec2(-0.1, 0.15), vec2(0.7, -1.0)));
  }

  float measureLetter(vec2 p, int letterIndex) {
    ${LETTERS.map((letter, index) => `if (letterIndex == ${index}) return measure${letter}(p);`).join('\n')}
    return 10.0;
  }
`;
