import * as v from 'valibot';

import { CUBE_SIZES } from '../../cube/types';

export const SizeSchema = v.picklist(CUBE_SIZES);

export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** As `v.transform`, but an exception of `decode` fails the validation. */
export function decodeWith<Input, Output>(decode: (input: Input) => Output) {
  return v.rawTransform<Input, Output>(({ dataset, addIssue, NEVER }) => {
    try {
      return decode(dataset.value);
    } catch (error) {
      addIssue({ message: String(error) });
      return NEVER;
    }
  });
}
