import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuRow } from '../../components/common/MenuRow';
import { PagedList } from '../../components/common/PagedList';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { BankAccountSheet } from '../../components/money/BankAccountSheet';
import { ReleaseSchedule } from '../../components/money/ReleaseSchedule';
import { SettlementRow } from '../../components/money/SettlementRow';
import { SettlementSheet } from '../../components/money/SettlementSheet';
import { StatementButton } from '../../components/money/StatementButton';
import { WalletHero } from '../../components/money/WalletHero';
import { WithdrawPanel } from '../../components/money/WithdrawPanel';
import { useBankAccounts, useReleases, useSettlements, useWallet } from '../../hooks/useMoney';
import { refreshMoney } from '../../hooks/useMoneyLive';
import { itemsOf } from '../../hooks/usePagedQuery';

export default function WalletScreen({ navigation }) {
  const { t } = useTranslation();
  const wallet = useWallet();
  const releases = useReleases();
  const settlements = useSettlements();
  const bank = useBankAccounts();
  const [asking, setAsking] = useState(false);

  const accounts = bank.query.data;
  const schedule = releases.data?.pages[0];
  const [latest] = itemsOf(settlements.data);
  const close = () => setAsking(false);
  function showRequested({ id }) {
    close();
    navigation.navigate('Settlement', { id });
  }

  const header = (
    <>
      <QueryState query={wallet} warnIfOld={!settlements.isRefetchError}>
        {(balances) => (
          <>
            <WalletHero wallet={balances} />
            <QueryState query={bank.query}>
              {() => (
                <WithdrawPanel
                  wallet={balances}
                  latest={latest}
                  minimumReachedAt={schedule?.minimumReachedAt}
                  onPress={() => setAsking(true)}
                />
              )}
            </QueryState>
          </>
        )}
      </QueryState>
      {schedule && <ReleaseSchedule schedule={schedule} />}
      <View className="gap-2">
        <MenuRow
          icon="bank-outline"
          label={t('bank.title')}
          detail={accounts?.length === 0 && t('bank.none')}
          onPress={() => navigation.navigate('BankAccounts')}
        />
        <MenuRow
          icon="swap-vertical"
          label={t('transactions.title')}
          onPress={() => navigation.navigate('Transactions')}
        />
      </View>
      <SectionTitle title={t('settlement.history')} />
    </>
  );

  return (
    <Screen
      scroll={false}
      title={t('wallet.title')}
      subtitle={t('wallet.releaseRule')}
      action={<StatementButton />}
    >
      <PagedList
        gap={8}
        query={{ ...settlements, refetch: refreshMoney }}
        header={header}
        renderItem={(settlement) => <SettlementRow settlement={settlement} />}
        empty={{ icon: 'bank-transfer-out', message: t('settlement.empty') }}
      />
      {asking && accounts.length === 0 && <BankAccountSheet onSave={bank.save} onClose={close} />}
      {asking && accounts.length > 0 && (
        <SettlementSheet
          wallet={wallet.data}
          accounts={accounts}
          usualAccountId={latest?.bankAccountId}
          onRequested={showRequested}
          onClose={close}
        />
      )}
    </Screen>
  );
}
