import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { useSettled } from '../../hooks/useSettled';
import { childrenIn } from '../../utils/bookings';
import { IconLine } from '../common/IconLine';
import { PagedList } from '../common/PagedList';
import { BookingRow } from './BookingRow';

const startOf = ({ start }) => start;

function useEmptiness({ segment, query, all, searching }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (searching) {
    const further = { label: t('bookings.search.further'), onPress: query.fetchNextPage };
    return {
      icon: 'magnify',
      message: t('bookings.search.nobody', { number: all.length }),
      action: query.hasNextPage ? further : undefined,
    };
  }
  const toRequests = {
    label: t('bookings.seeRequests'),
    onPress: () => navigation.navigate('Requests'),
  };
  return {
    icon: 'calendar-blank-outline',
    message: t(`bookings.empty.${segment}`),
    action: segment === 'upcoming' ? toRequests : undefined,
  };
}

/** Upcoming, Active or Past. `roster` comes from `useRoster`. */
export function SegmentList({ roster, ...row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { segment, query, all, shown } = roster;
  const today = useFromClock(format.dayKey);
  const settled = useSettled(shown.map(({ id }) => id).join());
  const underOf = {
    upcoming: ({ start }) => format.dayKey(start),
    active: () => today,
  }[segment];
  const headcount = segment === 'active' && all.length > 0 && (
    <IconLine
      variant="label"
      icon="account-group-outline"
      text={t('bookings.inCare', { count: childrenIn(all) })}
    />
  );

  return (
    <PagedList
      query={query}
      items={shown}
      gap={8}
      header={headcount}
      dayOf={segment === 'upcoming' ? startOf : undefined}
      empty={useEmptiness(roster)}
      renderItem={(booking) => (
        <BookingRow booking={booking} under={underOf?.(booking)} settled={settled} {...row} />
      )}
    />
  );
}
