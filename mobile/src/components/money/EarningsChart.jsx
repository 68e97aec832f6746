import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import { useFormat } from '../../hooks/useFormat';
import { joinFacts } from '../../utils/joinFacts';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Bars } from './Bars';

const TICKS = {
  // Arabic has no short weekday names.
  week: (date, index, format, rtl) => format.date(date, rtl ? 'narrowWeekday' : 'shortWeekday'),
  month: (date, index) => (index % 7 === 0 ? index + 1 : undefined),
  year: (date, index) => index + 1,
};

/** Net earnings by day or month, as bars or as a list. The best one starts out chosen. */
export function EarningsChart({ earnings: { period, buckets } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rtl = useDirection() === 'rtl';
  const [tapped, setTapped] = useState(null);
  const [listed, setListed] = useState(false);

  const nameOf = ({ date }) => format.date(date, period === 'year' ? 'month' : 'shortDay');
  const best = buckets.reduce((top, bucket) => (bucket.net > top.net ? bucket : top));
  const chosen = buckets[tapped] ?? best;
  const bars = buckets.map(({ date, net }, index) => ({
    value: net,
    tick: TICKS[period](date, index, format, rtl),
  }));

  return (
    <Card padding="tight" className="gap-3">
      <View className="flex-row items-center gap-3">
        <View aria-live="polite" className="flex-1">
          <Text variant="small" color="muted">
            {joinFacts(nameOf(chosen), t('earnings.bookings', { count: chosen.count }))}
          </Text>
          <Text variant="section">{format.money(chosen.net)}</Text>
        </View>
        <IconButton
          icon={listed ? 'chart-bar' : 'format-list-bulleted'}
          label={t(listed ? 'earnings.asChart' : 'earnings.asList')}
          onPress={() => setListed(!listed)}
        />
      </View>
      {listed ? (
        buckets
          .filter(({ count }) => count > 0)
          .map((bucket) => (
            <DetailRow key={bucket.date} label={nameOf(bucket)} value={format.money(bucket.net)} />
          ))
      ) : (
        <Bars
          bars={bars}
          chosen={buckets.indexOf(chosen)}
          label={t('earnings.chart', { when: nameOf(best), amount: format.money(best.net) })}
          onChoose={setTapped}
        />
      )}
    </Card>
  );
}
