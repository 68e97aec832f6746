import { useTranslation } from 'react-i18next';

import { findListedBooking } from '../../api/bookingCache';
import { useProfile } from '../../hooks/useProfile';
import { cautionsOf } from '../../utils/bookings';
import { Note } from '../common/Note';
import { NamedBookings } from './NamedBookings';

export function CrowdingNote({ childCount, children }) {
  const { t } = useTranslation();
  const { data: provider } = useProfile();
  return (
    <Note
      icon="account-group-outline"
      title={t('bookings.caution.childrenTitle')}
      message={t('bookings.caution.children', { number: childCount, capacity: provider.capacity })}
    >
      {children}
    </Note>
  );
}

/** What accepting a request that fits would cost. */
export function Cautions({ acceptance, linked }) {
  const { t } = useTranslation();
  const cautions = cautionsOf(acceptance);
  return (
    <>
      {cautions.includes('children') && <CrowdingNote childCount={acceptance.peakChildren} />}
      {cautions.includes('blocks') && (
        <Note
          icon="layers-outline"
          title={t('bookings.caution.blocks', { count: acceptance.wouldBlock.length })}
        >
          <NamedBookings
            bookings={acceptance.wouldBlock.map((rival) => findListedBooking(rival.id) ?? rival)}
            linked={linked}
          />
        </Note>
      )}
      {cautions.includes('gap') && (
        <Note
          icon="car-clock"
          title={t('bookings.verdict.gap', { count: acceptance.gapMinutes })}
          message={t('bookings.caution.gap')}
        />
      )}
    </>
  );
}
