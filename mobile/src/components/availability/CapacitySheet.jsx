import { capacityForm } from '@childcare/rules/inputs/hoursForms';
import { MAX_COUNT } from '@childcare/rules/limits';
import { useTranslation } from 'react-i18next';

import { useInputForm } from '../../hooks/useInputForm';
import { TextField } from '../common/TextField';
import { HoursSheet } from './HoursSheet';

export function CapacitySheet({ hours, ...sheet }) {
  const { t } = useTranslation();
  const form = useInputForm(capacityForm, { capacity: String(hours.capacity) });
  return (
    <HoursSheet
      title={t('availability.capacity')}
      form={form}
      editOf={(values) => () => values}
      {...sheet}
    >
      <TextField
        ltr
        selectTextOnFocus
        control={form.control}
        name="capacity"
        inputMode="numeric"
        label={t('availability.capacityLabel')}
        hint={t('availability.capacityHint', { most: MAX_COUNT.capacity })}
      />
    </HoursSheet>
  );
}
