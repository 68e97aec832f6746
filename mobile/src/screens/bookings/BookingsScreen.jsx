import { useTranslation } from 'react-i18next';

import { ActionSheets } from '../../components/bookings/ActionSheets';
import { DayCalendar } from '../../components/bookings/DayCalendar';
import { SegmentList } from '../../components/bookings/SegmentList';
import { SelectButton, SelectionBar } from '../../components/bookings/SelectionBar';
import { ChoicePills } from '../../components/common/ChoicePills';
import { OfflineHint } from '../../components/common/OfflineHint';
import { Screen } from '../../components/common/Screen';
import { SearchBox } from '../../components/common/SearchBox';
import { useBookingActions } from '../../hooks/useBookingActions';
import { useRoster } from '../../hooks/useRoster';
import { useSelection } from '../../hooks/useSelection';

const VIEWS = ['upcoming', 'active', 'past', 'day'];
const NEXT_STEP = { upcoming: 'start', active: 'complete' };

export default function BookingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const view = VIEWS.find((name) => name === route.params?.view) ?? 'upcoming';
  const next = NEXT_STEP[view];
  const roster = useRoster(view === 'day' ? 'upcoming' : view);
  const actionable = next ? roster.all : [];
  const selection = useSelection(actionable);
  const actions = useBookingActions(roster.all, startAfresh);

  function startAfresh() {
    selection.end();
    roster.setTyped('');
  }
  function show(chosen) {
    startAfresh();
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
      {view !== 'day' && roster.searchable && (
        <SearchBox
          label={t('bookings.search.label')}
          value={roster.typed}
          onChange={roster.setTyped}
        />
      )}
      {actionable.length > 0 && <OfflineHint />}
    </>
  );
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
            bookings={roster.shown}
            offered={[next]}
            actions={actions}
          />
        )
      }
    >
      {view === 'day' ? (
        <DayCalendar actions={actions} />
      ) : (
        <SegmentList key={view} roster={roster} actions={actions} selection={selection} />
      )}
      <ActionSheets actions={actions} />
    </Screen>
  );
}
