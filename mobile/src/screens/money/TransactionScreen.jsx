import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { TransactionDetails } from '../../components/money/TransactionDetails';
import { useTransaction } from '../../hooks/useMoney';

export default function TransactionScreen({ route }) {
  const { t } = useTranslation();
  const query = useTransaction(route.params.id);
  return (
    <Screen title={t('transactions.one')} onRefresh={query.refetch}>
      <QueryState warnIfOld query={query}>
        {(row) => <TransactionDetails row={row} />}
      </QueryState>
    </Screen>
  );
}
