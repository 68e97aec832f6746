import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useEditHours } from '../../hooks/useAvailability';
import { useOnline } from '../../stores/connection';
import { OfflineHint } from '../common/OfflineHint';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';

/** A form that saves `editOf(values)`, a function from the stored hours to what changes. */
export function HoursSheet({ form, editOf, onSaved, ...sheet }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { mutateAsync } = useEditHours();
  const { isDirty } = useFormState({ control: form.control });

  async function save(values) {
    onSaved(await mutateAsync(editOf(values)));
  }

  const footer = (
    <>
      <OfflineHint />
      <SubmitButton form={form} label={t('common.save')} disabled={!online} onSubmit={save} />
    </>
  );
  return <Sheet dirty={isDirty} footer={footer} {...sheet} />;
}
