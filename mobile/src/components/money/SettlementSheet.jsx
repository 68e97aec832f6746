import { settlementFormInput } from '@childcare/rules/inputs/money';
import { toDecimalText } from '@childcare/rules/money';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useInputForm } from '../../hooks/useInputForm';
import { useSettlementRequest } from '../../hooks/useMoney';
import { useOnline } from '../../stores/connection';
import { AmountField } from '../common/AmountField';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { ErrorNote } from '../common/ErrorNote';
import { OfflineHint } from '../common/OfflineHint';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';
import { Text } from '../common/Text';
import { BankAccountChoice } from './BankAccountChoice';
import { BankAccountLines } from './BankAccountLines';
import { Hero, HeroFigure } from './Hero';

function Fields({ form, wallet: { available, minimum, currency }, accounts }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const withdrawAll = () =>
    form.setValue('amount', toDecimalText(available, currency), {
      shouldDirty: true,
      shouldValidate: true,
    });
  return (
    <>
      <AmountField
        control={form.control}
        name="amount"
        label={t('settlement.amount')}
        hint={t('settlement.limits', { minimum: money(minimum), available: money(available) })}
      />
      <Button compact variant="secondary" label={t('settlement.all')} onPress={withdrawAll} />
      <BankAccountChoice control={form.control} accounts={accounts} />
    </>
  );
}

function Summary({ draft: { request, left, account } }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <>
      <Hero label={t('settlement.amount')} amount={money(request.amount)}>
        <HeroFigure label={t('settlement.left')} value={money(left)} />
      </Hero>
      <Card padding="row">
        <BankAccountLines account={account} />
      </Card>
      <Text variant="small" color="muted">
        {t('settlement.held')}
      </Text>
    </>
  );
}

function Confirmation({ request, sending, onEdit, onRequested }) {
  const { t } = useTranslation();
  const online = useOnline();
  const isUnanswered = sending.isError && !sending.error.refused;
  return (
    <>
      <ErrorNote error={isUnanswered ? { message: t('settlement.unanswered') } : sending.error} />
      <OfflineHint />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.edit')}
          disabled={sending.isPending}
          onPress={onEdit}
        />
        <Button
          label={t('settlement.confirm')}
          busy={sending.isPending}
          disabled={!online}
          onPress={() => sending.mutate(request, { onSuccess: onRequested })}
        />
      </ButtonRow>
    </>
  );
}

/**
 * The form, then its confirmation. The confirmed draft is not checked again, so that after a lost
 * reply it can be sent as it was, though the wallet may already show it.
 */
export function SettlementSheet({ wallet, accounts, usualAccountId, onRequested, onClose }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const sending = useSettlementRequest();
  const [draft, setDraft] = useState(null);
  const accountOf = (wanted) => accounts.find(({ id }) => id === wanted);
  const form = useInputForm(settlementFormInput(wallet, money), {
    amount: '',
    bankAccountId: (accountOf(usualAccountId) ?? accounts[0]).id,
  });
  const { isDirty } = useFormState({ control: form.control });

  function review(request) {
    sending.reset();
    const left = wallet.available - request.amount;
    setDraft({ request, left, account: accountOf(request.bankAccountId) });
  }

  const footer = draft ? (
    <Confirmation
      request={draft.request}
      sending={sending}
      onEdit={() => setDraft(null)}
      onRequested={onRequested}
    />
  ) : (
    <SubmitButton form={form} label={t('settlement.review')} onSubmit={review} />
  );

  return (
    <Sheet
      title={t(draft ? 'settlement.confirmTitle' : 'settlement.request')}
      dirty={isDirty && sending.isIdle}
      footer={footer}
      onClose={onClose}
    >
      {draft ? <Summary draft={draft} /> : <Fields {...{ form, wallet, accounts }} />}
    </Sheet>
  );
}
