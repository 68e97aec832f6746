import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { SettlementDetails } from '../../components/money/SettlementDetails';
import { useSettlement } from '../../hooks/useMoney';

export default function SettlementScreen({ route }) {
  const { t } = useTranslation();
  const query = useSettlement(route.params.id);
  return (
    <Screen title={t('settlement.title')} onRefresh={query.refetch}>
      <QueryState warnIfOld query={query}>
        {(settlement) => <SettlementDetails settlement={settlement} />}
      </QueryState>
    </Screen>
  );
}
