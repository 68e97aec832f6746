import { ANSWER_WITHIN } from '@childcare/rules/bookingStates';
import { MINUTE } from '@childcare/rules/durations';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Pill } from '../common/Pill';

const URGENT_FROM = 15 * MINUTE;

export function Countdown({ until }) {
  const { t } = useTranslation();
  const format = useFormat();
  // Our reading of the server's clock lags a little, which shows on a request just made.
  const left = Math.min(ANSWER_WITHIN, Math.max(0, Date.parse(until) - useNow()));
  return (
    <Pill
      accessible
      role="timer"
      aria-label={t('bookings.timeLeft', { time: format.duration(Math.ceil(left / MINUTE)) })}
      icon="timer-sand"
      tint={left <= URGENT_FROM ? 'red' : 'amber'}
      label={format.countdown(left)}
    />
  );
}
