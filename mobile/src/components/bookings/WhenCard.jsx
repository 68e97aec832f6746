import { useTranslation } from 'react-i18next';

import { useTimeline } from '../../hooks/useBookings';
import { useFormat } from '../../hooks/useFormat';
import { useSpanText } from '../../hooks/useSpanText';
import { nightsOf, referenceOf } from '../../utils/bookings';
import { joinFacts } from '../../utils/joinFacts';
import { axisAround } from '../../utils/timeAxis';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { QueryState } from '../common/QueryState';
import { TimeChart } from './TimeChart';

function RequestTimeline({ request }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nights = nightsOf(request, format);
  const query = useTimeline(format.dayKey(request.start), nights + 1);
  const { closed, full } = request.acceptance ?? {};
  return (
    <QueryState query={query}>
      {(timeline) => (
        <TimeChart
          axis={axisAround(timeline, nights > 0 ? [request] : [request, ...timeline.open])}
          timeline={timeline}
          request={request}
          clashes={closed ?? full}
          summary={t('bookings.chart.requestSummary')}
        />
      )}
    </QueryState>
  );
}

export function WhenCard({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { hours, ending } = useSpanText(booking);
  return (
    <Card padding="tight" className="gap-3">
      <DetailRow
        icon="calendar-outline"
        label={t('bookings.date')}
        value={format.date(booking.start, 'longDay')}
      />
      <DetailRow icon="clock-outline" label={t('bookings.time')} value={joinFacts(hours, ending)} />
      <DetailRow
        icon="timer-outline"
        label={t('bookings.length')}
        value={format.duration(booking.minutes)}
      />
      <DetailRow icon="pound" label={t('bookings.reference')} value={referenceOf(booking.id)} />
      {booking.status === 'requested' && (
        <>
          <DetailRow icon="cash" label={t('bookings.total')} value={format.money(booking.total)} />
          <RequestTimeline request={booking} />
        </>
      )}
    </Card>
  );
}
