import { useTranslation } from 'react-i18next';

import { NamedBookings } from '../bookings/NamedBookings';
import { Note } from '../common/Note';

/** Accepted bookings that the saved hours or capacity no longer cover. */
export function MisfitsNote({ misfits, linked }) {
  const { t } = useTranslation();
  if (misfits.length === 0) return null;
  return (
    <Note
      icon="calendar-alert"
      title={t('availability.misfits', { count: misfits.length })}
      message={t('availability.misfitsStay')}
    >
      <NamedBookings
        linked={linked}
        bookings={misfits}
        remarkOf={({ code }) => t(`availability.misfit.${code}`)}
      />
    </Note>
  );
}
