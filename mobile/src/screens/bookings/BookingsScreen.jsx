import { useTranslation } from 'react-i18next';

import { ActionSheets } from '../../components/bookings/ActionSheets';
import { BookingRow } from '../../components/bookings/BookingRow';
import { DayCalendar } from '../../components/bookings/DayCalendar';
import { SelectButton, SelectionBar } from '../../components/bookings/SelectionBar';
import { ChoicePills } from '../../components/common/ChoicePills';
import { OfflineHint } from '../../components/common/OfflineHint';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { useBookingActions } from '../../hooks/useBookingActions';
import { useBookingList } from '../../hooks/useBookings';
import { itemsOf } from '../../hooks/usePagedQuery';
import { useSelection } from '../../hooks/useSelection';
import { useSettled } from '../../hooks/useSettled';

const VIEWS = ['upcoming', 'active', 'past', 'day'];
const NEXT_STEP = { upcoming: 'start', active: 'complete' };

const startOf = ({ start }) => start;

export default function BookingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const view = VIEWS.find((name) => name === route.params?.view) ?? 'upcoming';
  const next = NEXT_STEP[view];
  const query = useBookingList({ segment: view === 'day' ? 'upcoming' : view });
  const bookings = itemsOf(query.data);
  const actionable = next ? bookings : [];
  const selection = useSelection(actionable);
  const actions = useBookingActions(bookings, selection.end);
  const settled = useSettled(bookings.map(({ id }) => id).join());

  function show(chosen) {
    selection.end();
    navigation.setParams({ view: chosen });
  }

  const toolbar = (
    <>
      <ChoicePills
        layout="fill"
        label={t('tabs.Bookings')}
        options={VIEWS.map((value) => ({ value, label: t(`bookings.view.${value}`) }))}
        value={view}
        onChange={show}
      />
      {actionable.length > 0 && <OfflineHint />}
    </>
  );
  const toRequests = {
    label: t('bookings.seeRequests'),
    onPress: () => navigation.navigate('Requests'),
  };
  return (
    <Screen
      title={t('tabs.Bookings')}
      action={<SelectButton selection={selection} bookings={actionable} />}
      toolbar={toolbar}
      scroll={false}
      footer={
        selection.active && (
          <SelectionBar
            selection={selection}
            bookings={bookings}
            offered={[next]}
            actions={actions}
          />
        )
      }
    >
      {view === 'day' ? (
        <DayCalendar />
      ) : (
        <PagedList
          key={view}
          query={query}
          gap={8}
          dayOf={view === 'upcoming' ? startOf : undefined}
          empty={{
            icon: 'calendar-blank-outline',
            message: t(`bookings.empty.${view}`),
            action: view === 'upcoming' ? toRequests : undefined,
          }}
          renderItem={(booking) => (
            <BookingRow
              booking={booking}
              dated={view !== 'upcoming'}
              actions={actions}
              selection={selection}
              settled={settled}
            />
          )}
        />
      )}
      <ActionSheets actions={actions} />
    </Screen>
  );
}
