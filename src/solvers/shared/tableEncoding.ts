/** A table byte is a digit plus 1, which keeps it in 1..127. */
export const DIGIT_BASE = 127;

/**
 * Writes each value as `digitCount` base-127 digits, least significant first. Two digits hold
 * values below 16,129, three below 2,048,383 and four below 260,144,641.
 */
export function encodeIntegers(values: ArrayLike<number>, digitCount: number): Uint8Array {
  const bytes = new Uint8Array(values.length * digitCount);
  const limit = DIGIT_BASE ** digitCount;
  for (let index = 0; index < values.length; index++) {
    let value = values[index];
    if (value < 0 || value >= limit) {
      throw new RangeError(`Expected a value in 0..${limit - 1} at ${index}, received ${value}`);
    }
    for (let digitIndex = 0; digitIndex < digitCount; digitIndex++) {
      bytes[index * digitCount + digitIndex] = (value % DIGIT_BASE) + 1;
      value = Math.floor(value / DIGIT_BASE);
    }
  }
  return bytes;
}

/** The value at `index` of a table written by `encodeIntegers`, without decoding the rest. */
export function readInteger(bytes: Uint8Array, digitCount: number, index: number): number {
  let value = 0;
  for (let offset = (index + 1) * digitCount - 1; offset >= index * digitCount; offset--) {
    value = value * DIGIT_BASE + bytes[offset] - 1;
  }
  return value;
}

/** The inverse of `encodeIntegers`. */
export function decodeIntegers(bytes: Uint8Array, digitCount: number): Int32Array {
  const count = bytes.length / digitCount;
  const values = new Int32Array(count);
  let offset = bytes.length;
  for (let index = count - 1; index >= 0; index--) {
    const firstOffset = offset - digitCount;
    let value = 0;
    while (offset > firstOffset) value = value * DIGIT_BASE + bytes[--offset] - 1;
    values[index] = value;
  }
  return values;
}
