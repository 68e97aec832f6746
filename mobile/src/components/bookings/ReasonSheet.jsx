import { REASON_CODES } from '@childcare/rules/bookingStates';
import { REASON_INPUTS } from '@childcare/rules/inputs/bookings';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useInputForm } from '../../hooks/useInputForm';
import { useOnline } from '../../stores/connection';
import { ChoicePills } from '../common/ChoicePills';
import { FieldFrame } from '../common/FieldFrame';
import { Note } from '../common/Note';
import { OfflineHint } from '../common/OfflineHint';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';
import { TextField } from '../common/TextField';
import { NamedBookings } from './NamedBookings';

/** Asks why, for Reject and Cancel: a preset, free text or both. */
export function ReasonSheet({ step: { action, bookings }, actions }) {
  const { t } = useTranslation();
  const online = useOnline();
  const form = useInputForm(REASON_INPUTS[action], { reason: '' });
  const { control } = form;
  const { reason: typed, reasonCode: preset } = useWatch({ control });
  const count = bookings.length;

  function choose(code) {
    form.setValue('reasonCode', code === preset ? undefined : code);
    form.clearErrors();
  }

  const footer = (
    <>
      <OfflineHint />
      <SubmitButton
        form={form}
        variant="danger"
        disabled={!online}
        label={t(`bookings.confirm.${action}`, { count })}
        onSubmit={actions.confirm}
      />
    </>
  );
  return (
    <Sheet
      title={t(`bookings.ask.${action}`, { count })}
      dirty={typed.trim() !== ''}
      footer={footer}
      onClose={actions.dismiss}
    >
      <NamedBookings bookings={bookings} />
      {action === 'cancel' && <Note icon="cash-refund" message={t('bookings.cancelRule')} />}
      <FieldFrame hint={t('bookings.presetHint')}>
        <ChoicePills
          label={t('bookings.presets')}
          options={REASON_CODES[action].map((value) => ({ value, label: t(`reasons.${value}`) }))}
          value={preset}
          onChange={choose}
        />
      </FieldFrame>
      <TextField control={control} name="reason" label={t('bookings.ownWords')} />
    </Sheet>
  );
}
