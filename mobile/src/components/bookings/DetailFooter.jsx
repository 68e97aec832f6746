import { startOpensAt, transitionRefusal } from '@childcare/rules/bookingStates';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { useSettled } from '../../hooks/useSettled';
import { IconLine } from '../common/IconLine';
import { OfflineHint } from '../common/OfflineHint';
import { ActionButtons } from './ActionButtons';

export function DetailFooter({ booking, offered, actions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const settled = useSettled(booking.status);
  const opens = useFromClock(
    (now) =>
      transitionRefusal(booking, 'start', 'provider', now) === 'too_early' &&
      format.dayTime(startOpensAt(booking), now),
  );
  return (
    <>
      <OfflineHint />
      {opens && (
        <IconLine icon="clock-outline" color="muted" text={t('bookings.startOpens', { opens })} />
      )}
      <ActionButtons offered={offered} bookings={[booking]} actions={actions} settled={settled} />
    </>
  );
}
