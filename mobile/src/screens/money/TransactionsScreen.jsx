import { TRANSACTION_TYPES } from '@childcare/rules/ledger';
import { PERIODS } from '@childcare/rules/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoicePills } from '../../components/common/ChoicePills';
import { Screen } from '../../components/common/Screen';
import { PeriodStepper } from '../../components/money/PeriodStepper';
import { StatementButton } from '../../components/money/StatementButton';
import { TransactionList } from '../../components/money/TransactionList';
import { useTransactions } from '../../hooks/useMoney';
import { usePeriod } from '../../hooks/usePeriod';

export default function TransactionsScreen() {
  const { t } = useTranslation();
  const [type, setType] = useState();
  const [period, setPeriod] = useState();
  const shown = usePeriod(period ?? 'month');
  const query = useTransactions({ type, ...(period && { from: shown.from, to: shown.to }) });

  const optionsOf = (values, prefix, anyLabel) => [
    { value: undefined, label: anyLabel },
    ...values.map((value) => ({ value, label: t(`${prefix}.${value}`) })),
  ];
  const filters = (
    <>
      <ChoicePills
        layout="scroll"
        label={t('transactions.type')}
        options={optionsOf(TRANSACTION_TYPES, 'transactions.types', t('transactions.anyType'))}
        value={type}
        onChange={setType}
      />
      <ChoicePills
        layout="scroll"
        label={t('earnings.period')}
        options={optionsOf(PERIODS, 'earnings.periods', t('transactions.anyTime'))}
        value={period}
        onChange={setPeriod}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      title={t('transactions.title')}
      action={<StatementButton date={shown.isCurrent ? undefined : shown.to} />}
      toolbar={filters}
    >
      <TransactionList
        query={query}
        header={period && <PeriodStepper shown={shown} />}
        emptyMessage={t(type || period ? 'transactions.noMatch' : 'transactions.empty')}
      />
    </Screen>
  );
}
