import { MINUTE } from '@childcare/rules/durations';
import { shiftDate } from '@childcare/rules/localDates';
import { periodAround } from '@childcare/rules/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';
import { useNow } from './useNow';
import { useProfile } from './useProfile';

/** A week, month or year of the provider's calendar, which steps back from today's, or `first`'s. */
export function usePeriod(period, first) {
  const { t } = useTranslation();
  const format = useFormat();
  const { weekStartsOn } = useProfile().data;
  const today = format.dayKey(useNow(MINUTE));
  const [stepped, setStepped] = useState(first && { period, date: first });

  const date = stepped?.period === period ? stepped.date : today;
  const { from, to } = periodAround(period, date, weekStartsOn);
  const labels = {
    week: () => t('format.range', { start: format.date(from, 'dayMonth'), end: format.date(to) }),
    month: () => format.date(from, 'month'),
    year: () => from.slice(0, 4),
  };
  return {
    period,
    from,
    to,
    label: labels[period](),
    isCurrent: to >= today,
    stepBack: () => setStepped({ period, date: shiftDate(from, -1) }),
    stepForward: () => setStepped({ period, date: shiftDate(to, 1) }),
  };
}
