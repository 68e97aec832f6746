import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BUCKET_LOOKS } from '../../config/moneyLooks';
import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { SectionTitle } from '../common/SectionTitle';
import { AmountRow } from './AmountRow';
import { ReleaseRow } from './ReleaseRow';

const MOST_LISTED = 3;

function ReleaseDay({ day: { date, amount, count } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <AmountRow
      look={BUCKET_LOOKS.pending}
      title={useFromClock((now) => format.day(date, now))}
      amount={format.money(amount)}
      detail={t('earnings.bookings', { count })}
      onPress={() => navigation.navigate('Releases')}
    />
  );
}

/** When the pending balance becomes available: each of a few earnings, or else each day's sum. */
export function ReleaseSchedule({ schedule: { items, days = [] } }) {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionTitle title={t('wallet.releases')} />
      {items.length > MOST_LISTED
        ? days.map((day) => <ReleaseDay key={day.date} day={day} />)
        : items.map((row) => <ReleaseRow key={row.id} row={row} />)}
    </View>
  );
}
