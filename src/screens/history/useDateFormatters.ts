import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyDay } from './days';
import { useLocaleTag } from '../../locales/LanguageProvider';

/** Call it once for the whole list: an `Intl.DateTimeFormat` is slow to construct. */
export function useDateFormatters() {
  const { t } = useTranslation();
  const localeTag = useLocaleTag();
  return useMemo(() => {
    const timeFormat = new Intl.DateTimeFormat(localeTag, { hour: 'numeric', minute: '2-digit' });
    const dayFormats = {
      thisYear: new Intl.DateTimeFormat(localeTag, {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
      }),
      otherYear: new Intl.DateTimeFormat(localeTag, {
        day: 'numeric',
        month: 'long',
        year: 'numeric',
      }),
    };
    return {
      formatTime: (timeMs: number) => timeFormat.format(timeMs),
      formatDay(timeMs: number): string {
        const kind = classifyDay(timeMs);
        if (kind === 'today' || kind === 'yesterday') return t(`history.${kind}`);
        return dayFormats[kind].format(timeMs);
      },
    };
  }, [localeTag, t]);
}
