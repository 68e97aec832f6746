import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useSpanText } from '../../hooks/useSpanText';
import { outlineOf } from '../../utils/bookings';
import { joinFacts } from '../../utils/joinFacts';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { BookingPress } from './BookingPress';

const SHOWN_AT_FIRST = 3;
const BOX = 'flex-row items-center gap-2 rounded-box border border-line bg-card px-3 py-1.5';

export function NamedBooking({ booking, linked, remark, children }) {
  const { day, hours, ending } = useSpanText(booking);
  const { money } = useFormat();
  // What each would pay helps to choose between requests.
  const total = booking.status === 'requested' && money(booking.total);
  const words = (
    <View className="flex-1">
      <Text variant="strong" numberOfLines={1}>
        {outlineOf(booking).parentName}
      </Text>
      <Text variant="small" color="muted">
        {joinFacts(day, hours, ending, total)}
      </Text>
      {remark ? (
        <Text variant="label" color="red">
          {remark}
        </Text>
      ) : null}
    </View>
  );
  if (!linked) {
    return (
      <View className={BOX}>
        {words}
        {children}
      </View>
    );
  }
  return (
    <BookingPress id={booking.id} className={BOX}>
      {words}
      <Icon name="chevron-right" color="muted" />
    </BookingPress>
  );
}

/** The bookings behind a verdict or a question. When `linked`, each opens its detail. */
export function NamedBookings({ bookings, linked, remarkOf }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  // One more row takes no more room than the button that would hide it.
  const few = bookings.length <= SHOWN_AT_FIRST + 1;
  const shown = showsAll || few ? bookings : bookings.slice(0, SHOWN_AT_FIRST);
  return (
    <View className="gap-2">
      {shown.map((booking) => (
        <NamedBooking
          key={booking.id}
          booking={booking}
          linked={linked}
          remark={remarkOf?.(booking)}
        />
      ))}
      {shown.length < bookings.length && (
        <Button
          compact
          variant="link"
          label={t('bookings.showAll', { number: bookings.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}
