import { actionsFor } from '@childcare/rules/bookingStates';
import { useTranslation } from 'react-i18next';

import { ActionSheets } from '../../components/bookings/ActionSheets';
import { BookingLinks } from '../../components/bookings/BookingLinks';
import { ChildrenSection } from '../../components/bookings/ChildrenSection';
import { Countdown } from '../../components/bookings/Countdown';
import { DetailFooter } from '../../components/bookings/DetailFooter';
import { HistoryCard } from '../../components/bookings/HistoryCard';
import { PriceCard } from '../../components/bookings/PriceCard';
import { StatusPill } from '../../components/bookings/StatusPill';
import { Verdict } from '../../components/bookings/Verdict';
import { WhenCard } from '../../components/bookings/WhenCard';
import { QueryState } from '../../components/common/QueryState';
import { RefreshProblem } from '../../components/common/RefreshProblem';
import { Screen } from '../../components/common/Screen';
import { useBookingActions } from '../../hooks/useBookingActions';
import { useBooking } from '../../hooks/useBookings';
import { useNotificationAction } from '../../hooks/useNotificationAction';
import { serverNow } from '../../stores/clock';

function BookingDetail({ id, action }) {
  const { t } = useTranslation();
  const { query, booking } = useBooking(id);
  const actions = useBookingActions(booking && [booking]);
  useNotificationAction(action, query, actions);

  if (!booking) {
    return (
      <Screen title={t('bookings.booking')}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const { status, parent, returning } = booking;
  const waiting = status === 'requested';
  // Of a booking that fell through, who ended it and why is what one came to read.
  const fellThrough = booking.paymentStatus === 'refunded';
  const history = <HistoryCard history={booking.statusHistory} />;
  const offered = actionsFor(booking, 'provider', serverNow());
  return (
    <Screen
      title={parent.displayName}
      subtitle={t(returning ? 'bookings.returning' : 'bookings.newFamily')}
      badge={waiting ? <Countdown until={booking.expiresAt} /> : <StatusPill status={status} />}
      onRefresh={query.refetch}
      footer={
        offered.length > 0 && <DetailFooter booking={booking} offered={offered} actions={actions} />
      }
    >
      {query.error && <RefreshProblem error={query.error} onRetry={query.refetch} />}
      {waiting && <Verdict request={booking} />}
      <WhenCard booking={booking} />
      {fellThrough && history}
      <BookingLinks booking={booking} />
      <ChildrenSection booking={booking} failed={query.isError} />
      <PriceCard booking={booking} />
      {!fellThrough && history}
      <ActionSheets actions={actions} />
    </Screen>
  );
}

// A notification can point the open screen at another booking, which must inherit no open sheet.
export default function BookingDetailScreen({ route: { params } }) {
  return <BookingDetail key={params.id} id={params.id} action={params.action} />;
}
