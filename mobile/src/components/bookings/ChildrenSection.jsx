import { careNotesWindow } from '@childcare/rules/bookingStates';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { useOnline } from '../../stores/connection';
import { Card } from '../common/Card';
import { Note } from '../common/Note';
import { SectionTitle } from '../common/SectionTitle';
import { ChildCard, ChildName } from './ChildCard';

/** Why medical and emergency data is not on screen, or null when it is. */
function whyHidden(booking, { windowOpen, online, failed }) {
  if (booking.status === 'requested') return 'untilAccepted';
  if (!windowOpen) return booking.status === 'completed' ? 'lapsed' : 'notBooked';
  if (booking.careNotes?.open) return null;
  if (!online) return 'offline';
  return failed ? 'failed' : 'loading';
}

export function ChildrenSection({ booking, failed }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const windowOpen = useFromClock((now) => careNotesWindow(booking, now).open);
  const hidden = whyHidden(booking, { windowOpen, online, failed });
  const closesAt = booking.careNotes?.closesAt;
  const until = useFromClock((now) => closesAt && format.dayTime(closesAt, now));

  return (
    <>
      <SectionTitle title={t('bookings.childrenTitle')} />
      {hidden ? (
        <Card padding="tight" className="gap-3">
          {booking.children.map((child) => (
            <ChildName key={child.id} child={child} />
          ))}
          <Note
            tint={windowOpen ? 'amber' : 'navy'}
            icon="shield-lock-outline"
            message={t(`bookings.care.hidden.${hidden}`)}
          />
        </Card>
      ) : (
        booking.children.map((child) => <ChildCard key={child.id} child={child} />)
      )}
      {!hidden && until && (
        <Note
          tint="navy"
          icon="shield-lock-outline"
          message={t('bookings.care.until', { until })}
        />
      )}
    </>
  );
}
