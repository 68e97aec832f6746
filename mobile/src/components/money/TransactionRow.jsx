import { bucketAt, kindOfRow } from '@childcare/rules/ledger';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BUCKET_LOOKS, ROW_LOOKS } from '../../config/moneyLooks';
import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { joinFacts } from '../../utils/joinFacts';
import { AmountRow } from './AmountRow';

export function TransactionRow({ row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const pending = useFromClock((now) => bucketAt(row, now) === 'pending');
  const kind = kindOfRow(row);
  const kindName = t(`transactionTypes.${kind}`);
  const about =
    kind === 'refund'
      ? t('transactions.refunded', { amount: format.money(row.refundedAmount) })
      : (row.reason ?? (row.parentName && kindName));
  return (
    <AmountRow
      look={ROW_LOOKS[kind]}
      title={row.parentName ?? kindName}
      amount={format.money(row.amount, { signed: true })}
      color={row.amount > 0 ? 'green' : 'ink'}
      detail={joinFacts(format.time(row.createdAt), about)}
      status={pending ? { label: t('wallet.pending'), ...BUCKET_LOOKS.pending } : undefined}
      onPress={() => navigation.navigate('Transaction', { id: row.id })}
    />
  );
}
