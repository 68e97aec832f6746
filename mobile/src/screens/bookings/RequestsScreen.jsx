import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheets } from '../../components/bookings/ActionSheets';
import { RequestCard } from '../../components/bookings/RequestCard';
import { SelectButton, SelectionBar } from '../../components/bookings/SelectionBar';
import { IconButton } from '../../components/common/IconButton';
import { OfflineHint } from '../../components/common/OfflineHint';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { DECISIONS } from '../../config/bookingLooks';
import { useBookingActions } from '../../hooks/useBookingActions';
import { useRequests } from '../../hooks/useBookings';
import { useProfile } from '../../hooks/useProfile';
import { useSelection } from '../../hooks/useSelection';
import { useSettled } from '../../hooks/useSettled';
import { useOnline } from '../../stores/connection';

const OTHER_ORDER = { newest: 'expiring', expiring: 'newest' };

/** Why the list is empty, and the screen on which to do something about it. */
function emptinessOf({ status, paused }) {
  if (status !== 'approved') return { cause: 'notApproved', screen: 'Profile' };
  return { cause: paused ? 'paused' : 'requests', screen: 'Availability' };
}

export default function RequestsScreen({ navigation }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { data: provider } = useProfile();
  const [order, setOrder] = useState('newest');
  const { query, requests } = useRequests(order);
  const selection = useSelection(requests);
  const actions = useBookingActions(requests, selection.end);
  const settled = useSettled(requests.map(({ id }) => id).join());
  const { cause, screen } = emptinessOf(provider);

  const tools = (
    <>
      <IconButton
        icon={order === 'newest' ? 'sort-clock-ascending-outline' : 'sort-clock-descending-outline'}
        label={t(`bookings.sortBy.${OTHER_ORDER[order]}`)}
        disabled={!online}
        onPress={() => setOrder(OTHER_ORDER[order])}
      />
      <SelectButton selection={selection} bookings={requests} />
    </>
  );
  return (
    <Screen
      title={t('tabs.Requests')}
      subtitle={t(`bookings.order.${order}`)}
      action={tools}
      toolbar={!online && requests.length > 0 && <OfflineHint />}
      scroll={false}
      footer={
        selection.active && (
          <SelectionBar
            selection={selection}
            bookings={requests}
            offered={DECISIONS}
            actions={actions}
          />
        )
      }
    >
      <PagedList
        key={order}
        query={query}
        items={requests}
        empty={{
          icon: 'inbox-arrow-down-outline',
          message: t(`bookings.empty.${cause}`),
          action: {
            label: t(`bookings.open${screen}`),
            onPress: () => navigation.navigate(screen),
          },
        }}
        renderItem={(request) => (
          <RequestCard
            request={request}
            actions={actions}
            selection={selection}
            settled={settled}
          />
        )}
      />
      <ActionSheets actions={actions} />
    </Screen>
  );
}
