import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenHours } from '../../hooks/useAvailability';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useProfile';
import { useOnline } from '../../stores/connection';
import { nightsOf } from '../../utils/bookings';
import { Button } from '../common/Button';
import { Note } from '../common/Note';
import { Text } from '../common/Text';
import { Cautions } from './Cautions';
import { NamedBookings } from './NamedBookings';

function OpenHoursButton({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const opening = useOpenHours();
  const mustEdit = opening.error?.status === 409;
  return (
    <>
      {opening.error && (
        <Text role="alert" variant="label" color="red">
          {opening.error.message}
        </Text>
      )}
      <Button
        compact
        variant="secondary"
        icon="clock-plus-outline"
        label={t(mustEdit ? 'availability.edit' : 'bookings.openHours')}
        busy={opening.isPending}
        disabled={!online}
        onPress={() => (mustEdit ? navigation.navigate('Availability') : opening.mutate(id))}
      />
    </>
  );
}

function Refused({ request }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { message, closed, full, filledBy } = request.acceptance;
  const spansDays = nightsOf(request, format) > 0;
  const spans = closed ?? full ?? [];
  const withDay = (time) => `${format.date(time, 'shortWeekday')} ${format.time(time)}`;
  const endOf = (span) => (nightsOf(span, format) > 0 ? withDay : format.time)(span.end);
  const onOwnLine = (span) =>
    `\n${format.clockRange({ start: withDay(span.start), end: endOf(span) })}`;
  const times = spansDays
    ? spans.map(onOwnLine).join('')
    : format.list(spans.map(({ start, end }) => format.timeRange(start, end)));
  const evidence = t(closed ? 'bookings.closedAt' : 'bookings.fullAt', { times });
  return (
    <Note tint="red" icon="close-circle" title={message} message={spans[0] && evidence}>
      {closed && <OpenHoursButton id={request.id} />}
      {filledBy && <NamedBookings linked bookings={filledBy} />}
    </Note>
  );
}

/** A request's verdict with its evidence, and the way out where there is one. */
export function Verdict({ request }) {
  const { t } = useTranslation();
  const { data: provider } = useProfile();
  const { acceptance } = request;
  if (!acceptance.ok) return <Refused request={request} />;

  const load = t('bookings.verdict.load', {
    bookings: acceptance.peakBookings,
    capacity: provider.capacity,
    children: t('bookings.children', { count: acceptance.peakChildren }),
  });
  return (
    <>
      <Note
        tint="green"
        icon="check-circle"
        title={t('bookings.verdict.fits')}
        message={provider.type === 'centre' ? load : null}
      />
      <Cautions linked acceptance={acceptance} />
    </>
  );
}
