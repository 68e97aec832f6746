import { typedAmount } from '@childcare/rules/inputs/fields';
import { toDecimalText } from '@childcare/rules/money';
import { PLATFORM_FEE_PERCENT } from '@childcare/rules/pricing';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { submitForm, useInputForm } from '../../hooks/useInputForm';
import { showToast } from '../../stores/toast';
import { AmountField } from '../common/AmountField';
import { Card } from '../common/Card';
import { LeaveGuard } from '../common/LeaveGuard';
import { SubmitButton } from '../common/SubmitButton';

export function BaseRateCard({ profile: { baseHourlyRate, currency }, onSave }) {
  const { t } = useTranslation();
  const asTyped = (rate) => ({ baseHourlyRate: rate ? toDecimalText(rate, currency) : '' });
  const form = useInputForm(z.object({ baseHourlyRate: typedAmount(currency) }), undefined, {
    values: asTyped(baseHourlyRate),
  });
  const { isDirty } = useFormState({ control: form.control });

  async function save(values) {
    await onSave(values);
    form.reset(asTyped(values.baseHourlyRate));
    showToast(t('common.saved'));
  }

  return (
    <Card className="gap-3">
      <AmountField
        control={form.control}
        name="baseHourlyRate"
        label={t('services.baseRate')}
        hint={t('services.baseRateHint', { percent: PLATFORM_FEE_PERCENT })}
        onSubmitEditing={() => submitForm(form, save)}
      />
      <SubmitButton
        compact
        form={form}
        label={t('services.saveRate')}
        disabled={!isDirty}
        onSubmit={save}
      />
      <LeaveGuard when={isDirty} />
    </Card>
  );
}
