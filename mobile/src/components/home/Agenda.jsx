import { holdsPlace } from '@childcare/rules/bookingStates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBookingActions } from '../../hooks/useBookingActions';
import { useHeldBookings } from '../../hooks/useBookings';
import { useSettled } from '../../hooks/useSettled';
import { ActionSheets } from '../bookings/ActionSheets';
import { BookingRow } from '../bookings/BookingRow';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconLine } from '../common/IconLine';
import { OfflineHint } from '../common/OfflineHint';
import { SectionTitle } from '../common/SectionTitle';

// Few enough that a busy centre still reaches the menu below.
const MOST_ROWS = 4;

/** Bookings overdue to start or complete, then the rest of today's, or else what comes next. */
export function Agenda({ home: { agenda, overdue, overdueCount, today, todayCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { upcoming, withChildren } = useHeldBookings();
  const late = overdue.slice(0, MOST_ROWS);
  const rest = agenda.filter(({ id }) => !late.some((one) => one.id === id)).slice(0, MOST_ROWS);
  const shown = [...late, ...rest];
  const shownOfToday = agenda.filter(({ id }) => shown.some((one) => one.id === id));
  const actions = useBookingActions(shown);
  const settled = useSettled(shown.map(({ id, status }) => id + status).join());
  const rowOf = (outline) => ({ booking: withChildren(outline), under: today, actions, settled });
  const next =
    !shown.some(holdsPlace) && upcoming.find(({ id }) => !agenda.some((one) => one.id === id));
  const seeAll = (number, view) => (
    <Button
      compact
      variant="link"
      label={t('bookings.showAll', { number })}
      onPress={() => navigation.navigate('Bookings', { view })}
    />
  );

  return (
    <>
      {shown.length > 0 && <OfflineHint />}
      {late.length > 0 && (
        <View className="gap-2">
          <SectionTitle title={t('home.overdue')}>
            {overdueCount > late.length &&
              seeAll(overdueCount, late[0].status === 'active' ? 'active' : 'upcoming')}
          </SectionTitle>
          {late.map((booking) => (
            <BookingRow key={booking.id} {...rowOf(booking)}>
              <IconLine
                variant="label"
                color="amber"
                icon="clock-alert-outline"
                text={t(`home.late.${booking.status}`)}
              />
            </BookingRow>
          ))}
        </View>
      )}
      <View className="gap-2">
        <SectionTitle title={t('home.agenda')}>
          {todayCount > shownOfToday.length && seeAll(todayCount, 'day')}
        </SectionTitle>
        {rest.map((booking) => (
          <BookingRow key={booking.id} {...rowOf(booking)} />
        ))}
        {rest.length === 0 && (
          <Card padding="tight">
            <IconLine
              icon="calendar-blank-outline"
              color="muted"
              text={t(todayCount > 0 ? 'home.nothingElse' : 'home.nothingToday')}
            />
          </Card>
        )}
      </View>
      {next && (
        <View className="gap-2">
          <SectionTitle title={t('home.next')} />
          <BookingRow booking={next} under={today} />
        </View>
      )}
      <ActionSheets actions={actions} />
    </>
  );
}
