import { MINUTE } from '@childcare/rules/durations';
import { useTranslation } from 'react-i18next';

import { nightsOf } from '../utils/bookings';
import { useFormat } from './useFormat';
import { useNow } from './useNow';

/** A span in words: its `day`, its `hours`, and `ending` if it runs past midnight. */
export function useSpanText(span) {
  const { t } = useTranslation();
  const format = useFormat();
  const minute = useNow(MINUTE);
  const nights = nightsOf(span, format);
  const laterDay = t('bookings.endsOn', { day: format.date(span.end, 'shortDay') });
  return {
    day: format.day(span.start, minute),
    hours: format.timeRange(span.start, span.end),
    ending: [null, t('bookings.endsNextDay'), laterDay][Math.min(nights, 2)],
  };
}
