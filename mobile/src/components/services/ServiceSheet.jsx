import { typedAmount } from '@childcare/rules/inputs/fields';
import { serviceInput } from '@childcare/rules/inputs/profile';
import { toDecimalText } from '@childcare/rules/money';
import { SERVICE_UNITS } from '@childcare/rules/pricing';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useInputForm } from '../../hooks/useInputForm';
import { AmountField } from '../common/AmountField';
import { ChoiceField } from '../common/ChoiceField';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';
import { SwitchField } from '../common/SwitchField';
import { TextField } from '../common/TextField';

/** Edits `service`, or adds one if it has no id. */
export function ServiceSheet({ service, onSave, onClose }) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const { id, name = '', unit = SERVICE_UNITS[0], active = true } = service;
  const price = id ? toDecimalText(service.price, currency) : '';
  const form = useInputForm(serviceInput.extend({ price: typedAmount(currency) }), {
    name,
    price,
    unit,
    active,
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const units = SERVICE_UNITS.map((value) => ({ value, label: t(`services.units.${value}`) }));

  async function save(values) {
    await onSave({ id, ...values });
    onClose();
  }

  return (
    <Sheet
      title={t(id ? 'services.edit' : 'services.add')}
      dirty={isDirty}
      footer={<SubmitButton form={form} label={t('common.save')} onSubmit={save} />}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('services.name')} />
      <AmountField control={control} name="price" label={t('services.price')} />
      <ChoiceField
        control={control}
        name="unit"
        layout="fill"
        label={t('services.unit')}
        options={units}
      />
      <SwitchField control={control} name="active" label={t('services.active')} />
    </Sheet>
  );
}
