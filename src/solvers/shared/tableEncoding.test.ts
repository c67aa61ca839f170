import * as fc from 'fast-check';

import { decodeIntegers, encodeIntegers, readInteger } from './tableEncoding';

const tableArbitrary = fc.integer({ min: 1, max: 4 }).chain((digitCount) =>
  fc.record({
    digitCount: fc.constant(digitCount),
    values: fc.array(fc.nat(127 ** digitCount - 1)),
  }),
);

const assertForTables = (assertion) =>
  fc.assert(
    fc.property(tableArbitrary, ({ digitCount, values }) =>
      assertion(values, encodeIntegers(values, digitCount), digitCount),
    ),
    { seed: 1 },
  );

test('every byte is in 1..127', () => {
  assertForTables((_, bytes) =>
    expect([...bytes].filter((byte) => byte < 1 || byte > 127)).toEqual([]),
  );
});

test('decoding restores the values', () => {
  assertForTables((values, bytes, digitCount) =>
    expect([...decodeIntegers(bytes, digitCount)]).toEqual(values),
  );
});

test('each value can be read alone', () => {
  assertForTables((values, bytes, digitCount) =>
    expect(values.map((_, index) => readInteger(bytes, digitCount, index))).toEqual(values),
  );
});

test.each([-1, 16_129])('rejects %i for two digits', (value) => {
  expect(() => encodeIntegers([0, value], 2)).toThrow(`0..16128 at 1, received ${value}`);
});
