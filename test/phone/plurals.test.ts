import path from 'node:path';

import { runUnderHermes } from '../../scripts/lib/hermes';
import { EXPECTED_MOVE_COUNTS } from '../support/plurals';

test('under Hermes, every language selects the plural forms for 1, 2, 5 and 21', async () => {
  const { records } = await runUnderHermes(path.join(__dirname, 'hermes/plurals.ts'));
  expect(records).toEqual([EXPECTED_MOVE_COUNTS]);
});
