import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SETTLEMENT_LOOKS } from '../../config/moneyLooks';
import { useFormat } from '../../hooks/useFormat';
import { AmountRow } from './AmountRow';

export function SettlementRow({ settlement: { id, status, amount, bankAccount, createdAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const look = SETTLEMENT_LOOKS[status];
  return (
    <AmountRow
      look={look}
      title={bankAccount.bankName}
      amount={format.money(amount)}
      detail={format.date(createdAt)}
      status={{ label: t(`settlement.status.${status}`), ...look }}
      onPress={() => navigation.navigate('Settlement', { id })}
    />
  );
}
