import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { NamedBooking } from './NamedBookings';
import { StatusPill } from './StatusPill';

/** What became of each of several bookings, the refused ones first. */
export function ResultsSheet({ step: { bookings, results }, actions }) {
  const { t } = useTranslation();
  const done = results.filter(({ ok }) => ok);
  return (
    <Sheet
      title={t('bookings.results', { done: done.length, all: results.length })}
      footer={<Button variant="navy" label={t('bookings.finish')} onPress={actions.dismiss} />}
      onClose={actions.dismiss}
    >
      <View className="gap-2">
        {[...results.filter(({ ok }) => !ok), ...done].map(({ id, ok, status, error }) => (
          <NamedBooking
            key={id}
            booking={bookings.find((booking) => booking.id === id)}
            remark={error?.message}
          >
            {ok && <StatusPill status={status} />}
          </NamedBooking>
        ))}
      </View>
    </Sheet>
  );
}
