import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BUCKET_LOOKS } from '../../config/moneyLooks';
import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { AmountRow } from './AmountRow';

export function ReleaseRow({ row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const when = useFromClock((now) => format.dayTime(row.releaseAt, now));
  return (
    <AmountRow
      look={BUCKET_LOOKS.pending}
      title={row.parentName}
      amount={format.money(row.amount)}
      detail={t('wallet.availableAt', { when })}
      onPress={() => navigation.navigate('Transaction', { id: row.id })}
    />
  );
}
