/** Prints one record: `common.moveCount` for each of `PLURAL_COUNTS`, by language. */
import './fakeIntl';

import { printRecord } from '../../../scripts/lib/hermesGlobals';
import { createI18n } from '../../../src/locales/createI18n';
import { LANGUAGES } from '../../../src/locales/languages';
import { PLURAL_COUNTS } from '../../support/plurals';

const entries = LANGUAGES.map((language) => {
  const { t } = createI18n(language);
  return [language, PLURAL_COUNTS.map((count) => t('common.moveCount', { count }))];
});
printRecord(Object.fromEntries(entries));
