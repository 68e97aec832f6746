import { bankAccountInput } from '@childcare/rules/inputs/money';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useInputForm } from '../../hooks/useInputForm';
import { useOnline } from '../../stores/connection';
import { OfflineHint } from '../common/OfflineHint';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';
import { TextField } from '../common/TextField';

export function BankAccountSheet({ onSave, onClose }) {
  const { t } = useTranslation();
  const online = useOnline();
  const form = useInputForm(bankAccountInput, { holderName: '', bankName: '', iban: '' });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const footer = (
    <>
      <OfflineHint />
      <SubmitButton form={form} label={t('common.save')} disabled={!online} onSubmit={onSave} />
    </>
  );
  return (
    <Sheet title={t('bank.add')} dirty={isDirty} footer={footer} onClose={onClose}>
      <TextField
        control={control}
        name="holderName"
        label={t('bank.holderName')}
        hint={t('bank.holderHint')}
        autoComplete="name"
      />
      <TextField control={control} name="bankName" label={t('bank.bankName')} />
      <TextField
        ltr
        grouped
        control={control}
        name="iban"
        label={t('bank.iban')}
        hint={t('bank.ibanHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Sheet>
  );
}
