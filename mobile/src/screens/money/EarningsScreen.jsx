import { PERIODS } from '@childcare/rules/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ChoicePills } from '../../components/common/ChoicePills';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { EarningsChart } from '../../components/money/EarningsChart';
import { EarningsHero } from '../../components/money/EarningsHero';
import { ExpectedNote } from '../../components/money/ExpectedNote';
import { PeriodStepper } from '../../components/money/PeriodStepper';
import { StatementButton } from '../../components/money/StatementButton';
import { TransactionList } from '../../components/money/TransactionList';
import { useEarnings, useExpectedEarnings, useTransactions } from '../../hooks/useMoney';
import { refreshMoney } from '../../hooks/useMoneyLive';
import { usePeriod } from '../../hooks/usePeriod';

export default function EarningsScreen({ navigation }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('month');
  const shown = usePeriod(period);
  const { from, to, isCurrent } = shown;
  const earnings = useEarnings(period, from);
  const expected = useExpectedEarnings();
  const transactions = useTransactions({ from, to });

  const header = (
    <>
      <PeriodStepper shown={shown} />
      <QueryState query={earnings} warnIfOld={!transactions.isRefetchError}>
        {(figures) => (
          <>
            <EarningsHero earnings={figures} />
            {figures.net > 0 && <EarningsChart key={period + from} earnings={figures} />}
          </>
        )}
      </QueryState>
      {isCurrent && <ExpectedNote expected={expected.data} />}
      <SectionTitle title={t('transactions.title')}>
        <Button
          compact
          variant="link"
          label={t('transactions.seeAll')}
          onPress={() => navigation.navigate('Transactions')}
        />
      </SectionTitle>
    </>
  );

  return (
    <Screen
      scroll={false}
      title={t('earnings.title')}
      action={<StatementButton date={isCurrent ? undefined : to} />}
      toolbar={
        <ChoicePills
          layout="fill"
          label={t('earnings.period')}
          options={PERIODS.map((value) => ({ value, label: t(`earnings.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <TransactionList
        query={{ ...transactions, refetch: refreshMoney }}
        header={header}
        emptyMessage={t('earnings.empty')}
      />
    </Screen>
  );
}
