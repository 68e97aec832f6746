import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { IconButton } from '../../components/common/IconButton';
import { IconLine } from '../../components/common/IconLine';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { StateCard } from '../../components/common/StateCard';
import { BankAccountLines } from '../../components/money/BankAccountLines';
import { BankAccountSheet } from '../../components/money/BankAccountSheet';
import { useBankAccounts } from '../../hooks/useMoney';

export default function BankAccountsScreen() {
  const { t } = useTranslation();
  const { query, save, removal } = useBankAccounts();
  const [adding, setAdding] = useState(false);
  const [leaving, setLeaving] = useState(null);

  const add = { label: t('bank.add'), icon: 'plus', onPress: () => setAdding(true) };
  async function saveNew(account) {
    await save(account);
    setAdding(false);
  }
  function askToRemove(account) {
    removal.reset();
    setLeaving(account);
  }

  const cardOf = (account) => (
    <Card key={account.id} padding="row">
      <BankAccountLines account={account}>
        <IconButton
          icon="trash-can-outline"
          variant="danger"
          label={t('bank.removeOne', { ending: account.ibanMasked.slice(-4) })}
          onPress={() => askToRemove(account)}
        />
      </BankAccountLines>
    </Card>
  );

  return (
    <Screen title={t('bank.title')} subtitle={t('bank.subtitle')} onRefresh={query.refetch}>
      <QueryState warnIfOld query={query}>
        {(accounts) =>
          accounts.length === 0 ? (
            <StateCard icon="bank-plus" message={t('bank.empty')} action={add} />
          ) : (
            <>
              {accounts.map(cardOf)}
              <Button variant="secondary" {...add} />
            </>
          )
        }
      </QueryState>
      <IconLine icon="lock-outline" color="muted" text={t('bank.privacy')} />
      {adding && <BankAccountSheet onSave={saveNew} onClose={() => setAdding(false)} />}
      {leaving && (
        <ConfirmSheet
          destructive
          title={t('bank.remove')}
          message={t('bank.removeMessage')}
          confirmLabel={t('common.delete')}
          busy={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.mutate(leaving.id, { onSuccess: () => setLeaving(null) })}
          onClose={() => setLeaving(null)}
        >
          <BankAccountLines account={leaving} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
