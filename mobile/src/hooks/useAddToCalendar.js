import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readCalendarFile } from '../api/bookings';
import { shareFile } from '../services/shareFile';
import { showToast } from '../stores/toast';

/** Its `mutate` takes a booking's id and offers the booking as an .ics file. */
export function useAddToCalendar() {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: async (id) =>
      shareFile({ name: 'booking.ics', type: 'text/calendar', bytes: await readCalendarFile(id) }),
    onError: (error) =>
      showToast('status' in error ? error.message : t('bookings.notShared'), 'error'),
  });
}
